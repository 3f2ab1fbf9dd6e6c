import Ionicons from '@expo/vector-icons/Ionicons';
import { use, type ComponentProps } from 'react';
import { View } from 'react-native';

import { getToneColors, IsOnHeaderContext, useColors, type ColorName, type Tone } from '@/lib/theme/useTheme';

export { Ionicons };

export type IconName = ComponentProps<typeof Ionicons>['name'];

/** A decorative icon. The text or control beside it carries the meaning. */
export function Icon({ name, size = 20, color }: { name: IconName; size?: number; color?: ColorName }) {
  const colors = useColors();
  const defaultColor = use(IsOnHeaderContext) ? 'onHeader' : 'secondary';
  return <Ionicons aria-hidden name={name} size={size} color={colors[color ?? defaultColor]} />;
}

/** An icon on a tinted square, to lead a row or card. */
export function IconTile({ name, tone = 'accent' }: { name: IconName; tone?: Tone }) {
  const colors = useColors();
  const { text, fill } = getToneColors(tone);
  return (
    <View className="h-10 w-10 items-center justify-center rounded-field" style={{ backgroundColor: colors[fill] }}>
      <Icon name={name} color={text} />
    </View>
  );
}
