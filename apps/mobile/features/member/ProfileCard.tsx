import type { Member, MemberOverview } from '@arrivo/api-client';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';
import type { Formatter } from '@/lib/time/formatter';

import { getAccessLevel } from './access';

export function describeLastSync({ lastSyncAt }: Member, formatter: Formatter): string {
  if (lastSyncAt === undefined) return getText('members.profile.neverSynced');
  return getText('members.profile.lastSync', { time: formatter.formatDateTime(lastSyncAt, 'short') });
}

export function ProfileCard({ overview: { member, openEntryStart } }: { overview: MemberOverview }) {
  const formatter = useFormatter();
  return (
    <Card>
      <View className="flex-row items-center gap-3.5">
        <Avatar name={member.displayName} size={56} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{member.displayName}</Text>
          <Text variant="secondary">{member.email ?? getText('members.profile.accountDeleted')}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Badge tone="accent" label={getText(`members.access.${getAccessLevel(member)}.label`)} />
        {openEntryStart ? (
          <Badge
            tone="success"
            icon="time"
            label={getText('members.profile.clockedIn', { time: formatter.formatDateTime(openEntryStart, 'short') })}
          />
        ) : null}
        {member.status === 'active' ? (
          <Badge icon="phone-portrait-outline" label={describeLastSync(member, formatter)} />
        ) : (
          <Badge label={getText(`members.status.${member.status}`)} />
        )}
      </View>
    </Card>
  );
}
