import { AppState, Platform } from 'react-native';
import type { AppLifecycle } from '../ports';

export function createDeviceAppLifecycle(): AppLifecycle {
  const hasFocusEvent = Platform.OS === 'android';

  return {
    subscribe(listener) {
      let isInBackground = AppState.currentState === 'background';
      // The user can leave before the JavaScript has started.
      if (isInBackground) listener('background');

      // iOS reports `inactive` under Face ID and Control Center, while the app is still on screen.
      const changeSubscription = AppState.addEventListener('change', (state) => {
        if (state === 'background' && !isInBackground) {
          isInBackground = true;
          listener('background');
        }
        if (state === 'active' && isInBackground) {
          isInBackground = false;
          listener('foreground');
        }
        if (state === 'active' && !hasFocusEvent) listener('focus');
      });
      const focusSubscription = hasFocusEvent
        ? AppState.addEventListener('focus', () => listener('focus'))
        : null;

      return () => {
        changeSubscription.remove();
        focusSubscription?.remove();
      };
    },
  };
}
