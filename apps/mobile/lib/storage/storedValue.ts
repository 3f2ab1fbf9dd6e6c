import type { ZodType } from 'zod';

import type { StorageAdapter } from '../adapters';

/**
 * On iOS, AsyncStorage keeps a value of up to 1,024 characters in a shared manifest and a longer one in its own file.
 * A kill while a value moves from the file to the manifest loses it, so every value is padded to stay in a file.
 */
const MIN_STORED_LENGTH = 1025;

export interface StoredValue<Value> {
  /** Returns undefined when nothing is stored. Rejects when storage fails or the value does not match the schema. */
  read(): Promise<Value | undefined>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** Returns typed access to one JSON value. A `schema` must keep accepting every released form of the value. */
export function createStoredValue<Value>(
  storage: StorageAdapter,
  key: string,
  schema: ZodType<Value>,
): StoredValue<Value> {
  return {
    async read() {
      const text = await storage.getItem(key);
      return text === null ? undefined : schema.parse(JSON.parse(text));
    },
    write: (value) => storage.setItem(key, JSON.stringify(value).padEnd(MIN_STORED_LENGTH)),
    remove: () => storage.removeItem(key),
  };
}
