export class Emitter<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  subscribe = (listener: (value: Value) => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(value: Value): void {
    [...this.listeners].forEach((listener) => listener(value));
  }

  get listenerCount(): number {
    return this.listeners.size;
  }

  clear(): void {
    this.listeners.clear();
  }
}
