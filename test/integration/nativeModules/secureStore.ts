const items = new Map<string, string>();

/** Follows expo-secure-store, which resolves to null for a missing item. */
export const nativeSecureStore = {
  module: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    getItemAsync: async (name: string) => items.get(name) ?? null,
    setItemAsync: async (name: string, value: string) => void items.set(name, value),
    deleteItemAsync: async (name: string) => void items.delete(name),
  },

  clearItems: () => items.clear(),
};
