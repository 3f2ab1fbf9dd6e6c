import type { LocationAdapter, LocationStatus, Position, Region, RegionEvent } from '@/lib/adapters';
import { measureDistanceM, offsetPoint, type Point } from '@/lib/geo';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time/units';

import { HOME } from '../mobile/standins/FakeLocationAdapter';
import type { SimulatedOs, World } from './SimulatedOs';

const REPLAY_LATENCY_MS = [0, SECOND_MS] as const;

export interface LocationObserver {
  onPositionRead(source: 'cache' | 'request'): void;
  onEventDelivered(event: RegionEvent): void;
}

/** Geofencing and positions with the faults of the profile. Events reorder because each draws its own latency. */
export class SimulatedLocation implements LocationAdapter {
  regions: Region[] = [];
  private readonly track = [{ since: 0, point: HOME }];
  private handler?: (event: RegionEvent) => Promise<void>;

  constructor(
    private readonly world: World,
    private readonly os: SimulatedOs,
    private readonly observer: LocationObserver,
  ) {}

  getStatus = async (): Promise<LocationStatus> => ({
    permission: this.world.outages.has('permissionWithdrawn') ? 'denied' : 'always',
    isPrecise: true,
    areServicesEnabled: !this.world.outages.has('locationOff'),
  });

  requestForegroundPermission = async (): Promise<void> => {};
  requestBackgroundPermission = async (): Promise<void> => {};
  openLocationSettings = async (): Promise<void> => {};

  defineRegionHandler = (handler: (event: RegionEvent) => Promise<void>): void => {
    this.handler = handler;
    this.replayRegions();
  };

  registerRegions = async (regions: Region[]): Promise<void> => {
    if (this.world.outages.has('permissionWithdrawn')) throw new Error('simulated: the permission is missing');
    this.world.trace(`${regions.length} regions registered`);
    this.regions = regions;
    this.replayRegions();
  };

  unregisterRegions = async (): Promise<void> => {
    this.world.trace('regions unregistered');
    this.regions = [];
  };

  hasRegisteredRegions = async (): Promise<boolean> => this.regions.length > 0;

  getLastKnownPosition = async (maxAgeMs: number): Promise<Position | undefined> => {
    const { random, profile } = this.world;
    this.beginRead('cache');
    return random.drawBoolean(profile.cachedPositionRate)
      ? this.drawPosition(random.drawInteger(0, maxAgeMs))
      : undefined;
  };

  getCurrentPosition = async (): Promise<Position> => {
    const { random, profile } = this.world;
    this.beginRead('request');
    if (random.drawBoolean(profile.missingPositionRate)) return new Promise(() => {});
    const position = this.drawPosition(0);
    await this.os.waitFor(random.drawInteger(200, 4 * SECOND_MS));
    return position;
  };

  moveTo(point: Point): void {
    const { timeline, random, profile } = this.world;
    const previousPoint = this.getPointAt(timeline.now());
    this.track.push({ since: timeline.now(), point });
    for (const region of this.regions) {
      const hasCrossed = isInside(previousPoint, region) !== isInside(point, region);
      if (!hasCrossed || random.drawBoolean(profile.lostEventRate)) continue;
      const event = this.createEvent(region);
      this.scheduleEvent(event, random.drawInteger(...profile.eventLatencyMs));
      if (random.drawBoolean(profile.repeatedEventRate))
        this.scheduleEvent(event, random.drawInteger(...profile.eventLatencyMs));
    }
  }

  /** Reports an exit from a region that the phone is inside, and the enter some minutes later. */
  reportFalseExit(): void {
    const region = this.regions.find((candidate) => this.createEvent(candidate).type === 'enter');
    if (!region) return;
    this.scheduleEvent({ type: 'exit', regionId: region.id }, 0);
    const returnDelayMs = this.world.random.drawInteger(MINUTE_MS, 8 * MINUTE_MS);
    this.world.timeline.scheduleAfter(returnDelayMs, () => this.deliverEvent(this.createEvent(region)));
  }

  replayRegions(): void {
    for (const region of this.regions) {
      this.scheduleEvent(this.createEvent(region), this.world.random.drawInteger(...REPLAY_LATENCY_MS));
    }
  }

  getPointAt(instant: number): Point {
    return this.track.findLast(({ since }) => since <= instant)?.point ?? HOME;
  }

  private createEvent(region: Region): RegionEvent {
    return {
      type: isInside(this.getPointAt(this.world.timeline.now()), region) ? 'enter' : 'exit',
      regionId: region.id,
    };
  }

  private scheduleEvent(event: RegionEvent, latencyMs: number): void {
    this.world.timeline.scheduleAfter(latencyMs, () => this.deliverEvent(event));
  }

  private deliverEvent(event: RegionEvent): void {
    const isRegistered = this.regions.some(({ id }) => id === event.regionId);
    if (!isRegistered || !this.isAvailable() || !this.os.wakeInBackground()) return;
    this.world.trace(`event ${event.type} ${event.regionId}`);
    this.observer.onEventDelivered(event);
    void this.handler?.(event);
  }

  private isAvailable(): boolean {
    return !this.world.outages.has('permissionWithdrawn') && !this.world.outages.has('locationOff');
  }

  private beginRead(source: 'cache' | 'request'): void {
    if (!this.isAvailable()) throw new Error('simulated: location is unavailable');
    this.world.trace(`position read from ${source}`);
    this.observer.onPositionRead(source);
  }

  private drawPosition(ageMs: number): Position {
    const { timeline, random, profile } = this.world;
    const isStale = random.drawBoolean(profile.stalePositionRate);
    const timestamp = timeline.now() - (isStale ? random.drawInteger(3 * MINUTE_MS, 3 * HOUR_MS) : ageMs);
    const accuracyM = random.drawBoolean(profile.poorPositionRate)
      ? random.drawNumber(101, 2000)
      : random.drawNumber(5, 60);
    const drawErrorM = () => random.drawNumber(-accuracyM, accuracyM) * Math.SQRT1_2;
    return {
      ...offsetPoint(this.getPointAt(timestamp), drawErrorM(), drawErrorM()),
      accuracyM,
      timestamp,
      isMocked: false,
    };
  }
}

function isInside(point: Point, region: Region): boolean {
  return measureDistanceM(point, region) <= region.radiusM;
}
