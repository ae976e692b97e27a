import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Directories of the preset's in-memory file system. */
const DEVICE_URI = `${Paths.document.uri}device`;
const CONTAINER_URI = `${DEVICE_URI}/container`;

let openPicker: { resolve: (result: object) => void; copyToCacheDirectory: boolean } | null = null;

function writeFile(uri: string, content: string): File {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.writeSync(content);
  return file;
}

function listFiles(directory: Directory): File[] {
  return directory.list().flatMap((entry) => (entry instanceof File ? [entry] : listFiles(entry)));
}

/** Follows `DocumentPickerModule.kt` and `.swift`. The picker stays open until a test picks a file. */
export const nativeDocumentPicker = {
  module: {
    getDocumentAsync: ({ copyToCacheDirectory = true }) =>
      new Promise((resolve) => (openPicker = { resolve, copyToCacheDirectory })),
  },

  /** Creates the user's file `name` and picks it. iOS always opens a copy in the app's Inbox. */
  pickFile(name: string, content: string) {
    if (!openPicker) throw new Error('pickFile requires an open picker');
    let file = writeFile(`${DEVICE_URI}/Downloads/${name}`, content);
    if (Platform.OS === 'ios') file = writeFile(`${CONTAINER_URI}/tmp/app.example-Inbox/${name}`, content);
    if (openPicker.copyToCacheDirectory)
      file = writeFile(`${Paths.cache.uri}DocumentPicker/${name}`, content);
    openPicker.resolve({ canceled: false, assets: [{ name, uri: file.uri, size: file.size }] });
    openPicker = null;
  },

  /** Returns the path of every file named `name`, in the app's container or outside it. */
  findFiles: (name: string): string[] =>
    listFiles(new Directory(DEVICE_URI))
      .filter((file) => file.name === name)
      .map(({ uri }) => uri.slice(DEVICE_URI.length)),

  /** Detaches an open picker from the process that opened it. */
  startProcess() {
    if (openPicker) openPicker.resolve = () => undefined;
  },

  resetDevice() {
    openPicker = null;
    const device = new Directory(DEVICE_URI);
    if (device.exists) device.delete();
    const cache = new Directory(CONTAINER_URI, 'Library/Caches');
    cache.create({ intermediates: true });
    jest.spyOn(Paths, 'cache', 'get').mockReturnValue(cache);
  },
};
