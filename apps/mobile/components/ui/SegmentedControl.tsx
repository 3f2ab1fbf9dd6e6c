import { use } from 'react';
import { Pressable, View } from 'react-native';

import { IsOnHeaderContext, useColors, useIsLargeText, type ColorName } from '@/lib/theme/useTheme';

import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

type SegmentColors = Record<'track' | 'thumb' | 'label' | 'selectedLabel', ColorName>;

const HEADER_COLORS: SegmentColors = {
  track: 'headerShade',
  thumb: 'onHeader',
  label: 'onHeader',
  selectedLabel: 'header',
};
const SURFACE_COLORS: SegmentColors = { track: 'muted', thumb: 'accent', label: 'text', selectedLabel: 'onAccent' };

export function SegmentedControl<Value extends string>({ options, value, onChange }: SegmentedControlProps<Value>) {
  const colors = useColors();
  const isStacked = useIsLargeText();
  const { track, thumb, label, selectedLabel } = use(IsOnHeaderContext) ? HEADER_COLORS : SURFACE_COLORS;

  return (
    <View
      role="tablist"
      className={`rounded-button p-[3px] ${isStacked ? '' : 'flex-row'}`}
      style={{ backgroundColor: colors[track] }}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            hitSlop={{ top: 3, bottom: 3 }}
            className={`min-h-[38px] justify-center rounded-[13px] px-1 active:opacity-70 ${isStacked ? '' : 'flex-1'}`}
            style={{ backgroundColor: isSelected ? colors[thumb] : undefined }}
          >
            <Text
              weight="semibold"
              color={isSelected ? selectedLabel : label}
              className="text-center"
              style={{ fontSize: 14 }}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
