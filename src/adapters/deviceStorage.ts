import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../ports';

export function createDeviceStorage(): KeyValueStorage {
  return {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    async setItems(entries) {
      // `multiSet` throws for an empty list.
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
    },
    removeItems: (keys) => AsyncStorage.multiRemove(keys),
  };
}
