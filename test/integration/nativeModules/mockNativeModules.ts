// Imported for its side effect, before any adapter. The preset's own mocks cover the other modules.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-clipboard', () => jest.requireActual('./clipboard').nativeClipboard.module);
jest.mock('expo-crypto', () => jest.requireActual('./crypto').cryptoModule);
jest.mock('expo-document-picker', () => jest.requireActual('./documentPicker').nativeDocumentPicker.module);
jest.mock(
  'expo-local-authentication',
  () => jest.requireActual('./localAuthentication').nativeAuthentication.module,
);
jest.mock('expo-secure-store', () => jest.requireActual('./secureStore').nativeSecureStore.module);
