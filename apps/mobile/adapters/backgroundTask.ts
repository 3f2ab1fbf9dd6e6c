import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTaskAdapter } from '@/lib/adapters';

/** The OS stores this name, so never change it. */
export const BACKGROUND_TASK_NAME = 'arrivo.reconcile';
/** The shortest interval that the library accepts. */
const MIN_INTERVAL_MINUTES = 15;

// The library's register and unregister calls both do nothing when the task is already in that state.
export const backgroundTask: BackgroundTaskAdapter = {
  defineHandler(handler) {
    defineTask(BACKGROUND_TASK_NAME, () =>
      handler().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  register: () => registerTaskAsync(BACKGROUND_TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }),
  unregister: () => unregisterTaskAsync(BACKGROUND_TASK_NAME),
  // This follows iOS's Background App Refresh only through the package's patch. Android is always available.
  isAvailable: async () => (await getStatusAsync()) === BackgroundTaskStatus.Available,
};
