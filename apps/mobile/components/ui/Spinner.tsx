import { Animated, Easing } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors, type ColorName } from '@/lib/theme/useTheme';

import { LOGO_RING_PATH } from './Logo';
import { useLoopingProgress } from './useLoopingProgress';

/** The logo's ring and dot, turning. */
export function Spinner({ size = 20, color = 'accent' }: { size?: number; color?: ColorName }) {
  const stroke = useColors()[color];
  const progress = useLoopingProgress(900, Easing.linear);
  const rotate = progress.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '360deg'] });

  return (
    <Animated.View aria-hidden style={{ width: size, height: size, transform: [{ rotate }] }}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path d={LOGO_RING_PATH} fill="none" stroke={stroke} strokeWidth={8} strokeLinecap="round" />
        <Circle cx={50} cy={14} r={6} fill={stroke} />
      </Svg>
    </Animated.View>
  );
}
