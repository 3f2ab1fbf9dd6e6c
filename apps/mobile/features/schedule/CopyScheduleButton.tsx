import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { showSnackbar } from '@/components/ui/snackbar';
import { MemberPickerSheet } from '@/features/member/MemberPickerSheet';
import { getText } from '@/lib/i18n';

import { useCopySchedule } from './queries';

export function CopyScheduleButton({ memberId }: { memberId: string }) {
  const [isPicking, setIsPicking] = useState(false);
  const copySchedule = useCopySchedule(memberId);

  async function copyToMembers(memberIds: string[]) {
    await copySchedule.mutateAsync(memberIds);
    setIsPicking(false);
    showSnackbar(getText('schedule.copy.done', { count: memberIds.length }));
  }

  return (
    <>
      <Button
        variant="outline"
        isCompact
        icon="copy-outline"
        label={getText('schedule.copy.title')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <MemberPickerSheet
          title={getText('schedule.copy.title')}
          hint={getText('schedule.copy.hint')}
          submitTextKey="schedule.copy.submit"
          excludeMemberId={memberId}
          onSubmit={copyToMembers}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
