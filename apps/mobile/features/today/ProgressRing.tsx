import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors, useIsLargeText } from '@/lib/theme/useTheme';

const CENTER = 105;
const RADIUS = 94;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const DOT_COUNT = 44;
const SHORT_SCREEN_HEIGHT = 700;

const TRACK = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeLinecap: 'round' } as const;

function ProgressArc({ fraction }: { fraction: number }) {
  const colors = useColors();
  const angle = 2 * Math.PI * fraction;
  return (
    <>
      <Circle {...TRACK} stroke={colors.headerShade} strokeWidth={10} />
      <Circle
        {...TRACK}
        stroke={colors.onHeader}
        strokeWidth={10}
        strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
        transform={`rotate(-90 ${CENTER} ${CENTER})`}
      />
      <Circle
        cx={CENTER + RADIUS * Math.sin(angle)}
        cy={CENTER - RADIUS * Math.cos(angle)}
        r={7}
        fill={colors.header}
        stroke={colors.onHeader}
        strokeWidth={5}
      />
    </>
  );
}

/** A ring around its children, filled to `fraction`, or dotted without one. Large text would not fit and gets no ring. */
export function ProgressRing({ fraction, children }: { fraction?: number; children: ReactNode }) {
  const colors = useColors();
  const { height, fontScale } = useWindowDimensions();
  const size = (height < SHORT_SCREEN_HEIGHT ? 204 : 220) * Math.max(1, fontScale);

  if (useIsLargeText()) return <View className="items-center gap-1">{children}</View>;
  return (
    <View className="items-center justify-center self-center" style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 210 210" style={{ position: 'absolute' }}>
        {fraction === undefined ? (
          <Circle
            {...TRACK}
            stroke={colors.headerTint}
            strokeWidth={5}
            strokeDasharray={[0.01, CIRCUMFERENCE / DOT_COUNT - 0.01]}
          />
        ) : (
          <ProgressArc fraction={Math.min(Math.max(fraction, 0), 1)} />
        )}
      </Svg>
      <View className="w-[84%] items-center gap-0.5">{children}</View>
    </View>
  );
}
