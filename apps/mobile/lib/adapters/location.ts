import type { Point } from '../geo';

export type LocationPermission = 'undetermined' | 'denied' | 'whileUsing' | 'always';

export interface LocationStatus {
  permission: LocationPermission;
  /** False for an approximate permission, which breaks geofencing. */
  isPrecise: boolean;
  /** The phone's system-wide location switch. */
  areServicesEnabled: boolean;
}

export interface Region extends Point {
  /** The site's id. */
  id: string;
  radiusM: number;
}

/** The OS gives no position and no time, and it also reports each region's current state at every registration. */
export interface RegionEvent {
  type: 'enter' | 'exit';
  regionId: string;
}

export interface Position extends Point {
  /** Undefined when the OS does not know it. */
  accuracyM?: number;
  timestamp: number;
  isMocked: boolean;
}

export interface LocationAdapter {
  getStatus(): Promise<LocationStatus>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  /** Opens the closest thing that the OS has to the system-wide location switch. */
  openLocationSettings(): Promise<void>;

  /**
   * Must be called synchronously at process start. The OS may run several calls of `handler` at once.
   * `event` is undefined when the OS reports that monitoring failed.
   */
  defineRegionHandler(handler: (event: RegionEvent | undefined) => Promise<void>): void;
  /** Replaces the registered set. `regions` must not be empty. Rejects without the `always` permission. */
  registerRegions(regions: Region[]): Promise<void>;
  /** Does nothing when no region is registered. */
  unregisterRegions(): Promise<void>;
  hasRegisteredRegions(): Promise<boolean>;

  /** Returns the OS's cached position if it is at most `maxAgeMs` old. */
  getLastKnownPosition(maxAgeMs: number): Promise<Position | undefined>;
  /** Has no timeout: it may never settle, and it may return a stale position. */
  getCurrentPosition(): Promise<Position>;
}
