import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { getText } from '@/lib/i18n';

export function MemberCountBadge({ count }: { count: number }) {
  return (
    <View accessible role="img" aria-label={getText('onsite.memberCount', { count })}>
      <Badge label={String(count)} tone={count > 0 ? 'info' : 'neutral'} icon="people" />
    </View>
  );
}
