import { createFakeStorage } from './fakeStorage';

const MEGABYTE_TEXT = 'a'.repeat(1024 * 1024);

function buildEntries(entryCount: number, value: string): [string, string][] {
  return Array.from({ length: entryCount }, (_value, index) => [`key${index}`, value]);
}

describe('createFakeStorage', () => {
  it('fails to read an Android row above 2 MB', async () => {
    const storage = createFakeStorage('android');
    await storage.setItem('key', MEGABYTE_TEXT.repeat(3));

    await expect(storage.getItem('key')).rejects.toThrow('CursorWindow');
  });

  it('fails to write beyond the configured Android total', async () => {
    const storage = createFakeStorage('android');

    await expect(storage.setItems(buildEntries(257, MEGABYTE_TEXT))).rejects.toThrow('SQLITE_FULL');
  });

  it.each([
    ['ios', { key0: 'value' }],
    ['android', { key0: 'value', key1: 'value' }],
  ] as const)('on %s, completes one write of a batch as %j', async (platform, expectedEntries) => {
    const storage = createFakeStorage(platform);
    storage.interruptAfterWrites(1);

    await Promise.allSettled([storage.setItems(buildEntries(2, 'value'))]);

    expect(storage.getEntries()).toEqual(expectedEntries);
  });

  it('loses an iOS value whose replacement by one of 1,024 characters is interrupted', async () => {
    const storage = createFakeStorage('ios');
    await storage.setItem('key', 'a'.repeat(1025));
    storage.interruptAfterWrites(1);

    await Promise.allSettled([storage.setItem('key', 'b'.repeat(1024))]);

    expect(storage.getEntries()).toEqual({});
  });

  it('fails reads after an interruption', async () => {
    const storage = createFakeStorage('ios');
    storage.interruptAfterWrites(0);
    await Promise.allSettled([storage.setItem('key', 'value')]);

    await expect(storage.getAllKeys()).rejects.toThrow('read failure');
  });
});
