import Svg, { Circle, G, Path } from 'react-native-svg';

import { useColors, type ColorName } from '@/lib/theme/useTheme';

/** The ring of the mark, in a 64 by 64 box. */
export const LOGO_RING_PATH = 'M56 27A24.5 24.5 0 1 1 37 8';

export function Logo({ size, color = 'accent' }: { size: number; color?: ColorName }) {
  const stroke = useColors()[color];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <G fill="none" stroke={stroke} strokeWidth={6} strokeLinecap="round" strokeLinejoin="round">
        <Path d={LOGO_RING_PATH} />
        <Path d="M32 20v13l8 5" />
      </G>
      <Circle cx={50} cy={14} r={5.5} fill={stroke} />
    </Svg>
  );
}
