// The in-app forms of the clock's notifications. They also serve a member who refused notifications.
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { PromptCard } from '@/components/ui/PromptCard';
import { showSnackbar } from '@/components/ui/snackbar';
import { useClockService, useOffers, useUndoablePunches } from '@/features/clock/hooks';
import { runClockAction } from '@/features/clock/runClockAction';
import type { Offer, ShiftView } from '@/features/clock/selectors';
import { getCorrectionRoute } from '@/features/clock/state/correctionPrefill';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';
import { MINUTE_MS } from '@/lib/time/units';

export function UndoCards({ now }: { now: number }) {
  const clock = useClockService();
  const { formatTime } = useFormatter();

  async function undoPunch(id: string, kind: 'in' | 'out') {
    const isUndone = await clock.undoPunch(id);
    showSnackbar(getText(isUndone ? `today.undo.${kind}Undone` : 'today.undo.tooLate'));
  }

  return useUndoablePunches(now).map(({ id, kind, at, deadline }) => (
    <PromptCard
      key={id}
      icon="flash"
      tone="accent"
      title={getText(`today.undo.${kind}Title`, { time: formatTime(at) })}
      message={getText('today.undo.timeLeft', { minutes: Math.max(1, Math.round((deadline - now) / MINUTE_MS)) })}
      inlineAction={
        <Button
          label={getText('clock.actions.undo')}
          variant="secondary"
          isCompact
          onPress={() => runClockAction(() => undoPunch(id, kind))}
        />
      }
    />
  ));
}

export function PendingExitCard({ shift: { pendingExit, openEntry } }: { shift: ShiftView }) {
  const clock = useClockService();
  const { formatTime } = useFormatter();
  if (!pendingExit) return null;

  return (
    <PromptCard
      icon="walk"
      tone="warning"
      title={getText('today.pendingExit.title', {
        site: openEntry?.siteName ?? getText('clock.unknownSite'),
        time: formatTime(pendingExit.at),
      })}
      message={getText('today.pendingExit.message', { time: formatTime(pendingExit.finalAt) })}
    >
      <Button
        label={getText('today.pendingExit.action')}
        variant="secondary"
        isCompact
        onPress={() => runClockAction(clock.clockIn)}
      />
    </PromptCard>
  );
}

function OfferCard({ offer }: { offer: Offer }) {
  const clock = useClockService();
  const { formatTime, formatDateTime } = useFormatter();
  const values = {
    site: offer.siteName ?? getText('clock.unknownSite'),
    time: formatTime(offer.start),
    dateTime: formatDateTime(offer.start),
  };

  async function acceptOffer() {
    if (offer.kind !== 'arrival') router.push(getCorrectionRoute(offer.correction));
    else if (!(await clock.acceptOffer(offer.id))) showSnackbar(getText('today.offers.expired'));
  }

  return (
    <PromptCard
      icon="help"
      tone="info"
      title={getText(`today.offers.${offer.kind}.title`, values)}
      message={getText(`today.offers.${offer.kind}.message`, values)}
    >
      <Button
        label={getText('today.offers.dismiss')}
        variant="outline"
        isCompact
        onPress={() => runClockAction(() => clock.dismissOffer(offer.id))}
      />
      <Button
        label={getText(`today.offers.${offer.kind}.action`, values)}
        isCompact
        onPress={() => runClockAction(acceptOffer)}
      />
    </PromptCard>
  );
}

export function OfferCards({ now }: { now: number }) {
  return useOffers(now).map((offer) => <OfferCard key={offer.id} offer={offer} />);
}
