import storageLimits from '../../plugins/storageLimits.json';
import type { KeyValueStorage } from '../../src/ports';
import type { FakePlatform } from './fakePlatform';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const ANDROID_ROW_LIMIT = 2 * BYTES_PER_MEGABYTE;
const ANDROID_TOTAL_LIMIT = storageLimits.androidDatabaseSizeInMegabytes * BYTES_PER_MEGABYTE;

/** iOS stores a longer value in a file of its own. */
const IOS_INLINE_LENGTH_LIMIT = 1024;

/** A null `value` removes the key. */
type Change = readonly [key: string, value: string | null];

export interface FakeStorage extends KeyValueStorage {
  /** Returns a copy of the stored entries, also while a failure is injected. */
  getEntries(): Record<string, string>;
  /** Returns the number of completed writes: one for each key on iOS, one for each call on Android. */
  getWriteCount(): number;
  /** Replaces the database with an empty one, as Android does after it fails to open it. */
  loseDatabase(): void;
  failReads(): void;
  failWrites(): void;
  /** Lets `writeCount` more writes complete. The next write fails, and so does every operation after it. */
  interruptAfterWrites(writeCount: number): void;
  /** Ends every injected failure. */
  restore(): void;
}

/** Reproduces AsyncStorage. Sizes count one byte for each character, which is exact for ASCII values. */
export function createFakeStorage(platform: FakePlatform): FakeStorage {
  let entries = new Map<string, string>();
  let completedWriteCount = 0;
  let remainingWriteCount = Infinity;
  let canRead = true;
  let canWrite = true;

  function assertReadable(): void {
    if (!canRead) throw new Error('Injected storage read failure');
  }

  function commitTransaction(changes: readonly Change[]): void {
    if (remainingWriteCount === 0) {
      canRead = false;
      canWrite = false;
    }
    if (!canWrite) throw new Error('Injected storage write failure');
    const nextEntries = applyChanges(entries, changes);
    if (platform === 'android' && countBytes(nextEntries) > ANDROID_TOTAL_LIMIT) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    entries = nextEntries;
    completedWriteCount += 1;
    remainingWriteCount -= 1;
  }

  /** iOS deletes the file of a value before it stores a replacement that is short enough to be inline. */
  function splitIosChange([key, value]: Change): Change[] {
    const hasFile = (entries.get(key)?.length ?? 0) > IOS_INLINE_LENGTH_LIMIT;
    const becomesInline = hasFile && value !== null && value.length <= IOS_INLINE_LENGTH_LIMIT;
    return becomesInline
      ? [
          [key, null],
          [key, value],
        ]
      : [[key, value]];
  }

  /** Android commits a batch in one SQLite transaction; iOS writes one file for each key. */
  async function writeBatch(changes: readonly Change[]): Promise<void> {
    if (changes.length === 0) return;
    const transactions =
      platform === 'android' ? [changes] : changes.flatMap(splitIosChange).map((change) => [change]);
    transactions.forEach(commitTransaction);
  }

  return {
    async getAllKeys() {
      assertReadable();
      return Array.from(entries.keys());
    },
    async getItem(key) {
      assertReadable();
      const value = entries.get(key) ?? null;
      if (platform === 'android' && value !== null && key.length + value.length > ANDROID_ROW_LIMIT) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    },
    setItem: (key, value) => writeBatch([[key, value]]),
    setItems: writeBatch,
    removeItems: (keys) => writeBatch(keys.map((key) => [key, null])),
    getEntries: () => Object.fromEntries(entries),
    getWriteCount: () => completedWriteCount,
    loseDatabase: () => entries.clear(),
    failReads() {
      canRead = false;
    },
    failWrites() {
      canWrite = false;
    },
    interruptAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
    restore() {
      canRead = true;
      canWrite = true;
      remainingWriteCount = Infinity;
    },
  };
}

function applyChanges(entries: Map<string, string>, changes: readonly Change[]): Map<string, string> {
  const nextEntries = new Map(entries);
  for (const [key, value] of changes) {
    if (value === null) nextEntries.delete(key);
    else nextEntries.set(key, value);
  }
  return nextEntries;
}

function countBytes(entries: Map<string, string>): number {
  return Array.from(entries).reduce((byteCount, [key, value]) => byteCount + key.length + value.length, 0);
}
