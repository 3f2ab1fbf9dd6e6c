import { Pressable } from 'react-native';

import { useColors } from '@/lib/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

/** A compact choice. Put chips in a `flex-row flex-wrap gap-2` view. */
export function Chip({ role, label, accessibilityLabel, icon, isSelected, onPress }: ChipProps) {
  const colors = useColors();
  const labelColor = isSelected ? 'onAccent' : 'text';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-field border px-3 active:opacity-70"
      style={{
        backgroundColor: isSelected ? colors.accent : colors.card,
        borderColor: isSelected ? colors.accent : colors.border,
      }}
    >
      {icon && <Icon name={icon} size={17} color={labelColor} />}
      <Text weight="semibold" color={labelColor} className="shrink" style={{ fontSize: 14 }}>
        {label}
      </Text>
    </Pressable>
  );
}
