import { use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { FONTS, TEXT_STYLES, type FontWeight } from '@/lib/theme/tokens';
import { IsOnHeaderContext, useColors, type ColorName } from '@/lib/theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  weight?: FontWeight;
  /** Defaults to white on a header, to `secondary` for that variant, and otherwise to `text`. */
  color?: ColorName;
  /** Gives all digits one width, for times that change or line up. */
  isTabular?: boolean;
}

export function Text({ variant = 'body', weight, color, isTabular, style, ...props }: TextProps) {
  const colors = useColors();
  const { weight: defaultWeight, ...metrics } = TEXT_STYLES[variant];
  const surfaceColor = variant === 'secondary' ? 'secondary' : 'text';
  const defaultColor = use(IsOnHeaderContext) ? 'onHeader' : surfaceColor;

  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        metrics,
        { fontFamily: FONTS[weight ?? defaultWeight], color: colors[color ?? defaultColor] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
