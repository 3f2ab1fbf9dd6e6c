import type { Punch, PunchBatch, PunchBatchResult, PunchResult } from '@arrivo/api-client';
import type { AxiosAdapter } from 'axios';

import { createEmptyState, type ClockState } from '@/features/clock/state/clockState';
import type { Interval } from '@/features/geofence/windows';
import type { LocalNotification, RegionEvent } from '@/lib/adapters';

import type { LocationObserver } from './SimulatedLocation';
import type { World } from './SimulatedOs';

export interface RecordedRead {
  at: number;
  source: 'cache' | 'request';
  /** What storage held at the read. */
  state: ClockState;
}

/** Watches the app from outside, at its adapters, and keeps what the invariants are checked against. */
export class Recorder implements LocationObserver {
  storedState = createEmptyState('');
  /** Each punch as it was first saved, in order. */
  readonly savedPunches = new Map<string, Punch>();
  /** Each punch as the server first received it, in order, with its result. */
  readonly receivedPunches = new Map<string, { punch: Punch; result?: PunchResult }>();
  readonly positionReads: RecordedRead[] = [];
  /** When the OS started or resumed the process, or fired a timer of the open app. */
  readonly wakes: { at: number }[] = [];
  readonly regionEvents: (RegionEvent & { at: number })[] = [];
  readonly shownNotifications: (LocalNotification & { at: number })[] = [];
  /** When the member used a control that can punch or a notification. `isBreak` marks the break buttons. */
  readonly taps: { at: number; isBreak: boolean }[] = [];
  /** From each sign-out until the next session has fetched its schedule and scheduled its first notification. */
  readonly signedOutSpans: Interval[] = [];
  readonly errors: unknown[] = [];

  constructor(private readonly world: World) {}

  onPositionRead(source: RecordedRead['source']): void {
    this.positionReads.push({ at: this.world.timeline.now(), source, state: this.storedState });
  }

  onEventDelivered(event: RegionEvent): void {
    this.regionEvents.push({ ...event, at: this.world.timeline.now() });
  }

  onStateSaved(text: string): void {
    const wasSignedIn = this.storedState.isSignedIn;
    this.storedState = JSON.parse(text);
    const { isSignedIn, notificationFingerprints } = this.storedState;
    const [now, lastSpan] = [this.world.timeline.now(), this.signedOutSpans.at(-1)];
    if (wasSignedIn && !isSignedIn) this.signedOutSpans.push({ start: now, end: Infinity });
    if (lastSpan?.end === Infinity && Object.values(notificationFingerprints).some(Boolean)) lastSpan.end = now;
    for (const punch of this.storedState.queue) {
      if (this.savedPunches.has(punch.deviceEventId)) continue;
      this.savedPunches.set(punch.deviceEventId, punch);
      this.world.trace(`saved ${punch.kind} ${punch.trigger} at ${punch.at} ${punch.siteName ?? ''}`);
    }
  }

  observeTransport(transport: AxiosAdapter): AxiosAdapter {
    return async (config) => {
      const response = await transport(config);
      if (config.url !== '/punches') return response;
      const { punches }: PunchBatch = JSON.parse(config.data);
      const { results }: Partial<PunchBatchResult> = JSON.parse(response.data);
      for (const [index, punch] of punches.entries()) {
        if (!this.receivedPunches.has(punch.deviceEventId)) {
          this.receivedPunches.set(punch.deviceEventId, { punch, result: results?.[index] });
        }
      }
      return response;
    };
  }
}
