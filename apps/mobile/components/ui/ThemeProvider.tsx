import { useMemo, type ReactNode } from 'react';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider, type MD3Theme } from 'react-native-paper';

import { ACCENTS, COLORS, FONTS, RADII, type ColorScheme } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useTheme';

import { ColorVariables } from './ColorVariables';
import { ConfirmDialogHost } from './confirmDialog';
import { Ionicons, type IconName } from './Icon';
import { SnackbarHost } from './snackbar';

const PAPER_SETTINGS = {
  icon: ({ name, color, size }: { name: string; color?: string; size: number }) => (
    <Ionicons name={name as IconName} color={color} size={size} />
  ),
};

function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = COLORS[scheme];
  const { accent, onAccent } = ACCENTS[scheme].brand;
  return {
    ...base,
    roundness: RADII.field,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: '400', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: accent,
      onPrimary: onAccent,
      background: colors.background,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.muted,
      onSurfaceVariant: colors.secondary,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      outline: colors.outline,
      error: colors.danger,
      backdrop: colors.scrim,
    },
  };
}

/** Applies the tokens to NativeWind and Paper, and hosts dialogs and snackbars. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const scheme = useScheme();
  const paperTheme = useMemo(() => createPaperTheme(scheme), [scheme]);

  return (
    <ColorVariables>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        {children}
        <ConfirmDialogHost />
        <SnackbarHost />
      </PaperProvider>
    </ColorVariables>
  );
}
