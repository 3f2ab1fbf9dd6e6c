// The one stored value of the clock. Times are epoch milliseconds unless they come from the API.
import type { Site, TimeEntry } from '@arrivo/api-client';
import { z } from 'zod';

import type { ShiftWindow } from '@/features/geofence/windows';

import type { LocalEntry } from '../projection/localEntry';

const punchSchema = z.object({
  deviceEventId: z.string(),
  kind: z.enum(['in', 'out', 'breakStart', 'breakEnd', 'undo']),
  at: z.string(),
  trigger: z.enum(['geofence', 'manual']),
  siteId: z.string().optional(),
  targetEventId: z.string().optional(),
  lat: z.number().optional(),
  lng: z.number().optional(),
  accuracyM: z.number().optional(),
  isMocked: z.boolean().optional(),
  /** Never sent. It labels the punch after a sign-out has wiped the sites. */
  siteName: z.string().optional(),
});

const failedPunchSchema = z.object({
  punch: punchSchema,
  status: z.enum(['conflict', 'rejected']),
  code: z.string().optional(),
  entryId: z.string().optional(),
});

const ownerSchema = z.object({
  memberId: z.string(),
  displayName: z.string(),
  email: z.string(),
  organizationName: z.string(),
  timezone: z.string(),
});

/** A geofence punch, kept for its notification and its undo. `entryEventId` is the `in` punch of its entry. */
const automaticPunchSchema = z.object({
  deviceEventId: z.string(),
  kind: z.enum(['in', 'out']),
  at: z.string(),
  siteId: z.string().optional(),
  entryEventId: z.string().optional(),
});

const arrivalSchema = z.object({ siteId: z.string(), at: z.number() });

const correctionOfferSchema = z.object({
  id: z.string(),
  kind: z.enum(['missingShift', 'paidBreak']),
  siteId: z.string().optional(),
  start: z.number(),
  /** Undefined when the phone never saw the exit. */
  end: z.number().optional(),
  /** The `in` punch of the entry to correct, and that entry's id once the server has it. */
  entryEventId: z.string().optional(),
  entryId: z.string().optional(),
});

const positionReadSchema = z.object({
  at: z.number(),
  reason: z.enum(['arrival', 'manualClockIn', 'siteForm']),
  siteName: z.string().optional(),
  /** The `in` punch that carries the position. Undefined when the position was not saved. */
  punchId: z.string().optional(),
});

/** The last copy of an entry that the shift state no longer lists, without its clock-in position. */
export interface ArchivedEntry extends TimeEntry {
  archivedAt: number;
}

const REQUIRED_ENTRY_FIELDS = { id: z.string(), start: z.string(), breaks: z.array(z.unknown()) };

/** A copy of server records. Only `requiredFields` are checked, and a bad copy is dropped until the next sync. */
function createRecordListSchema<Item>(requiredFields: z.ZodRawShape) {
  const itemSchema = z.object(requiredFields);
  return z.array(z.custom<Item>((item) => itemSchema.safeParse(item).success)).catch([]);
}

/** Punches are validated strictly, since nothing can restore them. A new field must be optional or have a default. */
export const clockStateSchema = z.object({
  version: z.literal(1),
  deviceId: z.string(),
  isSignedIn: z.boolean(),
  /** The signed-in member or, after a sign-out, the one whose punches are still queued. */
  owner: ownerSchema.optional(),
  queue: z.array(punchSchema),
  failedPunches: z.array(failedPunchSchema),
  lastFailureAt: z.number().optional(),
  /** True from a recovery that could not keep every punch until the member dismisses the notice. */
  hasLostPunches: z.boolean().optional(),

  undoWindowMin: z.number(),
  maxPaidBreakMinutes: z.number(),
  sites: createRecordListSchema<Site>({ id: z.string(), lat: z.number(), lng: z.number(), radiusM: z.number() }),
  windows: createRecordListSchema<ShiftWindow>({ start: z.number(), end: z.number(), shiftStart: z.number() }),
  /** The server's recent entries, which hold no punch of `queue`. */
  entries: createRecordListSchema<LocalEntry>(REQUIRED_ENTRY_FIELDS),
  archivedEntries: createRecordListSchema<ArchivedEntry>({ ...REQUIRED_ENTRY_FIELDS, archivedAt: z.number() }).default(
    [],
  ),
  lastSyncAt: z.number().optional(),

  /** The last state that the OS reported, by site id. A site without a record is unknown. */
  presence: z.record(z.string(), z.object({ isInside: z.boolean(), changedAt: z.number() })),
  /** When automatic clock-in was suppressed, by site id. */
  suppressions: z.record(z.string(), z.number()),
  /** An arrival that awaits its position. `isReported` is false when it is only inferred from `presence`. */
  arrivalCheck: arrivalSchema.extend({ isReported: z.boolean() }).optional(),
  /** An arrival without a usable position, which the member can turn into a clock-in. */
  arrivalOffer: arrivalSchema.extend({ notifyAt: z.number(), expiresAt: z.number() }).optional(),
  correctionOffers: z.array(correctionOfferSchema),
  automaticIn: automaticPunchSchema.optional(),
  automaticOut: automaticPunchSchema.optional(),
  lastClockInSiteId: z.string().optional(),

  preferences: z.object({
    keepRegionsRegistered: z.boolean(),
    areRemindersEnabled: z.boolean(),
    hasShownPermissionPrompts: z.boolean(),
  }),
  /** The regions that the OS holds. `isActive` is false while location services are off. */
  registration: z.object({ fingerprint: z.string(), regionCount: z.number(), isActive: z.boolean() }).optional(),
  /** The fingerprint of each notification that the OS holds, by id. It is null while that is uncertain. */
  notificationFingerprints: z.record(z.string(), z.string().nullable()),
  /** Newest first. */
  positionLog: z.array(positionReadSchema),
  /** The route that a notification response asked for. */
  pendingRoute: z.string().optional(),
});

export type ClockState = z.infer<typeof clockStateSchema>;
export type QueuedPunch = z.infer<typeof punchSchema>;
export type StoredFailedPunch = z.infer<typeof failedPunchSchema>;
export type PunchOwner = z.infer<typeof ownerSchema>;
export type AutomaticPunch = z.infer<typeof automaticPunchSchema>;
export type CorrectionOffer = z.infer<typeof correctionOfferSchema>;
export type StoredPositionRead = z.infer<typeof positionReadSchema>;
export type ClockPreferences = ClockState['preferences'];

export function createEmptyState(deviceId: string): ClockState {
  return {
    version: 1,
    deviceId,
    isSignedIn: false,
    queue: [],
    failedPunches: [],
    undoWindowMin: 0,
    maxPaidBreakMinutes: 0,
    sites: [],
    windows: [],
    entries: [],
    archivedEntries: [],
    presence: {},
    suppressions: {},
    correctionOffers: [],
    preferences: { keepRegionsRegistered: false, areRemindersEnabled: true, hasShownPermissionPrompts: false },
    notificationFingerprints: {},
    positionLog: [],
  };
}
