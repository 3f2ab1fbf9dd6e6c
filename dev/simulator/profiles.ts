import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time/units';

export type Range = readonly [min: number, max: number];

/** A condition of the phone that lasts for a while. */
export type Outage =
  | 'offline'
  | 'poweredOff'
  | 'keychainLocked'
  | 'storageFailing'
  | 'permissionWithdrawn'
  | 'locationOff'
  | 'forceStopped'
  | 'sessionExpired';

/** How the OS, the network and the member behave. A rate is a probability per occasion. */
export interface Profile {
  eventLatencyMs: Range;
  lostEventRate: number;
  repeatedEventRate: number;
  /** Per visit. The matching enter follows 1 to 8 minutes later. */
  falseExitRate: number;
  cachedPositionRate: number;
  poorPositionRate: number;
  stalePositionRate: number;
  missingPositionRate: number;

  /** The mean time between background tasks. */
  backgroundTaskIntervalMs: number;
  /** How long the app runs after a background wake, before the OS suspends it. */
  runTimeMs: Range;
  /** Per wake: the process was evicted while suspended. */
  evictionRate: number;
  /** Per wake: the process dies at a random step of its work. */
  crashRate: number;
  /** Per request: a lost reply, a timeout, a 503 or a Wi-Fi login page. */
  requestFailureRate: number;
  outages: Partial<Record<Outage, { intervalMs: number; durationMs: Range }>>;

  /** Per shift, for each of: a very early arrival, a very late exit, a second site and lunch off site. */
  detourRate: number;
  /** Per arrival, exit and change of site: the member punches by hand without being prompted. */
  manualPunchRate: number;
  /** Per notification that needs a tap. */
  responseRate: number;
  /** Per shift: the member opens the app and taps any control. */
  randomTapRate: number;
}

/** Nothing goes wrong. */
export const CLEAN_PROFILE: Profile = {
  eventLatencyMs: [0, 0],
  lostEventRate: 0,
  repeatedEventRate: 0,
  falseExitRate: 0,
  cachedPositionRate: 0,
  poorPositionRate: 0,
  stalePositionRate: 0,
  missingPositionRate: 0,
  backgroundTaskIntervalMs: HOUR_MS,
  runTimeMs: [15 * SECOND_MS, 15 * SECOND_MS],
  evictionRate: 0.5,
  crashRate: 0,
  requestFailureRate: 0,
  outages: {},
  detourRate: 0,
  manualPunchRate: 0,
  responseRate: 1,
  randomTapRate: 0,
};

/** A guess at an ordinary phone, whose owner opens the app only for breaks and when prompted. */
export const TYPICAL_PROFILE: Profile = {
  ...CLEAN_PROFILE,
  eventLatencyMs: [2 * MINUTE_MS, 6 * MINUTE_MS],
  lostEventRate: 0.01,
  repeatedEventRate: 0.1,
  falseExitRate: 0.05,
  cachedPositionRate: 0.5,
  poorPositionRate: 0.04,
  stalePositionRate: 0.01,
  missingPositionRate: 0.03,
  backgroundTaskIntervalMs: 6 * HOUR_MS,
  runTimeMs: [8 * SECOND_MS, 15 * SECOND_MS],
  crashRate: 0.01,
  requestFailureRate: 0.02,
  outages: {
    offline: { intervalMs: 3 * DAY_MS, durationMs: [10 * MINUTE_MS, 4 * HOUR_MS] },
    poweredOff: { intervalMs: 14 * DAY_MS, durationMs: [2 * MINUTE_MS, 4 * HOUR_MS] },
  },
  detourRate: 0.03,
  responseRate: 0.8,
};

/** Every fault at once, far more often than on any phone. */
export const HOSTILE_PROFILE: Profile = {
  eventLatencyMs: [0, 10 * MINUTE_MS],
  lostEventRate: 0.08,
  repeatedEventRate: 0.3,
  falseExitRate: 0.4,
  cachedPositionRate: 0.4,
  poorPositionRate: 0.15,
  stalePositionRate: 0.1,
  missingPositionRate: 0.1,
  backgroundTaskIntervalMs: 12 * HOUR_MS,
  runTimeMs: [0, 15 * SECOND_MS],
  evictionRate: 0.6,
  crashRate: 0.2,
  requestFailureRate: 0.25,
  outages: {
    offline: { intervalMs: 2 * DAY_MS, durationMs: [10 * MINUTE_MS, 30 * HOUR_MS] },
    poweredOff: { intervalMs: 4 * DAY_MS, durationMs: [2 * MINUTE_MS, 14 * HOUR_MS] },
    keychainLocked: { intervalMs: 3 * DAY_MS, durationMs: [10 * MINUTE_MS, 10 * HOUR_MS] },
    storageFailing: { intervalMs: 3 * DAY_MS, durationMs: [MINUTE_MS, HOUR_MS] },
    permissionWithdrawn: { intervalMs: 7 * DAY_MS, durationMs: [10 * MINUTE_MS, 20 * HOUR_MS] },
    locationOff: { intervalMs: 7 * DAY_MS, durationMs: [10 * MINUTE_MS, 10 * HOUR_MS] },
    forceStopped: { intervalMs: 7 * DAY_MS, durationMs: [HOUR_MS, 30 * HOUR_MS] },
    sessionExpired: { intervalMs: 30 * DAY_MS, durationMs: [HOUR_MS, 30 * HOUR_MS] },
  },
  detourRate: 0.2,
  manualPunchRate: 0.2,
  responseRate: 0.6,
  randomTapRate: 0.5,
};
