import { File, Paths } from 'expo-file-system';
import type { RecoveryFile } from '../ports';

// A move changes the URI of its `File`, so each use creates a new one.
const getCurrentFile = (): File => new File(Paths.document, 'recovery.json');
const getNextFile = (): File => new File(Paths.document, 'recovery.next.json');

/**
 * `File.write` is not atomic, and `File.move` deletes its destination before it renames. The next file is
 * complete by then, so it stands in for a missing current file.
 */
export function createDeviceRecoveryFile(): RecoveryFile {
  return {
    async readText() {
      const file = [getCurrentFile(), getNextFile()].find(({ exists }) => exists);
      return file ? file.text() : null;
    },
    async writeText(text) {
      if (!getCurrentFile().exists && getNextFile().exists) await getNextFile().move(getCurrentFile());
      await getNextFile().write(text);
      await getNextFile().move(getCurrentFile(), { overwrite: true });
    },
    async deleteFile() {
      for (const file of [getNextFile(), getCurrentFile()]) {
        if (file.exists) file.delete();
      }
    },
  };
}
