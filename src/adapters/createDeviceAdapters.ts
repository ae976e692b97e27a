import type { Adapters } from '../ports';
import { createDeviceAppLifecycle } from './deviceAppLifecycle';
import { createDeviceAuthenticator } from './deviceAuthenticator';
import { createDeviceClipboard } from './deviceClipboard';
import { createDeviceClock } from './deviceClock';
import { createDeviceCryptoProvider } from './deviceCryptoProvider';
import { createDeviceFilePicker } from './deviceFilePicker';
import { createDeviceFileSaver } from './deviceFileSaver';
import { createDeviceHaptics } from './deviceHaptics';
import { createDeviceKeyStore } from './deviceKeyStore';
import { createDeviceNetworkMonitor } from './deviceNetworkMonitor';
import { createDeviceRecoveryFile } from './deviceRecoveryFile';
import { createDeviceScreenPrivacy } from './deviceScreenPrivacy';
import { createDeviceSplashScreen } from './deviceSplashScreen';
import { createDeviceStorage } from './deviceStorage';
import { createDeviceUrlOpener } from './deviceUrlOpener';
import { createRangeApiBreachSource, PWNED_PASSWORDS_SETTINGS } from './rangeApiBreachSource';

export function createDeviceAdapters(): Adapters {
  return {
    appLifecycle: createDeviceAppLifecycle(),
    authenticator: createDeviceAuthenticator(),
    // Expo installs its native implementation as the global fetch.
    breachSource: createRangeApiBreachSource(fetch, PWNED_PASSWORDS_SETTINGS),
    clipboard: createDeviceClipboard(),
    clock: createDeviceClock(),
    cryptoProvider: createDeviceCryptoProvider(),
    filePicker: createDeviceFilePicker(),
    fileSaver: createDeviceFileSaver(),
    haptics: createDeviceHaptics(),
    keyStore: createDeviceKeyStore(),
    networkMonitor: createDeviceNetworkMonitor(),
    recoveryFile: createDeviceRecoveryFile(),
    screenPrivacy: createDeviceScreenPrivacy(),
    splashScreen: createDeviceSplashScreen(),
    storage: createDeviceStorage(),
    urlOpener: createDeviceUrlOpener(),
  };
}
