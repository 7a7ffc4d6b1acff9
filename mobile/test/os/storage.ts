import { Platform } from 'react-native';

import type { OperatingSystem } from '.';

/** From `AsyncStorage_db_size_in_MB` and the size of SQLite's cursor window. */
const ANDROID_MAX_TOTAL_BYTES = 6 * 1024 * 1024;
const ANDROID_MAX_READABLE_BYTES = 2 * 1024 * 1024;

/** The native side of AsyncStorage. */
export class Storage {
  readonly items = new Map<string, string>();
  writeCount = 0;
  writtenBytes = 0;
  failsReads = false;
  failsWrites = false;
  private fatalWriteNumber: number | null = null;

  constructor(private readonly os: OperatingSystem) {}

  /** The process dies in place of the write `writeNumber`, where 1 is the next one. */
  killProcessAtWrite(writeNumber: number): void {
    this.fatalWriteNumber = this.writeCount + writeNumber;
  }

  /** Counts a character as a byte, which holds for the ASCII of keys and points. */
  getSizeBytes(): number {
    let sizeBytes = 0;
    this.items.forEach((value, key) => (sizeBytes += key.length + value.length));
    return sizeBytes;
  }

  readKeys(): string[] {
    this.beginRead();
    return [...this.items.keys()];
  }

  readItem(key: string): string | null {
    this.beginRead();
    const value = this.items.get(key) ?? null;
    if (Platform.OS === 'android' && value !== null && value.length > ANDROID_MAX_READABLE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  writeItem(key: string, value: string): void {
    this.beginWrite();
    const addedBytes = value.length - (this.items.get(key)?.length ?? 0);
    if (Platform.OS === 'android' && this.getSizeBytes() + addedBytes > ANDROID_MAX_TOTAL_BYTES) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    this.items.set(key, value);
    this.writeCount += 1;
    this.writtenBytes += key.length + value.length;
  }

  /** One transaction on Android. iOS removes the keys one by one. */
  removeItems(keys: readonly string[]): void {
    const transactions = Platform.OS === 'android' ? [keys] : keys.map((key) => [key]);
    for (const transactionKeys of transactions) {
      this.beginWrite();
      transactionKeys.forEach((key) => this.items.delete(key));
      this.writeCount += 1;
    }
  }

  private beginRead(): void {
    if (this.failsReads) throw new Error('Storage read failed: failsReads is set');
  }

  private beginWrite(): void {
    if (this.writeCount + 1 === this.fatalWriteNumber) {
      this.fatalWriteNumber = null;
      this.os.process.kill();
      throw new Error('The process died before the write');
    }
    if (this.failsWrites) throw new Error('Storage write failed: failsWrites is set');
  }
}
