import { createDeviceClock } from '../../src/adapters/deviceClock';
import type { Adapters, AppLifecycle, BreachSource, Clipboard } from '../../src/ports';
import { createFakeAuthenticator } from '../../test/fakes/fakeAuthenticator';
import { createFakeHaptics } from '../../test/fakes/fakeHaptics';
import { createFakeScreenPrivacy } from '../../test/fakes/fakeScreenPrivacy';
import { createFakeSplashScreen } from '../../test/fakes/fakeSplashScreen';
import { showOpenedUrl } from '../previewPanel';
import { createBrowserFilePicker, createBrowserFileSaver } from './browserFiles';
import { createBrowserKeyStore, createBrowserRecoveryFile, createBrowserStorage } from './browserStorage';
import { createSampleBreachSource } from './sampleBreaches';
import { createWebCryptoProvider } from './webCryptoProvider';

const BREACH_LATENCY_MS = 100;

function createDelayedBreachSource(): BreachSource {
  const breachSource = createSampleBreachSource();
  return {
    async fetchRange(prefix, signal) {
      await new Promise((resolve) => setTimeout(resolve, BREACH_LATENCY_MS));
      return breachSource.fetchRange(prefix, signal);
    },
  };
}

/** Behaves as Android's does, on the browser's own clipboard. */
function createBrowserClipboard(): Clipboard {
  /** The result of a read that the browser denies. Empty, as unreadable, once another app could have copied. */
  let knownText = '';
  document.addEventListener('copy', () => (knownText = String(document.getSelection())));
  window.addEventListener('blur', () => (knownText = ''));

  async function writeText(text: string): Promise<void> {
    knownText = text;
    await Promise.allSettled([navigator.clipboard.writeText(text)]);
  }
  return {
    hasSystemExpiry: false,
    writeText,
    readText: () => navigator.clipboard.readText().catch(() => knownText),
    clear: () => writeText(''),
  };
}

function createBrowserLifecycle(): AppLifecycle {
  return {
    subscribe(listener) {
      const controller = new AbortController();
      document.addEventListener(
        'visibilitychange',
        () => listener(document.hidden ? 'background' : 'foreground'),
        controller,
      );
      window.addEventListener('focus', () => listener('focus'), controller);
      return () => controller.abort();
    },
  };
}

export function createPreviewAdapters(): Adapters {
  return {
    appLifecycle: createBrowserLifecycle(),
    authenticator: createFakeAuthenticator(),
    breachSource: createDelayedBreachSource(),
    clipboard: createBrowserClipboard(),
    clock: createDeviceClock(),
    cryptoProvider: createWebCryptoProvider(),
    filePicker: createBrowserFilePicker(),
    fileSaver: createBrowserFileSaver(),
    haptics: createFakeHaptics(),
    keyStore: createBrowserKeyStore(),
    networkMonitor: { isOnline: async () => navigator.onLine },
    recoveryFile: createBrowserRecoveryFile(),
    screenPrivacy: createFakeScreenPrivacy(),
    splashScreen: createFakeSplashScreen(),
    storage: createBrowserStorage(),
    urlOpener: {
      async openUrl(url) {
        showOpenedUrl(url);
        return true;
      },
    },
  };
}
