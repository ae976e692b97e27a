import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FilePicker, PickResult } from '../ports';

/** `text/*` is UTType.text on iOS and covers both CSV types of Android, whose providers also use the aliases. */
const MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/zip',
  'application/x-zip-compressed',
];

/** An Android provider reports this type when the app that wrote the file gave none. */
const ANDROID_MIME_TYPES = [...MIME_TYPES, 'application/octet-stream'];

export function createDeviceFilePicker(): FilePicker {
  return { pickFile, deleteTemporaryFiles, canAccessFile, deleteFile };
}

async function pickFile(): Promise<PickResult> {
  const isAndroid = Platform.OS === 'android';
  try {
    // Without the cache copy, Android reads the user's file directly and iOS makes one copy instead of two.
    const result = await getDocumentAsync({
      type: isAndroid ? ANDROID_MIME_TYPES : MIME_TYPES,
      copyToCacheDirectory: false,
      multiple: false,
    });
    const asset = result.assets?.[0];
    if (!asset) return { kind: 'cancelled' };
    const file = new File(asset.uri);
    return {
      kind: 'picked',
      file: {
        name: asset.name,
        uri: isAndroid ? asset.uri : null,
        byteCount: asset.size ?? file.size,
        readBytes: () => file.bytes(),
      },
    };
  } catch {
    return { kind: 'failed' };
  }
}

/** Android's grant for a picked file ends with the activity, after which `exists` is false or throws. */
async function canAccessFile(uri: string): Promise<boolean> {
  try {
    return new File(uri).exists;
  } catch {
    return false;
  }
}

/** `delete` throws when the grant has ended, and when the document provider does not support deletion. */
async function deleteFile(uri: string): Promise<boolean> {
  try {
    new File(uri).delete();
    return true;
  } catch {
    return false;
  }
}

/** iOS copies a picked file to `tmp/<bundle identifier>-Inbox` in the app's container. Android makes no copy. */
async function deleteTemporaryFiles(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  const temporaryDirectory = getIosTemporaryDirectory();
  if (!temporaryDirectory.exists) return;
  temporaryDirectory
    .list()
    .filter((entry) => entry instanceof Directory)
    .filter((directory) => directory.name.endsWith('-Inbox'))
    .flatMap((inbox) => inbox.list())
    .forEach((copy) => copy.delete());
}

/** expo-file-system has no path for `tmp`. The cache is `Library/Caches`, or a directory below it in Expo Go. */
function getIosTemporaryDirectory(): Directory {
  const cacheUri = Paths.cache.uri;
  const containerUriLength = cacheUri.lastIndexOf('/Library/Caches');
  if (containerUriLength === -1) throw new Error(`The cache URI ${cacheUri} is outside Library/Caches`);
  return new Directory(cacheUri.slice(0, containerUriLength), 'tmp');
}
