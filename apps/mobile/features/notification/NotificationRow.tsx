import type { Notification } from '@arrivo/api-client';
import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getText } from '@/lib/i18n';
import { useIsLargeText } from '@/lib/theme/useTheme';
import { useFormatter } from '@/lib/time/context';

import { describeNotification } from './describeNotification';
import { useMarkRead } from './queries';

const TAB_PATH_PATTERN = /^\/(hours|requests|approvals)?(\?|$)/;

export function NotificationRow({ notification }: { notification: Notification }) {
  const { icon, tone, title, body, path } = describeNotification(notification);
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const marking = useMarkRead();
  const isUnread = notification.readAt === undefined;

  function openSubject() {
    if (isUnread) marking.mutate({ ids: [notification.id] });
    // The tabs lie below the inbox in the stack, and pushing one would mount them a second time.
    if (TAB_PATH_PATTERN.test(path)) router.dismissTo(path);
    else router.push(path);
  }

  return (
    <Pressable role="button" onPress={openSubject} className="flex-row gap-3 px-4 py-3 active:opacity-60">
      {!isLargeText && <IconTile name={icon} tone={tone} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight={isUnread ? 'bold' : 'medium'} className="shrink">
            {title}
          </Text>
          {isUnread && <Badge tone="accent" label={getText('inbox.unread')} />}
        </View>
        <Text variant="secondary" color={isUnread ? 'text' : 'secondary'}>
          {body}
        </Text>
        {notification.subject.note ? <Text variant="secondary">“{notification.subject.note}”</Text> : null}
        <Text variant="label" weight="regular" color="secondary" className="pt-0.5">
          {formatter.formatDateTime(notification.createdAt)}
        </Text>
      </View>
    </Pressable>
  );
}
