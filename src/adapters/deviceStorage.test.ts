import AsyncStorage from '@react-native-async-storage/async-storage';
import { createDeviceStorage } from './deviceStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = createDeviceStorage();

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

describe('createDeviceStorage', () => {
  it('reads a written item', async () => {
    await storage.setItem('pointer', '1');

    expect(await storage.getItem('pointer')).toBe('1');
  });

  it('removes only the named items', async () => {
    await storage.setItems([
      ['first', 'a'],
      ['second', 'b'],
    ]);

    await storage.removeItems(['first']);

    expect(await storage.getAllKeys()).toEqual(['second']);
  });

  it('does not pass an empty list to multiSet', async () => {
    await storage.setItems([]);

    expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
  });

  it('rejects when a batch fails', async () => {
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await expect(storage.setItems([['first', 'a']])).rejects.toThrow('SQLITE_FULL');
  });
});
