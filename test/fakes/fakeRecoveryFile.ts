import type { RecoveryFile } from '../../src/ports';

export interface FakeRecoveryFile extends RecoveryFile {
  /** Returns the text, also while a failure is injected. */
  getText(): string | null;
  failReads(): void;
  /** Fails `writeText` and `deleteFile`. */
  failWrites(): void;
  /** Ends every injected failure. */
  restore(): void;
}

export function createFakeRecoveryFile(): FakeRecoveryFile {
  let storedText: string | null = null;
  let canRead = true;
  let canWrite = true;

  async function replaceText(text: string | null): Promise<void> {
    if (!canWrite) throw new Error('Injected recovery file write failure');
    storedText = text;
  }

  return {
    async readText() {
      if (!canRead) throw new Error('Injected recovery file read failure');
      return storedText;
    },
    writeText: replaceText,
    deleteFile: () => replaceText(null),
    getText: () => storedText,
    failReads() {
      canRead = false;
    },
    failWrites() {
      canWrite = false;
    },
    restore() {
      canRead = true;
      canWrite = true;
    },
  };
}
