import { toRfc3339 } from '@/lib/time/units';

import { findEntryByEventId, isEntryOnServer } from '../projection/localEntry';
import type { ClockState, CorrectionOffer, QueuedPunch, StoredFailedPunch } from './clockState';
import { listProjectedEntries } from './shiftQueries';

/** The parameters of the correction form. Instants are RFC 3339. */
export type CorrectionPrefill = {
  entryId?: string;
  start?: string;
  end?: string;
  siteId?: string;
  /** The failed punch or the offer that `dismissFailedPunch` removes once the correction is submitted. */
  failedPunchId?: string;
};

export function getCorrectionRoute(prefill: CorrectionPrefill): string {
  const parameters = Object.entries(prefill).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return `/correction?${parameters.join('&')}`;
}

/** Returns the server's id of the entry that the `in` punch opened, or undefined until that punch is sent. */
export function findServerEntryId(state: ClockState, entryEventId: string | undefined): string | undefined {
  const entry = findEntryByEventId(listProjectedEntries(state), entryEventId);
  return entry && isEntryOnServer(entry) ? entry.id : undefined;
}

/** Returns undefined while the offer concerns an entry that the server does not have. */
export function findOfferPrefill(offer: CorrectionOffer): CorrectionPrefill | undefined {
  const end = offer.end === undefined ? undefined : toRfc3339(offer.end);
  if (offer.kind === 'missingShift') {
    return { start: toRfc3339(offer.start), end, siteId: offer.siteId, failedPunchId: offer.id };
  }
  return offer.entryId === undefined ? undefined : { entryId: offer.entryId, end, failedPunchId: offer.id };
}

/** Returns the failed punches of the same entry as `punch`, which one correction settles together. */
export function listFailuresOfEntry({ failedPunches }: ClockState, punch: QueuedPunch): StoredFailedPunch[] {
  const getEntryKey = ({ targetEventId, deviceEventId }: QueuedPunch) => targetEventId ?? deviceEventId;
  return failedPunches.filter((failure) => getEntryKey(failure.punch) === getEntryKey(punch));
}

export function getFailedPunchPrefill(state: ClockState, { punch, entryId }: StoredFailedPunch): CorrectionPrefill {
  const punches = listFailuresOfEntry(state, punch).map((failure) => failure.punch);
  return {
    entryId,
    start: punches.find(({ kind }) => kind === 'in')?.at,
    end: punches.findLast(({ kind }) => kind === 'out')?.at,
    siteId: punch.siteId,
    failedPunchId: punch.deviceEventId,
  };
}
