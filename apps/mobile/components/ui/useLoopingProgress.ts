import { useEffect, useState } from 'react';
import { Animated, type EasingFunction } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Returns a value that runs from 0 to 1 every `durationMs`. It stays at 0 when the member prefers reduced motion. */
export function useLoopingProgress(durationMs: number, easing: EasingFunction): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return;
    const loop = Animated.loop(
      Animated.timing(progress, { toValue: 1, duration: durationMs, easing, useNativeDriver: true }),
    );
    loop.start();
    return () => loop.stop();
  }, [durationMs, easing, isMotionReduced, progress]);

  return progress;
}
