import type { TimeEntry } from '@arrivo/api-client';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useShift } from '@/features/clock/hooks';
import { EntryFormLoader } from '@/features/entry/form/EntryFormLoader';
import { parseDateParam, parseInstantParam } from '@/features/entry/routeParams';
import { getText } from '@/lib/i18n';
import { useNow } from '@/lib/time/useNow';

import { CorrectionForm, type CorrectionFormProps } from './CorrectionForm';

type CorrectionParams = Partial<Record<'entryId' | 'date' | 'start' | 'end' | 'siteId' | 'failedPunchId', string>>;

export function CorrectionScreen() {
  const { entryId, date, start, end, siteId, failedPunchId } = useLocalSearchParams<CorrectionParams>();
  const prefill = { date: parseDateParam(date), start: parseInstantParam(start), end: parseInstantParam(end), siteId };

  if (!entryId) return <CorrectionForm prefill={prefill} failedPunchId={failedPunchId} />;
  return (
    <EntryFormLoader entryId={entryId} title={getText('correction.title')} accent="hours">
      {({ entry }) => <EntryCorrection entry={entry} prefill={prefill} failedPunchId={failedPunchId} />}
    </EntryFormLoader>
  );
}

function EntryCorrection({ entry, prefill, failedPunchId }: CorrectionFormProps & { entry: TimeEntry }) {
  const isClockedIn = useShift(useNow()).openEntry?.id === entry.id;
  // Read once: the form's own submission makes the correction pending, and a later change must not discard typed input.
  const [initial] = useState({ isClockedIn, hasPendingCorrection: entry.pendingCorrectionId !== undefined });

  if (initial.hasPendingCorrection) {
    const openEntry = () => router.replace({ pathname: '/entries/[id]', params: { id: entry.id } });
    return <UnavailableScreen reason="alreadyPending" onPress={openEntry} />;
  }
  if (initial.isClockedIn) return <UnavailableScreen reason="stillClockedIn" onPress={() => router.dismissTo('/')} />;
  if (entry.state === 'voided') {
    // A voided entry cannot be changed, so its times are proposed as a missing shift.
    const { start = entry.start, end = entry.end, siteId = entry.siteId } = prefill;
    return <CorrectionForm prefill={{ start, end, siteId }} failedPunchId={failedPunchId} />;
  }
  return <CorrectionForm entry={entry} prefill={prefill} failedPunchId={failedPunchId} />;
}

function UnavailableScreen({ reason, onPress }: { reason: 'alreadyPending' | 'stillClockedIn'; onPress: () => void }) {
  return (
    <DetailScreen title={getText('correction.title')} accent="hours">
      <EmptyState
        icon={reason === 'alreadyPending' ? 'hourglass-outline' : 'time-outline'}
        title={getText(`correction.${reason}.title`)}
        message={getText(`correction.${reason}.message`)}
        action={{ label: getText(`correction.${reason}.action`), onPress }}
      />
    </DetailScreen>
  );
}
