import type { ScreenPrivacy } from '../../src/ports';

export interface FakeScreenPrivacy extends ScreenPrivacy {
  isProtected(): boolean;
  /** Removes the protection, which does not outlive a process. */
  reset(): void;
}

export function createFakeScreenPrivacy(): FakeScreenPrivacy {
  let isProtected = false;

  return {
    async enableProtection() {
      isProtected = true;
    },
    isProtected: () => isProtected,
    reset() {
      isProtected = false;
    },
  };
}
