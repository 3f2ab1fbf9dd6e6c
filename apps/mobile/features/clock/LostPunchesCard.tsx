import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { PromptCard } from '@/components/ui/PromptCard';
import { getText } from '@/lib/i18n';

import { useClockService, useHasLostPunches } from './hooks';
import { runClockAction } from './runClockAction';

/** Tells the member that the stored state was malformed and that unsent punches may be gone. */
export function LostPunchesCard() {
  const clock = useClockService();
  if (!useHasLostPunches()) return null;

  return (
    <PromptCard
      icon="alert-circle"
      tone="danger"
      title={getText('clock.lostPunches.title')}
      message={getText('clock.lostPunches.body')}
    >
      <Button
        label={getText('ui.actions.done')}
        variant="outline"
        isCompact
        onPress={() => runClockAction(clock.dismissLostPunches)}
      />
      <Button label={getText('clock.actions.review')} isCompact onPress={() => router.navigate('/hours')} />
    </PromptCard>
  );
}
