import type { ClockState } from '../state/clockState';
import { getArrivalOfferId } from './arrival';
import type { DecisionContext } from './events';
import { queueClockIn } from './punches';
import { suppressClockIn } from './suppression';

function findArrivalOffer({ arrivalOffer }: ClockState, offerId: string | undefined) {
  return arrivalOffer && getArrivalOfferId(arrivalOffer.at) === offerId ? arrivalOffer : undefined;
}

/** Clocks in at the arrival time, without coordinates. Any other offer is accepted by submitting its correction. */
export function acceptOffer(state: ClockState, offerId: string | undefined, context: DecisionContext): ClockState {
  const { arrivalCheck } = state;
  // The notification shows after a minute, which can be before a stalled check has become an offer.
  const isCheck = arrivalCheck && getArrivalOfferId(arrivalCheck.at) === offerId;
  const arrival = isCheck ? arrivalCheck : findArrivalOffer(state, offerId);
  if (!arrival) return state;
  const { siteId, at } = arrival;
  return queueClockIn(state, { deviceEventId: context.createUuid(), trigger: 'manual', at, siteId });
}

export function dismissOffer(state: ClockState, offerId: string, now: number): ClockState {
  const arrivalOffer = findArrivalOffer(state, offerId);
  if (arrivalOffer) return { ...suppressClockIn(state, arrivalOffer.siteId, now), arrivalOffer: undefined };
  return { ...state, correctionOffers: state.correctionOffers.filter(({ id }) => id !== offerId) };
}
