import { getCrashlytics, recordError, setUserId, type Crashlytics } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

function captureReport(error: unknown): Error {
  createCrashReporter().recordError(error);
  return jest.mocked(recordError).mock.lastCall![1];
}

const libraryErrorHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();
const defaultErrorHandler = ErrorUtils.getGlobalHandler();

beforeEach(() => {
  jest.resetAllMocks();
  Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } });
  // As in the library, the first call installs the global handler.
  jest.mocked(getCrashlytics).mockImplementationOnce(() => {
    ErrorUtils.setGlobalHandler(libraryErrorHandler);
    return {} as Crashlytics;
  });
});

afterEach(() => ErrorUtils.setGlobalHandler(defaultErrorHandler));

test('redacts an uncaught error and still reports it as fatal', () => {
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(new Error('no region at 40.712776'), true);

  expect(libraryErrorHandler.mock.calls).toEqual([[new Error('no region at [redacted]'), true]]);
});

test('redacts an uncaught value that is not an Error, which the library would log', () => {
  createCrashReporter();

  ErrorUtils.getGlobalHandler()('no member maya@example.com', true);

  expect(libraryErrorHandler.mock.calls).toEqual([[new Error('no member [redacted]'), true]]);
});

test('redacts and reports an unhandled rejection', () => {
  createCrashReporter();
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, new Error('no region at 40.712776'));

  expect(jest.mocked(recordError).mock.lastCall?.[1]).toEqual(new Error('no region at [redacted]'));
});

test('tags reports with the member id, and clears it at sign-out', () => {
  const reporter = createCrashReporter();

  reporter.setMemberId('member-1');
  reporter.setMemberId(undefined);

  expect(jest.mocked(setUserId).mock.calls.map(([, userId]) => userId)).toEqual(['member-1', '']);
});

test('removes coordinates and email addresses from a report', () => {
  const report = captureReport(new Error('no region at 40.712776,-74.005974 for maya@example.com'));

  expect(report.message).toBe('no region at [redacted],[redacted] for [redacted]');
  expect(report.stack).not.toContain('40.712776');
});

test.each([
  ['a session token', 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl-_'],
  ['an email address in a URL', 'maya%40example.com'],
  ['an email address with an apostrophe and an accent', "josé.o'brien@example.com"],
])('removes %s from a report', (_, value) => {
  expect(captureReport(new Error(`invalid value: ${value}`)).message).toBe('invalid value: [redacted]');
});

test('reports a thrown object that cannot be converted to a string', () => {
  expect(captureReport(Object.create(null))).toEqual(new Error('[object Object]'));
});

test('drops the other properties of an error', () => {
  expect(captureReport(Object.assign(new Error('failed'), { body: { lat: 40.7 } }))).not.toHaveProperty('body');
});

test('wraps a thrown value that is not an Error, which the library would ignore', () => {
  expect(captureReport('failed')).toEqual(new Error('failed'));
});

test('drops a report when Firebase is unavailable', () => {
  jest
    .mocked(getCrashlytics)
    .mockReset()
    .mockImplementation(() => {
      throw new Error('no Firebase app has been created');
    });

  expect(() => createCrashReporter().recordError(new Error('failed'))).not.toThrow();
});
