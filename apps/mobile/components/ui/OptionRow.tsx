import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface OptionRowProps {
  role: 'radio' | 'checkbox';
  label: string;
  description?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

const ICONS: Record<OptionRowProps['role'], { on: IconName; off: IconName }> = {
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
};

/** A selectable row of a ListCard or Sheet. */
export function OptionRow({ role, label, description, leading, isSelected, onPress }: OptionRowProps) {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 px-4 py-3 active:opacity-60"
    >
      {leading}
      <View className="flex-1">
        <Text weight="semibold">{label}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      <Icon name={ICONS[role][isSelected ? 'on' : 'off']} size={24} color={isSelected ? 'accent' : 'outline'} />
    </Pressable>
  );
}
