import { createCrashReporter } from './adapters/crashReporter';
import { createNativeAdapters } from './adapters/createNativeAdapters';
import { registerApp } from './bootstrap/registerApp';

registerApp(createNativeAdapters(createCrashReporter()));
