import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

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

beforeEach(() => jest.resetAllMocks());

test('installs the handlers of uncaught errors when it is created', () => {
  createCrashReporter();

  expect(getCrashlytics).toHaveBeenCalled();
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

test('drops the other properties of an error', () => {
  expect(captureReport(Object.assign(new Error('failed'), { body: { lat: 40.7 } }))).not.toHaveProperty('body');
});

test('wraps a thrown value that is not an Error, which the library would ignore', () => {
  expect(captureReport('failed')).toEqual(new Error('failed'));
});

test('drops a report when Firebase is unavailable', () => {
  jest.mocked(getCrashlytics).mockImplementation(() => {
    throw new Error('no Firebase app has been created');
  });

  expect(() => createCrashReporter().recordError(new Error('failed'))).not.toThrow();
});
