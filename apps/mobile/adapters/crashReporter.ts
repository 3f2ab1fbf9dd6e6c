import { getCrashlytics, recordError, setUserId, type Crashlytics } from '@react-native-firebase/crashlytics';

import type { CrashReporterAdapter } from '@/lib/adapters';

/** A number with three or more decimals, which could be a coordinate, or an email address. */
const PERSONAL_DATA_PATTERN = /-?\d{1,3}\.\d{3,}|[\w.+-]+@[\w-]+(\.[\w-]+)+/g;

/** Keeps the name, message and frames, and drops every other property, such as a request or a cause. */
function redactError(error: unknown): Error {
  const original = error instanceof Error ? error : new Error(String(error));
  const redacted = new Error(original.message.replace(PERSONAL_DATA_PATTERN, '[redacted]'));
  redacted.name = original.name;
  redacted.stack = original.stack?.replace(PERSONAL_DATA_PATTERN, '[redacted]');
  return redacted;
}

function reportSilently(report: (crashlytics: Crashlytics) => unknown): void {
  try {
    Promise.resolve(report(getCrashlytics())).catch(() => undefined);
  } catch {
    // There is nowhere to report a failure of the reporter.
  }
}

export function createCrashReporter(): CrashReporterAdapter {
  // The first getCrashlytics call installs the handlers of uncaught errors and unhandled rejections.
  reportSilently(() => undefined);
  return {
    // Crashlytics clears the id when it is set to an empty string.
    setMemberId: (memberId) => reportSilently((crashlytics) => setUserId(crashlytics, memberId ?? '')),
    recordError: (error) => reportSilently((crashlytics) => recordError(crashlytics, redactError(error))),
  };
}
