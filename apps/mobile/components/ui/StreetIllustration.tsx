import Svg, { G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/lib/theme/useTheme';

/** An invented street map that fills its parent. */
export function StreetIllustration() {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 360 240"
      preserveAspectRatio="xMidYMid slice"
      style={{ position: 'absolute' }}
    >
      <Rect width={360} height={240} fill={colors.mapLand} />
      <Rect x={288} y={38} width={90} height={50} rx={10} fill={colors.mapPark} />
      <Path
        d="M-10 178C50 140 130 176 200 188S320 178 370 160v34c-60 24-130 30-190 16S50 178-10 212Z"
        fill={colors.mapWater}
      />
      <G fill="none" stroke={colors.mapRoad}>
        <Path d="M-10 112 370 96M68-10l18 260M270-10l-8 260" strokeWidth={9} />
        <Path d="M-10 56 270 48M174-10l4 260M332 98v152M-10 226l380-8" strokeWidth={4} />
      </G>
    </Svg>
  );
}
