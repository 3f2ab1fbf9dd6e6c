import type { StorageAdapter } from '@/lib/adapters';

/** In-memory storage. It also stands in for the keychain. */
export class FakeStorage implements StorageAdapter {
  readonly items = new Map<string, string>();
  /** Makes every call reject, as a locked keychain does. */
  isLocked = false;

  getItem = async (key: string): Promise<string | null> => this.getUnlockedItems().get(key) ?? null;

  setItem = async (key: string, value: string): Promise<void> => void this.getUnlockedItems().set(key, value);

  removeItem = async (key: string): Promise<void> => void this.getUnlockedItems().delete(key);

  private getUnlockedItems(): Map<string, string> {
    if (this.isLocked) throw new Error('storage is locked');
    return this.items;
  }
}
