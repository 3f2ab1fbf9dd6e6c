import { createContext, use, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { ACCENTS, COLORS, type AccentColors, type AccentName, type Colors, type ColorScheme } from './tokens';

export type ThemeColors = Colors & AccentColors;
export type ColorName = keyof ThemeColors;
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'info';

/** Each screen provides the accent of its section. */
export const AccentContext = createContext<AccentName>('brand');

/** True inside a colored header, where the kit draws in white. */
export const IsOnHeaderContext = createContext(false);

export function useScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** Returns the colors for the phone's scheme and for `accentName`, which defaults to the screen's accent. */
export function useColors(accentName?: AccentName): ThemeColors {
  const scheme = useScheme();
  const screenAccentName = use(AccentContext);
  const name = accentName ?? screenAccentName;
  return useMemo(() => ({ ...COLORS[scheme], ...ACCENTS[scheme][name] }), [scheme, name]);
}

/** Returns a tone's text color and the fill that goes behind it. */
export function getToneColors(tone: Tone): { text: ColorName; fill: ColorName } {
  if (tone === 'neutral') return { text: 'secondary', fill: 'muted' };
  if (tone === 'accent') return { text: 'onAccentFill', fill: 'accentFill' };
  return { text: tone, fill: `${tone}Fill` };
}

/** True when the text is so large that side-by-side content should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.4;
}
