import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, type EasingFunction } from 'react-native';

/** Returns a value that runs from 0 to 1 every `durationMs`. It stays at 0 when the member prefers reduced motion. */
export function useLoopingProgress(durationMs: number, easing: EasingFunction): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const loop = Animated.loop(
      Animated.timing(progress, { toValue: 1, duration: durationMs, easing, useNativeDriver: true }),
    );
    let isMounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (isMounted && !isMotionReduced) loop.start();
    });
    return () => {
      isMounted = false;
      loop.stop();
    };
  }, [durationMs, easing, progress]);

  return progress;
}
