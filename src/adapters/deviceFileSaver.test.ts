import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createDeviceFileSaver } from './deviceFileSaver';

const fileSaver = createDeviceFileSaver();
const outputDirectory = new Directory(Paths.document, 'exports');

function readSavedFiles(): Record<string, string> {
  return Object.fromEntries(
    outputDirectory.list().map((entry) => [entry.name, new File(entry.uri).textSync()]),
  );
}

beforeEach(() => {
  outputDirectory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(outputDirectory);
});

afterEach(() => {
  outputDirectory.delete();
  jest.restoreAllMocks();
});

describe('saveCsvFile', () => {
  it.each([
    ['android', expect.stringMatching(/exports\/passwords\.csv$/)],
    ['ios', null],
  ] as const)('on %s, reports the name and, while access lasts, the URI', async (platform, uri) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(await fileSaver.saveCsvFile('passwords.csv', 'text')).toEqual({
      kind: 'saved',
      name: 'passwords.csv',
      uri,
    });
  });

  it.each([
    ['android', 'content://com.android.externalstorage.documents/document/primary%3ADocuments'],
    ['ios', undefined],
  ] as const)('on %s, starts the picker at %s', async (platform, expectedUri) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await fileSaver.saveCsvFile('passwords.csv', 'text');

    expect(Directory.pickDirectoryAsync).toHaveBeenLastCalledWith(expectedUri);
  });

  it('writes the text in the picked directory', async () => {
    await fileSaver.saveCsvFile('passwords.csv', 'pässwörd');

    expect(readSavedFiles()).toEqual({ 'passwords.csv': 'pässwörd' });
  });

  it('numbers the file when its name exists', async () => {
    await fileSaver.saveCsvFile('passwords.csv', 'first');
    await fileSaver.saveCsvFile('passwords.csv', 'second');
    await fileSaver.saveCsvFile('passwords.csv', 'third');

    expect(readSavedFiles()).toEqual({
      'passwords.csv': 'first',
      'passwords-2.csv': 'second',
      'passwords-3.csv': 'third',
    });
  });

  it.each([
    ['File picking was cancelled by the user', 'cancelled'],
    ['Caused by: The file picker was cancelled by the user', 'cancelled'],
    ['Could not find the current view controller', 'failed'],
  ])('maps the picker error "%s" to %s', async (message, expected) => {
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(new Error(message));

    expect(await fileSaver.saveCsvFile('passwords.csv', 'text')).toEqual({ kind: expected });
  });

  describe('when the write fails', () => {
    beforeEach(() => jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error('No space left')));

    it('reports a failure', async () => {
      expect(await fileSaver.saveCsvFile('passwords.csv', 'text')).toEqual({ kind: 'failed' });
    });

    it('deletes the partial file', async () => {
      await fileSaver.saveCsvFile('passwords.csv', 'text');

      expect(readSavedFiles()).toEqual({});
    });
  });
});
