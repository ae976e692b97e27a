import { Platform } from 'react-native';
import { nativeAppState } from './appState';

let clip = { text: '', expiresAt: Infinity };

const getText = (): string => (Date.now() < clip.expiresAt ? clip.text : '');

/** Follows `ClipboardModule.kt` and `.swift`. */
export const nativeClipboard = {
  module: {
    async setStringAsync(text: string, options: { ios?: { expiresAt?: Date } }) {
      const expiryDate = Platform.OS === 'ios' ? options.ios?.expiresAt : undefined;
      clip = { text, expiresAt: expiryDate?.getTime() ?? Infinity };
      return true;
    },
    /** Android has no clip for a window without focus. On iOS, this user denies the paste prompt. */
    getStringAsync: async () =>
      Platform.OS === 'android' && nativeAppState.hasWindowFocus() ? getText() : '',
  },

  /** Returns what a paste in another app would insert. */
  getText,

  copyFromOtherApp(text: string) {
    clip = { text, expiresAt: Infinity };
  },
};
