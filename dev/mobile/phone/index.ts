import { createNativeAdapters } from '@/adapters/createNativeAdapters';
import { registerApp } from '@/bootstrap/registerApp';
import type { CrashReporterAdapter } from '@/lib/adapters';

const consoleCrashReporter: CrashReporterAdapter = {
  setMemberId() {},
  recordError: (error) => console.warn('Non-fatal error:', error),
};

registerApp(createNativeAdapters(consoleCrashReporter));
