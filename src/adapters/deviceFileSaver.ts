import { Directory, Paths, type File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileSaver } from '../ports';

/** From Android 11 the picker refuses the storage root, where it starts by default, and Downloads. */
const ANDROID_DOCUMENTS_URI = 'content://com.android.externalstorage.documents/document/primary%3ADocuments';

export function createDeviceFileSaver(): FileSaver {
  return {
    async saveCsvFile(fileName, text) {
      const isAndroid = Platform.OS === 'android';
      try {
        const directory = await Directory.pickDirectoryAsync(isAndroid ? ANDROID_DOCUMENTS_URI : undefined);
        const name = findUnusedName(directory, fileName);
        const file = directory.createFile(name, 'text/csv');
        await writeOrDelete(file, text);
        // Android persists the grant for the directory; on iOS it ends with the process.
        return { kind: 'saved', name, uri: isAndroid ? file.uri : null };
      } catch (error) {
        return { kind: isCancellation(error) ? 'cancelled' : 'failed' };
      }
    },
  };
}

/** `createFile` never overwrites: Android renames the new file, but iOS throws when the name exists. */
function findUnusedName(directory: Directory, fileName: string): string {
  const existingNames = new Set(directory.list().map((entry) => entry.name));
  const { name, ext: extension } = Paths.parse(fileName);
  let candidateName = fileName;
  for (let copyNumber = 2; existingNames.has(candidateName); copyNumber += 1) {
    candidateName = `${name}-${copyNumber}${extension}`;
  }
  return candidateName;
}

/** A partial file would look like a complete export, so a failed write deletes it. */
async function writeOrDelete(file: File, text: string): Promise<void> {
  try {
    await file.write(text);
  } catch (error) {
    file.delete();
    throw error;
  }
}

/**
 * The picker rejects on cancellation. Its error code derives from a class name, which differs by platform and
 * which minification can rename on Android, so the message identifies it.
 */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && error.message.includes('cancelled by the user');
}
