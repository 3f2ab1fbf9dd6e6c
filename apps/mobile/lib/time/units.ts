export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Epoch milliseconds, or RFC 3339 text as the API sends it. */
export type Instant = number | string;

export function toEpochMs(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

export function toRfc3339(instant: Instant): string {
  return new Date(instant).toISOString();
}

/** Drops the seconds, as the server does at each entry and break boundary. */
export function truncateToMinute(instant: Instant): number {
  return Math.floor(toEpochMs(instant) / MINUTE_MS) * MINUTE_MS;
}

/** Returns the minutes from `start` to `end` after truncating both. */
export function countMinutes(start: Instant, end: Instant): number {
  return (truncateToMinute(end) - truncateToMinute(start)) / MINUTE_MS;
}
