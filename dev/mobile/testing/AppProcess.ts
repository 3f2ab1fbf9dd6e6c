import { createServices, type Services } from '@/bootstrap/createServices';
import type { ServiceAdapters } from '@/lib/adapters';

/** Resolves when every promise that waits only for stand-ins has settled. */
export function flushMicrotasks(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** One run of the app's services, without a view. Once killed, none of its code runs again. */
export class AppProcess {
  readonly services: Services;
  isAlive = true;
  /** The process dies when this reaches zero. Entering and leaving an asynchronous adapter call are one step each. */
  remainingStepCount = Infinity;
  private readonly disposers = new Set<() => void>();

  constructor(adapters: ServiceAdapters) {
    this.services = createServices(this.guardAdapters(adapters));
  }

  kill(): void {
    this.isAlive = false;
    this.disposers.forEach((dispose) => dispose());
    this.disposers.clear();
  }

  private guardAdapters(adapters: ServiceAdapters): ServiceAdapters {
    const { api, appState, backgroundTask, clock, location, network, notifications } = adapters;
    return {
      ...adapters,
      api: { ...api, transport: api.transport && this.guardCall(api.transport) },
      storage: this.guardCalls(adapters.storage),
      secureStore: this.guardCalls(adapters.secureStore),
      appState: {
        isForeground: appState.isForeground,
        subscribe: (listener) => this.track(appState.subscribe(listener)),
      },
      network: { isOnline: network.isOnline, subscribe: (listener) => this.track(network.subscribe(listener)) },
      clock: { now: clock.now, setTimer: (callback, delayMs) => this.track(clock.setTimer(callback, delayMs)) },
      location: {
        ...this.guardCalls(location),
        defineRegionHandler: (handler) => location.defineRegionHandler(this.guardTask(handler)),
      },
      backgroundTask: {
        ...this.guardCalls(backgroundTask),
        defineHandler: (handler) => backgroundTask.defineHandler(this.guardTask(handler)),
      },
      notifications: {
        ...this.guardCalls(notifications),
        subscribeToResponses: (listener) => this.track(notifications.subscribeToResponses(listener)),
      },
    };
  }

  private guardCalls<Adapter extends object>(adapter: Adapter): Adapter {
    const members = Object.entries(adapter).map(([name, member]) => [
      name,
      typeof member === 'function' ? this.guardCall(member) : member,
    ]);
    return Object.fromEntries(members);
  }

  private guardCall<Arguments extends unknown[], Result>(call: (...args: Arguments) => Promise<Result>) {
    return async (...args: Arguments): Promise<Result> => {
      if (!this.takeStep()) await new Promise(() => {});
      return call(...args).finally(() => (this.takeStep() ? undefined : new Promise(() => {})));
    };
  }

  /** Returns whether the process survives one more step. */
  private takeStep(): boolean {
    this.remainingStepCount -= 1;
    if (this.remainingStepCount < 0) this.kill();
    return this.isAlive;
  }

  /** For the OS, a task also ends when its process dies. */
  private guardTask<Arguments extends unknown[]>(handler: (...args: Arguments) => Promise<void>) {
    return (...args: Arguments) =>
      new Promise<void>((resolve, reject) => {
        if (this.isAlive) handler(...args).then(this.track(resolve), reject);
        else resolve();
      });
  }

  /** Runs `dispose` when the process dies, unless the returned function has run it before. */
  private track(dispose: () => void): () => void {
    if (this.isAlive) this.disposers.add(dispose);
    else dispose();
    return () => {
      this.disposers.delete(dispose);
      dispose();
    };
  }
}
