import { use, type ReactNode } from 'react';
import { Animated, Easing, View, type DimensionValue } from 'react-native';

import { getText } from '@/lib/i18n';
import { IsOnHeaderContext } from '@/lib/theme/useTheme';

import { Card, ListCard } from './Card';
import { useLoopingProgress } from './useLoopingProgress';

/** A placeholder for one line or shape, inside a Skeleton. */
export function SkeletonBlock(props: { width?: DimensionValue; height?: number; radius?: number }) {
  const { width = '100%', height = 14, radius = 7 } = props;
  const fillClass = use(IsOnHeaderContext) ? 'bg-headerShade' : 'bg-border';
  return <View className={fillClass} style={{ width, height, borderRadius: radius }} />;
}

/** Pulses its blocks and announces that content is loading. */
export function Skeleton({ children }: { children: ReactNode }) {
  const progress = useLoopingProgress(1400, Easing.linear);
  const opacity = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.5, 1] });
  return (
    <Animated.View accessible role="progressbar" aria-label={getText('ui.loading')} style={{ opacity, gap: 12 }}>
      {children}
    </Animated.View>
  );
}

/** The shape of a ListCard whose rows have a leading icon. */
export function RowsSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <Skeleton>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-4 py-3">
            <SkeletonBlock width={40} height={40} radius={20} />
            <View className="flex-1 gap-2">
              <SkeletonBlock width="55%" />
              <SkeletonBlock width="35%" height={11} />
            </View>
          </View>
        ))}
      </ListCard>
    </Skeleton>
  );
}

/** The shape of separate cards. */
export function CardsSkeleton({ cardCount = 3 }: { cardCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <SkeletonBlock width="45%" />
          <SkeletonBlock height={8} />
          <SkeletonBlock width="65%" height={11} />
        </Card>
      ))}
    </Skeleton>
  );
}
