import type {
  AppStateAdapter,
  BackgroundTaskAdapter,
  CrashReporterAdapter,
  FileAdapter,
  HapticsAdapter,
  NetworkAdapter,
  PickedFile,
  SharedFile,
} from '@/lib/adapters';

import { Emitter } from './Emitter';

export class FakeNetwork extends Emitter<boolean> implements NetworkAdapter {
  private isConnected = true;

  isOnline = (): boolean => this.isConnected;

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.emit(isOnline);
  }
}

export class FakeAppState extends Emitter<boolean> implements AppStateAdapter {
  private isActive = true;

  isForeground = (): boolean => this.isActive;

  setForeground(isForeground: boolean): void {
    this.isActive = isForeground;
    this.emit(isForeground);
  }
}

export class FakeBackgroundTask implements BackgroundTaskAdapter {
  isRegistered = false;
  isRefreshEnabled = true;
  private handler?: () => Promise<void>;

  defineHandler = (handler: () => Promise<void>): void => void (this.handler = handler);

  register = async (): Promise<void> => void (this.isRegistered = true);

  unregister = async (): Promise<void> => void (this.isRegistered = false);

  isAvailable = async (): Promise<boolean> => this.isRefreshEnabled;

  /** Wakes the app as the OS would. */
  async runTask(): Promise<void> {
    if (this.isRegistered && this.isRefreshEnabled) await this.handler?.();
  }
}

export class FakeHaptics implements HapticsAdapter {
  readonly playedTypes: string[] = [];

  playFeedback = (type: string): void => void this.playedTypes.push(type);
}

export class FakeCrashReporter implements CrashReporterAdapter {
  memberId?: string;
  readonly errors: unknown[] = [];

  setMemberId = (memberId: string | undefined): void => void (this.memberId = memberId);

  recordError = (error: unknown): void => void this.errors.push(error);
}

export class FakeFiles implements FileAdapter {
  readonly sharedFiles: SharedFile[] = [];
  readonly sharedTexts: string[] = [];
  nextPickedFile?: PickedFile;

  shareFile = async (file: SharedFile): Promise<void> => void this.sharedFiles.push(file);

  shareText = async (text: string): Promise<void> => void this.sharedTexts.push(text);

  pickCsvFile = async (): Promise<PickedFile | undefined> => this.nextPickedFile;
}
