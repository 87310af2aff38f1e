import type { KeyValueStorage } from '../../src/dependencies';
import type { StoredFormat } from '../../src/store/stored-formats';

export class FakeStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  readonly unreadableKeys = new Set<string>();
  readonly unwritableKeys = new Set<string>();

  async getItem(key: string): Promise<string | null> {
    if (this.unreadableKeys.has(key)) throw new Error(`FakeStorage cannot read ${key}`);
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.unwritableKeys.has(key)) throw new Error(`FakeStorage cannot write ${key}`);
    this.items.set(key, value);
  }

  /** Stores `value` as an earlier launch would have. */
  seedValue<Value>({ key, formatVersion }: StoredFormat<Value>, value: Value): void {
    this.items.set(key, JSON.stringify({ formatVersion, value }));
  }
}
