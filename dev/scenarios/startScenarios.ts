import { completeRefresh } from '../../src/domain/refresh/transitions';
import type { Vault } from '../../src/domain/vault/vault';
import { ERASE_MARKER } from '../../src/services/storage/recoveryData';
import type { FakeAdapters } from '../../test/fakes/createFakeDevice';
import { waitForever } from './commonSteps';
import type { Scenario } from './scenario';
import { getSampleVault } from './vaultVariants';

const REFRESHED_COUNT = 3;

function refreshFirstCredentials(vault: Vault): Vault {
  const credentials = vault.credentials.map((credential, index) =>
    index < REFRESHED_COUNT
      ? completeRefresh(credential, `tK7$wq2Rm#x${index}H9vLe`, credential.updatedAt)
      : credential,
  );
  return { ...vault, credentials };
}

function getLastRowKey({ storage }: FakeAdapters): string {
  return Object.keys(storage.getEntries()).pop() ?? '';
}

const UNREADABLE_DATA: Scenario = {
  buildVault: getSampleVault,
  configureDevice: ({ keyStore }) => void keyStore.deleteKey(),
  expectedText: 'Your saved data won’t open',
};

function buildWelcomeScenario(source: string, device: string, expectedText: string): Scenario {
  return {
    async runSteps(driver) {
      await driver.pressControl('radio', source);
      await driver.pressControl('radio', device);
    },
    expectedText,
  };
}

export const START_SCENARIOS: Record<string, Scenario> = {
  'start-loading': {
    configureDevice: ({ storage }) => void (storage.getAllKeys = storage.getItem = waitForever),
    expectedText: 'Password Refresh Coach',
  },
  'start-locked': {
    buildVault: getSampleVault,
    configureDevice: ({ authenticator }) => authenticator.setResult('cancelled'),
    runSteps: async (driver, { authenticator }) => {
      await driver.waitForText('Locked');
      authenticator.setResult('succeeded');
    },
    expectedText: 'Locked',
  },
  'start-authentication-failed': {
    buildVault: getSampleVault,
    configureDevice: ({ authenticator }) => authenticator.setResult('failed'),
    expectedText: 'Still locked',
  },
  'start-lock-removed': {
    buildVault: getSampleVault,
    configureDevice: ({ authenticator }) => authenticator.setHasScreenLock(false),
    expectedText: /App lock is off/,
  },
  'start-unreadable-data': UNREADABLE_DATA,
  'start-erase-confirmation': {
    ...UNREADABLE_DATA,
    runSteps: (driver) => driver.pressButton('Erase'),
    expectedText: 'Erase the saved data?',
  },
  'start-damaged-data': {
    ...UNREADABLE_DATA,
    configureDevice: (device) => void device.storage.setItem(getLastRowKey(device), 'AAAA'),
  },
  'start-database-lost': {
    buildVault: refreshFirstCredentials,
    configureDevice: ({ storage }) => storage.loseDatabase(),
    expectedText: 'Import your logins again',
  },
  'start-row-lost': {
    buildVault: getSampleVault,
    configureDevice: (device) => void device.storage.removeItems([getLastRowKey(device)]),
    expectedText: 'Some saved data is missing',
  },
  'start-row-and-recovery-file-lost': {
    buildVault: refreshFirstCredentials,
    configureDevice(device) {
      void device.storage.removeItems([getLastRowKey(device)]);
      void device.recoveryFile.deleteFile();
    },
    expectedText: 'A new password may be missing',
  },
  'start-deletion-unfinished': {
    buildVault: getSampleVault,
    configureDevice({ recoveryFile, storage }) {
      void recoveryFile.writeText(ERASE_MARKER);
      storage.failWrites();
    },
    expectedText: 'Deleting didn’t finish',
  },
  'start-unexpected-error': {
    configureDevice: ({ authenticator }) =>
      void (authenticator.hasScreenLock = () => Promise.reject(new Error('Injected start-up failure'))),
    expectedText: 'Something went wrong',
  },
  'welcome-safari-phone': { expectedText: 'Save to Downloads' },
  'welcome-safari-computer': buildWelcomeScenario('Safari', 'On a computer', 'AirDrop'),
  'welcome-chrome-phone': buildWelcomeScenario('Chrome', 'On your phone', 'Export passwords'),
  'welcome-chrome-computer': buildWelcomeScenario('Chrome', 'On a computer', 'Settings › Download file'),
  'welcome-other': { runSteps: (driver) => driver.pressControl('radio', 'Other'), expectedText: 'Firefox' },
};
