import { useColors } from '@/lib/theme/useTheme';

/** Screens draw their own headers. The background avoids a white flash between dark screens. */
export function useStackOptions() {
  return { headerShown: false, contentStyle: { backgroundColor: useColors().background } };
}
