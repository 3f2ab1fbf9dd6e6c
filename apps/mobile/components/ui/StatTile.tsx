import { use } from 'react';
import { View } from 'react-native';

import { IsOnHeaderContext, useIsLargeText } from '@/lib/theme/useTheme';

import { Text } from './Text';

/** A figure above its label. Put tiles in EqualColumns. */
export function StatTile({ value, label }: { value: string; label: string }) {
  const fillClass = use(IsOnHeaderContext) ? 'bg-headerShade' : 'bg-muted';
  const layoutClasses = useIsLargeText() ? 'flex-row flex-wrap items-baseline gap-x-3' : '';
  return (
    <View accessible className={`grow rounded-button px-3 py-2.5 ${fillClass} ${layoutClasses}`}>
      <Text variant="figure">{value}</Text>
      <Text variant="secondary">{label}</Text>
    </View>
  );
}
