import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';
import type { Clipboard } from '../ports';

export function createDeviceClipboard(): Clipboard {
  return {
    hasSystemExpiry: Platform.OS === 'ios',
    writeText: (text, expiresAt) => writeSensitiveText(text, new Date(expiresAt)),
    readText: () => getStringAsync().catch(() => ''),
    // expo-clipboard cannot remove a clip, so an empty one replaces it.
    clear: () => writeSensitiveText(''),
  };
}

async function writeSensitiveText(text: string, expiresAt?: Date): Promise<void> {
  const isWritten = await setStringAsync(text, {
    android: { isSensitive: true },
    ios: { localOnly: true, expiresAt },
  });
  if (!isWritten) throw new Error('setStringAsync returned false');
}
