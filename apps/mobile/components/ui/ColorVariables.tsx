import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS, type Colors } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useTheme';

function createVariables(colors: Colors) {
  return vars(Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--${name}`, color])));
}

const VARIABLES = { light: createVariables(COLORS.light), dark: createVariables(COLORS.dark) };

/** Gives the color classes below it the values of the phone's scheme. Each window's root needs one. */
export function ColorVariables({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1" style={VARIABLES[useScheme()]}>
      {children}
    </View>
  );
}
