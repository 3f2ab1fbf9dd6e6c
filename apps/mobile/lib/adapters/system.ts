export interface ClockAdapter {
  /** Epoch milliseconds. App code reads no other clock. */
  now(): number;
  /** Returns a function that cancels the timer. No timer survives suspension. */
  setTimer(callback: () => void, delayMs: number): () => void;
}

/** A rejected read means that the value is unknown, not that it is absent. */
export interface StorageAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface BackgroundTaskAdapter {
  /** Must be called synchronously at process start. The OS decides when, and whether, `handler` runs. */
  defineHandler(handler: () => Promise<void>): void;
  register(): Promise<void>;
  unregister(): Promise<void>;
  /** False when the member or the OS has turned background refresh off. */
  isAvailable(): Promise<boolean>;
}

export interface NetworkAdapter {
  /** The last known state. It is true until the OS reports otherwise. */
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface AppStateAdapter {
  /** iOS mounts the views in a background launch too, so mounting does not imply this. */
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

export interface HapticsAdapter {
  playFeedback(type: 'success' | 'warning' | 'selection'): void;
}

/** Never throws: a failed report is dropped. */
export interface CrashReporterAdapter {
  setMemberId(memberId: string | undefined): void;
  recordError(error: unknown): void;
}

export interface DeviceAdapter {
  name: string;
  appVersion: string;
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  timeZone: string;
  uses24HourClock: boolean;
  createUuid(): string;
  /** Opens the app's page in the system settings. */
  openAppSettings(): Promise<void>;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  onClose(code: number): void;
}

export interface SocketAdapter {
  open(url: string, handlers: SocketHandlers): { send(data: string): void; close(): void };
}
