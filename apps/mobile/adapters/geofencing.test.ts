import { GeofencingEventType, GeofencingRegionState, startGeofencingAsync } from 'expo-location';
import { defineTask, getTaskOptionsAsync, isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import { Platform } from 'react-native';

import { GEOFENCE_TASK_NAME, geofencing } from './geofencing';

jest.mock('expo-task-manager');
jest.mock('expo-location', () => ({ ...jest.requireActual('expo-location'), startGeofencingAsync: jest.fn() }));

const DEPOT = { identifier: 'depot', latitude: 40.7, longitude: -74, radius: 150 };

beforeEach(() => jest.resetAllMocks());

/** Runs the defined task as the OS does, and returns the events that reached the handler. */
async function deliverTask(data: unknown, error: { code: number; message: string } | null = null) {
  const handler = jest.fn().mockResolvedValue(undefined);
  geofencing.defineRegionHandler(handler);
  const [taskName, executor] = jest.mocked(defineTask).mock.calls[0]!;
  await executor({ data, error, executionInfo: { eventId: '1', taskName } });
  return handler.mock.calls.flat();
}

test('keeps the task name that installed phones have stored', () => {
  geofencing.defineRegionHandler(async () => {});

  expect(defineTask).toHaveBeenCalledWith('arrivo.geofence', expect.any(Function));
});

test.each([
  ['enter', GeofencingEventType.Enter, GeofencingRegionState.Inside],
  ['exit', GeofencingEventType.Exit, GeofencingRegionState.Outside],
])('passes an %s event to the handler', async (type, eventType, state) => {
  expect(await deliverTask({ eventType, region: { ...DEPOT, state } })).toEqual([{ type, regionId: 'depot' }]);
});

test('ignores the exit that iOS reports for an unknown state', async () => {
  const region = { ...DEPOT, state: GeofencingRegionState.Unknown };

  expect(await deliverTask({ eventType: GeofencingEventType.Exit, region })).toEqual([]);
});

test.each([[{}], [null]])('calls the handler without an event for an error whose data is %p', async (data) => {
  expect(await deliverTask(data, { code: 1, message: 'denied' })).toStrictEqual([undefined]);
});

test('registers regions with the default notification flags', async () => {
  await geofencing.registerRegions([{ id: 'depot', lat: 40.7, lng: -74, radiusM: 150 }]);

  expect(startGeofencingAsync).toHaveBeenCalledWith(GEOFENCE_TASK_NAME, [DEPOT]);
});

test('unregisters through the task manager, which needs no permission', async () => {
  jest.mocked(isTaskRegisteredAsync).mockResolvedValue(true);

  await geofencing.unregisterRegions();

  expect(unregisterTaskAsync).toHaveBeenCalledWith(GEOFENCE_TASK_NAME);
});

test('does not unregister a task that is not registered, which would throw', async () => {
  jest.mocked(isTaskRegisteredAsync).mockResolvedValue(false);

  await geofencing.unregisterRegions();

  expect(unregisterTaskAsync).not.toHaveBeenCalled();
});

test('replays the stored regions at process start on iOS only', async () => {
  jest.mocked(isTaskRegisteredAsync).mockResolvedValue(true);
  jest.mocked(getTaskOptionsAsync).mockResolvedValue({ regions: [DEPOT] });

  geofencing.defineRegionHandler(async () => {});
  await geofencing.unregisterRegions();

  const expectedCalls = Platform.OS === 'ios' ? [[GEOFENCE_TASK_NAME, [DEPOT]]] : [];
  expect(jest.mocked(startGeofencingAsync).mock.calls).toEqual(expectedCalls);
});

test('leaves no region registered when an unregistration follows the replay', async () => {
  let isRegistered = true;
  jest.mocked(isTaskRegisteredAsync).mockImplementation(async () => isRegistered);
  jest.mocked(getTaskOptionsAsync).mockResolvedValue({ regions: [DEPOT] });
  jest.mocked(startGeofencingAsync).mockImplementation(async () => void (isRegistered = true));
  jest.mocked(unregisterTaskAsync).mockImplementation(async () => void (isRegistered = false));

  geofencing.defineRegionHandler(async () => {});
  await geofencing.unregisterRegions();

  expect(await geofencing.hasRegisteredRegions()).toBe(false);
});
