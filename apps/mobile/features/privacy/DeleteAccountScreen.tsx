import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { confirmAction } from '@/components/ui/confirmDialog';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useShift, useSyncStatus } from '@/features/clock/hooks';
import { useMe } from '@/features/session/context';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { getText } from '@/lib/i18n';
import type { Tone } from '@/lib/theme/useTheme';
import { useNow } from '@/lib/time/useNow';

import { useDeleteAccount, useExportData } from './queries';

function DataRow({ name, icon, tone }: { name: 'email' | 'devices' | 'pins' | 'records'; icon: IconName; tone: Tone }) {
  return (
    <Row
      title={getText(`privacy.deletion.${name}.title`)}
      subtitle={getText(`privacy.deletion.${name}.subtitle`)}
      leading={<IconTile name={icon} tone={tone} />}
    />
  );
}

/** Returns why deleting now would lose hours, or undefined when it would not. */
function useBlockReason(): string | undefined {
  const { status } = useShift(useNow());
  const { queuedCount } = useSyncStatus();
  if (status !== 'off') return getText('privacy.deletion.blockedByShift');
  return queuedCount > 0 ? getText('privacy.deletion.blockedByQueue') : undefined;
}

function DeleteButton({ isDisabled }: { isDisabled: boolean }) {
  const { organization } = useMe();
  const deletion = useDeleteAccount();

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: getText('privacy.deletion.confirmTitle'),
      message: getText('privacy.deletion.confirmMessage', { organization: organization.name }),
      confirmLabel: getText('privacy.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <>
      {deletion.error && (
        <Notice tone="danger" message={getErrorMessage(deletion.error, { last_admin: 'privacy.deletion.lastAdmin' })} />
      )}
      <Button
        label={getText('privacy.deletion.action')}
        variant="danger"
        isDisabled={isDisabled}
        isLoading={deletion.isPending}
        onPress={deleteAccount}
      />
    </>
  );
}

export function DeleteAccountScreen() {
  const { organization } = useMe();
  const blockReason = useBlockReason();
  const dataExport = useExportData();

  return (
    <DetailScreen
      title={getText('privacy.deletion.title')}
      footerNote={blockReason}
      footer={<DeleteButton isDisabled={blockReason !== undefined} />}
    >
      <Notice tone="warning" message={getText('privacy.deletion.warning', { organization: organization.name })} />
      <SectionHeader title={getText('privacy.deletion.kept')} />
      <ListCard>
        <DataRow name="records" icon="time-outline" tone="neutral" />
      </ListCard>
      <SectionHeader title={getText('privacy.deletion.erased')} />
      <ListCard>
        <DataRow name="email" icon="mail-outline" tone="danger" />
        <DataRow name="devices" icon="phone-portrait-outline" tone="danger" />
        <DataRow name="pins" icon="location-outline" tone="danger" />
      </ListCard>
      <Button
        label={getText('privacy.deletion.exportFirst')}
        icon="share-outline"
        variant="outline"
        onPress={() => dataExport.mutateAsync()}
      />
    </DetailScreen>
  );
}
