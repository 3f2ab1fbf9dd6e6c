import * as Location from 'expo-location';
import { AppState, Platform } from 'react-native';

import { location } from './location';

jest.mock('expo-task-manager');
jest.mock('expo-location');

const library = jest.mocked(Location);
const { GRANTED, DENIED, UNDETERMINED } = Location.PermissionStatus;

function createResponse(status: Location.PermissionStatus, isPrecise = true): Location.LocationPermissionResponse {
  const details =
    Platform.OS === 'ios'
      ? ({ ios: { scope: 'whenInUse', accuracy: isPrecise ? 'full' : 'reduced' } } as const)
      : ({ android: { accuracy: isPrecise ? 'fine' : 'coarse' } } as const);
  return { status, granted: status === GRANTED, canAskAgain: true, expires: 'never', ...details };
}

function createLibraryPosition(accuracy: number | null, mocked?: boolean): Location.LocationObject {
  const unknownValues = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
  return { coords: { latitude: 40.7, longitude: -74, accuracy, ...unknownValues }, timestamp: 1000.4, mocked };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['undetermined', UNDETERMINED, UNDETERMINED],
  ['denied', DENIED, DENIED],
  ['whileUsing', GRANTED, DENIED],
  ['whileUsing', GRANTED, UNDETERMINED],
  ['always', GRANTED, GRANTED],
])('reports %s for foreground %s and background %s', async (expectedPermission, foreground, background) => {
  library.getForegroundPermissionsAsync.mockResolvedValue(createResponse(foreground));
  library.getBackgroundPermissionsAsync.mockResolvedValue(createResponse(background));

  expect((await location.getStatus()).permission).toBe(expectedPermission);
});

test.each([true, false])('reads the precision %p from the foreground response', async (isPrecise) => {
  library.getForegroundPermissionsAsync.mockResolvedValue(createResponse(GRANTED, isPrecise));
  library.getBackgroundPermissionsAsync.mockResolvedValue(createResponse(GRANTED));

  expect((await location.getStatus()).isPrecise).toBe(isPrecise);
});

test('asks for the background permission only once the previous prompt has closed', async () => {
  AppState.currentState = 'inactive';
  const request = location.requestBackgroundPermission();
  await Promise.resolve();
  expect(library.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();

  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mock.calls[0]![1]('active');
  await request;

  expect(library.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('requests a high-accuracy position without a settings dialog', async () => {
  library.getCurrentPositionAsync.mockResolvedValue(createLibraryPosition(12));

  await location.getCurrentPosition();

  expect(library.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});

test('converts a position', async () => {
  library.getCurrentPositionAsync.mockResolvedValue(createLibraryPosition(12, true));

  expect(await location.getCurrentPosition()).toEqual({
    lat: 40.7,
    lng: -74,
    accuracyM: 12,
    timestamp: 1000,
    isMocked: true,
  });
});

test.each([null, 0, -1])('reads the accuracy %p as unknown', async (accuracy) => {
  library.getCurrentPositionAsync.mockResolvedValue(createLibraryPosition(accuracy));

  expect((await location.getCurrentPosition()).accuracyM).toBeUndefined();
});

test('returns no position when the OS has none within the maximum age', async () => {
  library.getLastKnownPositionAsync.mockResolvedValue(null);

  expect(await location.getLastKnownPosition(120_000)).toBeUndefined();
  expect(library.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 120_000 });
});
