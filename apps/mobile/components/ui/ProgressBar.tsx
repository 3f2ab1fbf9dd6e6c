import { View } from 'react-native';

import { useColors, type ColorName } from '@/lib/theme/useTheme';

/** Decorates figures that are also given as text. `fraction` is clamped to 0 to 1. */
export function ProgressBar({ fraction, color = 'accent' }: { fraction: number; color?: ColorName }) {
  const colors = useColors();
  const width = `${Math.min(Math.max(fraction, 0), 1) * 100}%` as const;
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-muted">
      <View className="h-2 rounded-full" style={{ width, backgroundColor: colors[color] }} />
    </View>
  );
}
