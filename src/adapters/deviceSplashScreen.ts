import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import type { SplashScreen } from '../ports';

/** Holds the splash screen until `hide`. Must be called before the first render. */
export function createDeviceSplashScreen(): SplashScreen {
  void preventAutoHideAsync();
  return { hide };
}
