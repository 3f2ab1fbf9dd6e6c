import type { ApiClientConfig } from '@arrivo/api-client';
import type { ComponentType } from 'react';

import type { FileAdapter } from './files';
import type { LocationAdapter } from './location';
import type { NotificationAdapter } from './notifications';
import type {
  AppStateAdapter,
  BackgroundTaskAdapter,
  ClockAdapter,
  CrashReporterAdapter,
  DeviceAdapter,
  HapticsAdapter,
  NetworkAdapter,
  SocketAdapter,
  StorageAdapter,
} from './system';
import type { DateTimePickerProps, MapViewProps } from './views';

export type * from './files';
export type * from './location';
export type * from './notifications';
export type * from './system';
export type * from './views';

/** The outside world of the services, which also run without a view. */
export interface ServiceAdapters {
  api: Pick<ApiClientConfig, 'baseUrl' | 'transport'>;
  appState: AppStateAdapter;
  backgroundTask: BackgroundTaskAdapter;
  clock: ClockAdapter;
  crashReporter: CrashReporterAdapter;
  device: DeviceAdapter;
  files: FileAdapter;
  haptics: HapticsAdapter;
  location: LocationAdapter;
  network: NetworkAdapter;
  notifications: NotificationAdapter;
  secureStore: StorageAdapter;
  sockets: SocketAdapter;
  storage: StorageAdapter;
}

/** The app's whole outside world. Each entry point supplies one. */
export interface Adapters extends ServiceAdapters {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Undefined in a build that cannot show a map. */
  MapView?: ComponentType<MapViewProps>;
}
