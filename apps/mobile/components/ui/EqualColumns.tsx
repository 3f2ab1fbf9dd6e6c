import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/lib/theme/useTheme';

/** Gives its children equal widths side by side, and stacks them when the text is large. */
export function EqualColumns({ children }: { children: ReactNode }) {
  const isStacked = useIsLargeText();
  return (
    <View className={isStacked ? 'gap-2.5' : 'flex-row gap-2.5'}>
      {Children.map(children, (child) => child && <View className={isStacked ? undefined : 'flex-1'}>{child}</View>)}
    </View>
  );
}
