import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { CHANNEL_ID, notifications } from './notifications';

// An automatic mock would load the package, which needs a native module that the Android preset lacks.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  PermissionStatus: { GRANTED: 'granted', DENIED: 'denied' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const NOW = Date.parse('2027-02-01T13:00:00Z');
const NOTIFICATION = { id: 'undo', title: 'Clocked in', body: 'Depot', categoryId: 'punch', data: { punchId: '7' } };

function createLibraryResponse(actionIdentifier: string) {
  const request = { identifier: 'undo', content: { data: { punchId: '7', count: 1 } } };
  return { actionIdentifier, notification: { request } } as unknown as Notifications.NotificationResponse;
}

function getScheduledTriggers() {
  return library.scheduleNotificationAsync.mock.calls.map(([request]) => request.trigger);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: NOW });
  AppState.currentState = 'background';
  library.dismissNotificationAsync.mockResolvedValue();
});

test.each([
  ['granted', true, true],
  ['undetermined', false, true],
  ['denied', false, false],
])('reports %s when granted is %p and canAskAgain is %p', async (expectedPermission, granted, canAskAgain) => {
  const status = granted ? Notifications.PermissionStatus.GRANTED : Notifications.PermissionStatus.DENIED;
  library.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain, expires: 'never' });

  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test('makes each action open the app', async () => {
  const categories = [{ id: 'punch', actionId: 'undo', actionTitle: 'Undo' }];

  await notifications.configure({ channelName: 'Clock', categories });

  expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith('punch', [
    { identifier: 'undo', buttonTitle: 'Undo', options: { opensAppToForeground: true } },
  ]);
});

test('creates a high-importance channel on Android only', async () => {
  await notifications.configure({ channelName: 'Clock', categories: [] });

  const channel = { name: 'Clock', importance: Notifications.AndroidImportance.HIGH };
  expect(library.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [[CHANNEL_ID, channel]] : [],
  );
});

test('shows notifications in the foreground of a process that has scheduled none', async () => {
  notifications.subscribeToResponses(() => {});

  const [handler] = library.setNotificationHandler.mock.lastCall!;
  expect(await handler?.handleNotification({} as Notifications.Notification)).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('schedules a future notification with the channel in its trigger', async () => {
  await notifications.schedule({ ...NOTIFICATION, deliverAt: NOW + 60_000 });

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'undo',
    content: { title: 'Clocked in', body: 'Depot', categoryIdentifier: 'punch', data: { punchId: '7' }, sound: true },
    trigger: { type: 'date', date: NOW + 60_000, channelId: CHANNEL_ID },
  });
});

test.each([undefined, NOW - 60_000, NOW + 900])('shows a notification for %p at once', async (deliverAt) => {
  await notifications.schedule({ ...NOTIFICATION, deliverAt });

  expect(getScheduledTriggers()).toEqual([{ channelId: CHANNEL_ID }]);
});

test('replaces a pending notification with an immediate one', async () => {
  await notifications.schedule(NOTIFICATION);

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('undo');
});

test('shows foreground notifications one at a time on iOS', async () => {
  AppState.currentState = 'active';

  const schedules = Promise.all([notifications.schedule(NOTIFICATION), notifications.schedule(NOTIFICATION)]);
  await jest.advanceTimersByTimeAsync(0);
  expect(getScheduledTriggers()).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  await jest.runAllTimersAsync();
  await schedules;

  expect(getScheduledTriggers()).toHaveLength(2);
});

test('cancels a notification whether it is pending or shown', async () => {
  await notifications.cancel('undo');

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('undo');
  expect(library.dismissNotificationAsync).toHaveBeenCalledWith('undo');
});

test('delivers the response that launched the process to the first subscriber only', () => {
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];
  library.getLastNotificationResponse.mockReturnValue(createLibraryResponse('undo'));
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );

  notifications.subscribeToResponses(firstListener);
  notifications.subscribeToResponses(secondListener);

  expect(firstListener.mock.calls).toEqual([[{ actionId: 'undo', data: { punchId: '7' } }]]);
  expect(secondListener).not.toHaveBeenCalled();
});

test('reports a tap on the body without an action id', () => {
  const listener = jest.fn();
  notifications.subscribeToResponses(listener);

  const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall!;
  emitResponse(createLibraryResponse(Notifications.DEFAULT_ACTION_IDENTIFIER));

  expect(listener).toHaveBeenCalledWith({ actionId: undefined, data: { punchId: '7' } });
});

test('dismisses a notification whose action was tapped', () => {
  library.getLastNotificationResponse.mockReturnValue(createLibraryResponse('undo'));

  notifications.subscribeToResponses(() => {});

  expect(library.dismissNotificationAsync).toHaveBeenCalledWith('undo');
});

test('returns the push token with its platform', async () => {
  library.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'token' });

  expect(await notifications.getPushToken()).toEqual({ platform: Platform.OS, token: 'token' });
});

test('returns no push token in a build without push credentials', async () => {
  library.getDevicePushTokenAsync.mockRejectedValue(new Error('no valid aps-environment entitlement'));

  expect(await notifications.getPushToken()).toBeUndefined();
});
