// The design tokens. The Tailwind theme and the Paper theme are both derived from this file.

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F8FAFC',
  card: '#FFFFFF',
  muted: '#F1F5F9',
  border: '#E2E8F0',
  /** The outline of a field or switch, which needs a contrast of 3. */
  outline: '#8492A6',
  text: '#0F172A',
  secondary: '#5B6B82',
  success: '#065F46',
  successFill: '#D1FAE5',
  warning: '#92400E',
  warningFill: '#FEF3C7',
  danger: '#991B1B',
  dangerFill: '#FEE2E2',
  info: '#1D4ED8',
  infoFill: '#DBEAFE',
  breakBar: '#F59E0B',
  overtimeBar: '#FCD34D',
  countBadge: '#DC2626',
  onHeader: '#FFFFFF',
  /** Darkens a header behind its controls. */
  headerShade: 'rgba(0, 0, 0, 0.2)',
  /** Decorative marks on a header. */
  headerTint: 'rgba(255, 255, 255, 0.45)',
  scrim: 'rgba(2, 6, 23, 0.55)',
  mapLand: '#E8EEF2',
  mapRoad: '#FFFFFF',
  mapPark: '#D3E9D2',
  mapWater: '#C5DFF4',
};

export type Colors = typeof LIGHT_COLORS;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0B1220',
  card: '#172033',
  muted: '#222E45',
  border: '#2A3752',
  outline: '#66779A',
  text: '#F1F5F9',
  secondary: '#A3B1C6',
  success: '#6EE7B7',
  successFill: '#0B3B2E',
  warning: '#FCD34D',
  warningFill: '#42300B',
  danger: '#FCA5A5',
  dangerFill: '#4A1515',
  info: '#93C5FD',
  infoFill: '#172F5C',
  breakBar: '#FCD34D',
  scrim: 'rgba(0, 0, 0, 0.7)',
  mapLand: '#1B2639',
  mapRoad: '#2F3E5A',
  mapPark: '#1B3A30',
  mapWater: '#17365A',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type AccentName = 'brand' | 'hours' | 'break' | 'manager';

export interface AccentColors {
  header: string;
  /** Links, icons and filled buttons. */
  accent: string;
  onAccent: string;
  accentFill: string;
  onAccentFill: string;
}

export const ACCENTS: Record<ColorScheme, Record<AccentName, AccentColors>> = {
  light: {
    brand: {
      header: '#CF3A16',
      accent: '#CF3A16',
      onAccent: '#FFFFFF',
      accentFill: '#FFEFEA',
      onAccentFill: '#A82D10',
    },
    hours: {
      header: '#047857',
      accent: '#047857',
      onAccent: '#FFFFFF',
      accentFill: '#E3FAEF',
      onAccentFill: '#065F46',
    },
    break: {
      header: '#B45309',
      accent: '#B45309',
      onAccent: '#FFFFFF',
      accentFill: '#FEF3C7',
      onAccentFill: '#92400E',
    },
    manager: {
      header: '#2563EB',
      accent: '#2563EB',
      onAccent: '#FFFFFF',
      accentFill: '#E8F1FF',
      onAccentFill: '#1D4ED8',
    },
  },
  dark: {
    brand: {
      header: '#8F2A10',
      accent: '#FF8A66',
      onAccent: '#0B1220',
      accentFill: '#43211A',
      onAccentFill: '#FFA589',
    },
    hours: {
      header: '#065F46',
      accent: '#34D399',
      onAccent: '#0B1220',
      accentFill: '#0B3B2E',
      onAccentFill: '#6EE7B7',
    },
    break: {
      header: '#78350F',
      accent: '#FCD34D',
      onAccent: '#0B1220',
      accentFill: '#42300B',
      onAccentFill: '#FCD34D',
    },
    manager: {
      header: '#1E40AF',
      accent: '#7CB0FF',
      onAccent: '#0B1220',
      accentFill: '#172F5C',
      onAccentFill: '#93C5FD',
    },
  },
};

/** On a phone each weight is its own font family. */
export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export type FontWeight = keyof typeof FONTS;

export const TEXT_STYLES = {
  hero: { fontSize: 40, lineHeight: 50, letterSpacing: -1.2, weight: 'extrabold' },
  title: { fontSize: 26, lineHeight: 33, letterSpacing: -0.6, weight: 'extrabold' },
  figure: { fontSize: 22, lineHeight: 28, letterSpacing: -0.4, weight: 'extrabold' },
  heading: { fontSize: 17, lineHeight: 23, letterSpacing: -0.2, weight: 'bold' },
  body: { fontSize: 15, lineHeight: 21, letterSpacing: 0, weight: 'regular' },
  secondary: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 'regular' },
  label: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'semibold' },
} as const satisfies Record<
  string,
  { fontSize: number; lineHeight: number; letterSpacing: number; weight: FontWeight }
>;

export const RADII = { field: 12, button: 16, card: 20, header: 28 } as const;
