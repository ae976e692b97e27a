import type { SplashScreen } from '../../src/ports';

export interface FakeSplashScreen extends SplashScreen {
  isVisible(): boolean;
  /** Shows the splash screen again, as a new process does. */
  reset(): void;
}

export function createFakeSplashScreen(): FakeSplashScreen {
  let isVisible = true;

  return {
    hide() {
      isVisible = false;
    },
    isVisible: () => isVisible,
    reset() {
      isVisible = true;
    },
  };
}
