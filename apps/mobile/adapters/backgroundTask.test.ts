import { BackgroundTaskResult, BackgroundTaskStatus, getStatusAsync, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTask } from './backgroundTask';

jest.mock('expo-task-manager');
jest.mock('expo-background-task');

function runTask(handler: () => Promise<void>) {
  backgroundTask.defineHandler(handler);
  const [taskName, executor] = jest.mocked(defineTask).mock.lastCall!;
  return executor({ data: undefined, error: null, executionInfo: { eventId: '1', taskName } });
}

test('reports a finished handler as a success', async () => {
  expect(await runTask(async () => {})).toBe(BackgroundTaskResult.Success);
});

test('reports a rejected handler as a failure', async () => {
  expect(await runTask(() => Promise.reject(new Error('storage is locked')))).toBe(BackgroundTaskResult.Failed);
});

test('registers the stored task name with an interval in minutes', async () => {
  await backgroundTask.register();

  expect(registerTaskAsync).toHaveBeenCalledWith('arrivo.reconcile', { minimumInterval: 15 });
});

test('is unavailable when the OS restricts background work', async () => {
  jest.mocked(getStatusAsync).mockResolvedValue(BackgroundTaskStatus.Restricted);

  expect(await backgroundTask.isAvailable()).toBe(false);
});
