import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createDeviceFilePicker } from './deviceFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const CONTAINER_URI = `${Paths.document.uri}container`;
const COPY_URI = `${CONTAINER_URI}/tmp/com.example.app-Inbox/Passwords.csv`;

const filePicker = createDeviceFilePicker();

/** Creates a 4-byte file in the preset's in-memory file system. */
function createFile(uri: string): File {
  const file = new File(uri);
  file.create({ intermediates: true });
  file.writeSync('name');
  return file;
}

function selectFile(uri: string, size?: number): void {
  const asset = { uri, size, name: 'Passwords.csv', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

function setEnvironment(platform: 'ios' | 'android', cachePath = 'Library/Caches'): void {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Paths, 'cache', 'get').mockReturnValue(new Directory(CONTAINER_URI, cachePath));
}

beforeEach(() => new Directory(CONTAINER_URI).create());

afterEach(() => {
  new Directory(CONTAINER_URI).delete();
  jest.restoreAllMocks();
});

describe('pickFile', () => {
  it('asks for one text or ZIP file, without a cache copy', async () => {
    await filePicker.pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: expect.arrayContaining(['text/*', 'application/zip']),
      copyToCacheDirectory: false,
      multiple: false,
    });
  });

  it.each([
    ['the reported size', 9, 9],
    ['the size on disk when none is reported', undefined, 4],
  ])('returns the name and %s', async (_description, reportedSize, byteCount) => {
    selectFile(createFile(COPY_URI).uri, reportedSize);

    expect(await filePicker.pickFile()).toMatchObject({
      kind: 'picked',
      file: { name: 'Passwords.csv', byteCount },
    });
  });

  it('accepts application/octet-stream on Android', async () => {
    setEnvironment('android');

    await filePicker.pickFile();

    expect(jest.mocked(getDocumentAsync).mock.lastCall[0].type).toContain('application/octet-stream');
  });

  it.each([
    ['android', COPY_URI],
    ['ios', null],
  ] as const)("on %s, returns a URI only for the user's own file", async (platform, uri) => {
    setEnvironment(platform);
    selectFile(createFile(COPY_URI).uri);

    expect(await filePicker.pickFile()).toMatchObject({ file: { uri } });
  });

  it('reads the bytes of the file', async () => {
    selectFile(createFile(COPY_URI).uri);

    const { file } = await filePicker.pickFile();

    expect(Buffer.from(await file.readBytes()).toString()).toBe('name');
  });

  it('reports a cancellation', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker.pickFile()).toEqual({ kind: 'cancelled' });
  });

  it('maps a rejection to a failure', async () => {
    jest.mocked(getDocumentAsync).mockRejectedValue(new Error('Picking in progress'));

    expect(await filePicker.pickFile()).toEqual({ kind: 'failed' });
  });
});

describe('canAccessFile', () => {
  it('is true for an existing file', async () => {
    expect(await filePicker.canAccessFile(createFile(COPY_URI).uri)).toBe(true);
  });

  it('is false for a missing file', async () => {
    expect(await filePicker.canAccessFile(COPY_URI)).toBe(false);
  });
});

describe('deleteFile', () => {
  it('deletes the file', async () => {
    const file = createFile(COPY_URI);

    await filePicker.deleteFile(file.uri);

    expect(file.exists).toBe(false);
  });

  it('resolves to false when the provider refuses', async () => {
    const file = createFile(COPY_URI);
    jest.spyOn(File.prototype, 'delete').mockImplementation(() => {
      throw new Error('Unable to delete file or directory');
    });

    expect(await filePicker.deleteFile(file.uri)).toBe(false);
  });
});

describe('deleteTemporaryFiles', () => {
  it.each([
    ['a store build', 'Library/Caches'],
    ['Expo Go', 'Library/Caches/ExponentExperienceData/project'],
  ])('deletes the copy that iOS made in %s', async (_description, cachePath) => {
    setEnvironment('ios', cachePath);
    const copy = createFile(COPY_URI);

    await filePicker.deleteTemporaryFiles();

    expect(copy.exists).toBe(false);
  });

  it.each([
    ['ios', 'Documents/Passwords.csv'],
    ['ios', 'tmp/other/Passwords.csv'],
    ['android', 'Download/Passwords.csv'],
  ] as const)('on %s, retains the picked file %s', async (platform, path) => {
    setEnvironment(platform);
    const file = createFile(`${CONTAINER_URI}/${path}`);
    selectFile(file.uri);
    await filePicker.pickFile();

    await filePicker.deleteTemporaryFiles();

    expect(file.exists).toBe(true);
  });

  it('rejects when the iOS container cannot be located', async () => {
    setEnvironment('ios', 'cache');

    await expect(filePicker.deleteTemporaryFiles()).rejects.toThrow('outside Library/Caches');
  });
});
