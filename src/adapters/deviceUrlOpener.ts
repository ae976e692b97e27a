import { Linking } from 'react-native';
import type { UrlOpener } from '../ports';

export function createDeviceUrlOpener(): UrlOpener {
  return {
    async openUrl(url) {
      try {
        await Linking.openURL(url);
        return true;
      } catch {
        return false;
      }
    },
  };
}
