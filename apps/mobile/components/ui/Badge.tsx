import { use } from 'react';
import { View } from 'react-native';

import { getToneColors, IsOnHeaderContext, useColors, type Tone } from '@/lib/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const colors = useColors();
  const isNeutralOnHeader = use(IsOnHeaderContext) && tone === 'neutral';
  const { text, fill } = isNeutralOnHeader ? ({ text: 'onHeader', fill: 'headerShade' } as const) : getToneColors(tone);

  return (
    <View
      className="max-w-full flex-row items-center gap-1.5 rounded-field px-2.5 py-1"
      style={{ backgroundColor: colors[fill] }}
    >
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="label" color={text} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** A count in the corner of a control, whose label states it for screen readers. Renders nothing for 0. */
export function CountBadge({ count }: { count: number }) {
  const isOnHeader = use(IsOnHeaderContext);
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className={`min-w-[18px] items-center rounded-full px-1 py-px ${isOnHeader ? 'bg-onHeader' : 'bg-countBadge'}`}
    >
      <Text
        variant="label"
        weight="bold"
        color={isOnHeader ? 'header' : 'onHeader'}
        allowFontScaling={false}
        style={{ fontSize: 11 }}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
