import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TabScreen } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';
import { StayReadyRow } from '@/features/automation/StayReadyRow';
import { useMe } from '@/features/session/context';
import { useAdapters } from '@/lib/adapters/context';
import { getText } from '@/lib/i18n';

import { EditNameSheet } from './EditNameSheet';
import { ProfileSummary } from './ProfileSummary';
import { useSignOut } from './useSignOut';

interface LinkRowProps {
  textKey: 'me.myShifts' | 'me.automaticClocking' | 'me.myData' | 'me.devices' | 'me.settings';
  icon: IconName;
  href: string;
}

function LinkRow({ textKey, icon, href }: LinkRowProps) {
  return (
    <Row
      title={getText(`${textKey}.title`)}
      subtitle={getText(`${textKey}.subtitle`)}
      leading={<IconTile name={icon} />}
      onPress={() => router.push(href)}
    />
  );
}

export function MeScreen() {
  const { device } = useAdapters();
  const { isAdmin } = useMe().member;
  const signOut = useSignOut();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <TabScreen
      title={getText('ui.tabs.me')}
      headerContent={<ProfileSummary onEditName={() => setIsEditingName(true)} />}
    >
      <SectionHeader title={getText('me.sections.work')} />
      <ListCard>
        <LinkRow textKey="me.myShifts" icon="calendar-outline" href="/my-shifts" />
        <LinkRow textKey="me.automaticClocking" icon="navigate-outline" href="/automatic-clocking" />
        <StayReadyRow />
        {isAdmin && <LinkRow textKey="me.settings" icon="settings-outline" href="/settings" />}
      </ListCard>
      <SectionHeader title={getText('me.sections.privacy')} />
      <ListCard>
        <LinkRow textKey="me.myData" icon="shield-checkmark-outline" href="/my-data" />
        <LinkRow textKey="me.devices" icon="phone-portrait-outline" href="/devices" />
        <Row
          title={getText('privacy.deletion.title')}
          titleColor="danger"
          leading={<IconTile name="trash-outline" tone="danger" />}
          onPress={() => router.push('/delete-account')}
        />
      </ListCard>
      <Button label={getText('me.signOut.action')} icon="log-out-outline" variant="outline" onPress={signOut} />
      <Text variant="secondary" className="text-center">
        {getText('me.version', { version: device.appVersion })}
      </Text>
      {isEditingName && <EditNameSheet onDismiss={() => setIsEditingName(false)} />}
    </TabScreen>
  );
}
