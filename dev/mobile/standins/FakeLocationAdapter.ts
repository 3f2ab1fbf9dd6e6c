import type { ClockAdapter, LocationAdapter, LocationStatus, Position, Region, RegionEvent } from '@/lib/adapters';
import { measureDistanceM, type Point } from '@/lib/geo';

import { Emitter } from './Emitter';

/** What the OS keeps while the app's process restarts. */
export interface FakeLocationState {
  status: LocationStatus;
  /** What the member answers in the permission prompts. */
  promptAnswer: 'always' | 'whileUsing' | 'denied';
  point: Point;
  accuracyM: number;
  /** False makes position reads hang, as they do indoors. */
  hasFix: boolean;
  /** How old the returned positions are. */
  positionAgeMs?: number;
  regions: Region[];
}

export const HOME: Point = { lat: 40.6, lng: -74.2 };

/** Behaves like the OS: events are bare, and every registration and process start replays each region's state. */
export class FakeLocationAdapter implements LocationAdapter {
  state: FakeLocationState = {
    status: { permission: 'undetermined', isPrecise: true, areServicesEnabled: true },
    promptAnswer: 'always',
    point: HOME,
    accuracyM: 12,
    hasFix: true,
    regions: [],
  };
  positionReadCount = 0;
  readonly changes = new Emitter();
  private handler?: (event: RegionEvent | undefined) => Promise<void>;
  private readonly deliveries = new Set<Promise<void>>();

  constructor(private readonly clock: ClockAdapter) {}

  getStatus = async (): Promise<LocationStatus> => this.state.status;

  requestForegroundPermission = async (): Promise<void> => {
    if (this.state.status.permission !== 'undetermined') return;
    this.setStatus({ permission: this.state.promptAnswer === 'denied' ? 'denied' : 'whileUsing' });
  };

  requestBackgroundPermission = async (): Promise<void> => {
    const isGranted = this.state.status.permission === 'whileUsing' && this.state.promptAnswer === 'always';
    if (isGranted) this.setStatus({ permission: 'always' });
  };

  openLocationSettings = async (): Promise<void> => {};

  defineRegionHandler = (handler: (event: RegionEvent | undefined) => Promise<void>): void => {
    this.handler = handler;
    this.replayRegions();
  };

  registerRegions = async (regions: Region[]): Promise<void> => {
    if (regions.length === 0) throw new Error('regions must not be empty');
    if (this.state.status.permission !== 'always') throw new Error('background location permission is missing');
    this.updateState({ regions });
    this.replayRegions();
  };

  unregisterRegions = async (): Promise<void> => this.updateState({ regions: [] });

  hasRegisteredRegions = async (): Promise<boolean> => this.state.regions.length > 0;

  getLastKnownPosition = async (_maxAgeMs: number): Promise<Position | undefined> => this.readPosition();

  getCurrentPosition = async (): Promise<Position> => this.readPosition() ?? new Promise(() => {});

  updateState(changes: Partial<FakeLocationState>): void {
    this.state = { ...this.state, ...changes };
    this.changes.emit();
  }

  setStatus(changes: Partial<LocationStatus>): void {
    this.updateState({ status: { ...this.state.status, ...changes } });
  }

  /** Moves the phone, and resolves when the app has handled the crossings. */
  async moveTo({ lat, lng }: Point): Promise<void> {
    const previousPoint = this.state.point;
    this.updateState({ point: { lat, lng } });
    this.state.regions
      .filter((region) => isInside(previousPoint, region) !== isInside(this.state.point, region))
      .forEach((region) => this.deliverRegionState(region));
    await this.waitUntilIdle();
  }

  async waitUntilIdle(): Promise<void> {
    while (this.deliveries.size > 0) await Promise.all(this.deliveries);
  }

  /** Delivers an event after the current call stack, whatever the phone's position. Undefined is an error event. */
  deliverEvent(event: RegionEvent | undefined): void {
    const delivery: Promise<void> = Promise.resolve()
      .then(() => this.handler?.(event))
      .finally(() => this.deliveries.delete(delivery));
    this.deliveries.add(delivery);
  }

  private readPosition(): Position | undefined {
    const { status, point, accuracyM, hasFix, positionAgeMs = 0 } = this.state;
    if (!status.areServicesEnabled || status.permission === 'denied' || status.permission === 'undetermined') {
      throw new Error('location is unavailable');
    }
    if (!hasFix) return undefined;
    this.positionReadCount += 1;
    return { ...point, accuracyM, timestamp: this.clock.now() - positionAgeMs, isMocked: false };
  }

  private replayRegions(): void {
    this.state.regions.forEach((region) => this.deliverRegionState(region));
  }

  private deliverRegionState(region: Region): void {
    const { permission, isPrecise, areServicesEnabled } = this.state.status;
    if (permission !== 'always' || !isPrecise || !areServicesEnabled) return;
    this.deliverEvent({ type: isInside(this.state.point, region) ? 'enter' : 'exit', regionId: region.id });
  }
}

function isInside(point: Point, region: Region): boolean {
  return measureDistanceM(point, region) <= region.radiusM;
}
