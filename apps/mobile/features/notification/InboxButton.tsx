import { router } from 'expo-router';

import { IconButton } from '@/components/ui/IconButton';
import { getText } from '@/lib/i18n';

import { useInbox } from './queries';

/** The bell, with the number of unread notices. */
export function InboxButton() {
  const count = useInbox().data?.unreadCount ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? getText('inbox.buttonLabel', { count }) : getText('inbox.title')}
      count={count}
      onPress={() => router.push('/inbox')}
    />
  );
}
