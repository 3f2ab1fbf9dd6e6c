import type { Session } from '@arrivo/api-client';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { confirmAction } from '@/components/ui/confirmDialog';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/Icon';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { showSnackbar } from '@/components/ui/snackbar';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';
import { formatDate } from '@/lib/time/formatter';

import { useRevokeSession, useSessions } from './queries';

function getDeviceName(session: Session): string {
  return session.deviceName || getText('privacy.devices.unnamed');
}

function RevokeButton({ session }: { session: Session }) {
  const revocation = useRevokeSession();
  const name = getDeviceName(session);

  async function revokeSession(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: getText('privacy.devices.revokeTitle', { name }),
      message: getText('privacy.devices.revokeMessage'),
      confirmLabel: getText('privacy.devices.revoke'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revocation.mutateAsync(session.id);
    showSnackbar(getText('privacy.devices.revoked', { name }));
  }

  return (
    <Button
      label={getText('privacy.devices.revoke')}
      accessibilityLabel={getText('privacy.devices.revokeLabel', { name })}
      variant="danger"
      isCompact
      onPress={revokeSession}
    />
  );
}

function DeviceRow({ session }: { session: Session }) {
  const formatter = useFormatter();
  const date = formatDate(formatter.getDate(session.isCurrent ? session.createdAt : session.renewedAt), 'short');
  return (
    <Row
      title={getDeviceName(session)}
      subtitle={getText(session.isCurrent ? 'privacy.devices.signedInOn' : 'privacy.devices.lastUsed', { date })}
      leading={<IconTile name="phone-portrait-outline" tone={session.isCurrent ? 'accent' : 'neutral'} />}
      trailing={session.isCurrent && <Badge label={getText('privacy.devices.current')} tone="success" />}
    >
      {!session.isCurrent && <RevokeButton session={session} />}
    </Row>
  );
}

function DeviceList({ sessions }: { sessions: Session[] }) {
  return (
    <ListCard>
      {sessions.map((session) => (
        <DeviceRow key={session.id} session={session} />
      ))}
    </ListCard>
  );
}

function OtherDevices({ sessions }: { sessions: Session[] }) {
  if (sessions.length === 0) {
    return (
      <EmptyState
        icon="shield-checkmark-outline"
        title={getText('privacy.devices.emptyTitle')}
        message={getText('privacy.devices.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeader title={getText('privacy.devices.others')} />
      <DeviceList sessions={sessions} />
    </>
  );
}

export function DevicesScreen() {
  const query = useSessions();
  return (
    <DetailScreen title={getText('privacy.devices.title')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<RowsSkeleton rowCount={2} />}>
        {(sessions) => (
          <>
            <DeviceList sessions={sessions.filter((session) => session.isCurrent)} />
            <OtherDevices sessions={sessions.filter((session) => !session.isCurrent)} />
          </>
        )}
      </QueryView>
    </DetailScreen>
  );
}
