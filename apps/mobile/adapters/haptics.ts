import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticsAdapter } from '@/lib/adapters';

const FEEDBACK_CALLS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  selection: () => selectionAsync(),
};

export const haptics: HapticsAdapter = {
  // A phone without haptics must not fail the action that the feedback accompanies.
  playFeedback: (type) => void FEEDBACK_CALLS[type]().catch(() => undefined),
};
