import { getCrashlytics, recordError, setUserId, type Crashlytics } from '@react-native-firebase/crashlytics';

import type { CrashReporterAdapter } from '@/lib/adapters';
import { redactError } from '@/lib/redactError';

/** React Native declares HermesInternal without its members. */
interface HermesRuntime {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

function reportSilently(report: (crashlytics: Crashlytics) => unknown): void {
  try {
    Promise.resolve(report(getCrashlytics())).catch(() => undefined);
  } catch {
    // There is nowhere to report a failure of the reporter.
  }
}

function recordRedactedError(error: unknown): void {
  reportSilently((crashlytics) => recordError(crashlytics, redactError(error)));
}

/**
 * Crashlytics' handler reports an uncaught error and passes it to React Native's, which puts the message in a native
 * crash. Turning the first off in firebase.json would leave the second, so the error is redacted before both.
 */
function redactUncaughtErrors(): void {
  // The first getCrashlytics call installs the library's handler.
  reportSilently(() => undefined);
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleError(redactError(error), isFatal));
}

/** Crashlytics tracks only the `promise` package, which React Native does not use under Hermes. */
function reportUnhandledRejections(): void {
  (HermesInternal as HermesRuntime | null)?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, error) => recordRedactedError(error),
  });
}

export function createCrashReporter(): CrashReporterAdapter {
  redactUncaughtErrors();
  reportUnhandledRejections();
  return {
    // Crashlytics clears the id when it is set to an empty string.
    setMemberId: (memberId) => reportSilently((crashlytics) => setUserId(crashlytics, memberId ?? '')),
    recordError: recordRedactedError,
  };
}
