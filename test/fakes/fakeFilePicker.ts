import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { FilePicker, PickResult } from '../../src/ports';

interface FakeFile {
  name: string;
  /** A string is encoded as UTF-8. */
  content: string | Uint8Array;
  /** Overrides the reported size, so that a test of the size limit needs no large content. */
  byteCount?: number;
  isUnreadable?: boolean;
  /** As on Android, where the app receives the user's own file. */
  uri?: string;
}

/** Each `pickFile` call consumes the prepared result. With none prepared, the user cancels. */
export interface FakeFilePicker extends FilePicker {
  setNextFile(file: FakeFile): void;
  cancelNextPick(): void;
  failNextPick(): void;
  getPickCount(): number;
  /** Returns the number of `readBytes` calls. */
  getReadCount(): number;
  /** Returns the names of the picker's copies that have not been deleted. */
  getTemporaryFileNames(): string[];
  /** Returns the URIs of the user's own picked files that have not been deleted. */
  getUserFileUris(): string[];
  /** Ends the access to the files picked so far, as the end of an Android activity does. */
  revokeAccess(): void;
  /** Fails `deleteTemporaryFiles` and `deleteFile` until `restore`. */
  failDeletion(): void;
  restore(): void;
}

export function createFakeFilePicker(): FakeFilePicker {
  const temporaryFiles = new Set<FakeFile>();
  const userFileUris = new Set<string>();
  const accessibleUris = new Set<string>();
  let nextSelection: FakeFile | 'cancelled' | 'failed' = 'cancelled';
  let pickCount = 0;
  let readCount = 0;
  let canDelete = true;

  function copyFile(file: FakeFile): PickResult {
    const copy = { ...file };
    const bytes = typeof copy.content === 'string' ? utf8ToBytes(copy.content) : copy.content;
    temporaryFiles.add(copy);
    if (file.uri) {
      userFileUris.add(file.uri);
      accessibleUris.add(file.uri);
    }
    return {
      kind: 'picked',
      file: {
        name: copy.name,
        uri: copy.uri ?? null,
        byteCount: copy.byteCount ?? bytes.length,
        async readBytes() {
          readCount += 1;
          if (copy.isUnreadable || !temporaryFiles.has(copy)) throw new Error(`Cannot read ${copy.name}`);
          return bytes;
        },
      },
    };
  }

  return {
    async pickFile() {
      const selection = nextSelection;
      nextSelection = 'cancelled';
      pickCount += 1;
      return typeof selection === 'string' ? { kind: selection } : copyFile(selection);
    },
    async deleteTemporaryFiles() {
      if (!canDelete) throw new Error('Injected file deletion failure');
      temporaryFiles.clear();
    },
    canAccessFile: async (uri) => accessibleUris.has(uri),
    deleteFile: async (uri) => canDelete && accessibleUris.delete(uri) && userFileUris.delete(uri),
    getUserFileUris: () => [...userFileUris],
    revokeAccess: () => accessibleUris.clear(),
    setNextFile(file) {
      nextSelection = file;
    },
    cancelNextPick() {
      nextSelection = 'cancelled';
    },
    failNextPick() {
      nextSelection = 'failed';
    },
    getPickCount: () => pickCount,
    getReadCount: () => readCount,
    getTemporaryFileNames: () => Array.from(temporaryFiles, (file) => file.name),
    failDeletion() {
      canDelete = false;
    },
    restore() {
      canDelete = true;
    },
  };
}
