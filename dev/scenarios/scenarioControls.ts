import type { Adapters, CryptoProvider } from '../../src/ports';
import type { FakeAdapters } from '../../test/fakes/createFakeDevice';
import { createWebCryptoProvider } from '../standIns/webCryptoProvider';
import { runScenario } from './runScenario';
import { SCENARIOS } from './scenarios';

/** Lets an end-to-end test run many scenarios in one page, because a page load takes seconds. */
export interface ScenarioControls {
  /** Replaces the app with a new one in the state `name`, on a new device whose clock is paused. */
  openScenario(name: string): Promise<void>;
  /** Resolves once saving and rendering have finished. Does not wait for timers. */
  waitUntilIdle(): Promise<void>;
  /** Returns what the app has done to the device of the open scenario. */
  readDeviceEffects(): Record<string, unknown>;
}

declare global {
  var scenarioControls: ScenarioControls;
}

/** Resolves after the tasks that are already queued, which include React's rendering. */
const waitForQueuedTasks = (): Promise<void> =>
  scheduler.postTask(() => undefined, { priority: 'background' });

/** Resolves in the next frame, whose events report layout and scrolling. A test can pause `requestAnimationFrame`. */
function waitForFrame(): Promise<void> {
  return new Promise((resolve) => {
    new ResizeObserver((_entries, observer) => {
      observer.disconnect();
      resolve();
    }).observe(document.body);
  });
}

/** Web Crypto is the only stand-in whose promises settle in a later task. */
function createTrackedCryptoProvider(pendingOperations: Set<Promise<unknown>>): CryptoProvider {
  const provider = createWebCryptoProvider();
  function trackOperation<Result>(operation: Promise<Result>): Promise<Result> {
    pendingOperations.add(operation);
    return operation.finally(() => pendingOperations.delete(operation));
  }
  return {
    ...provider,
    computeSha1: (...parameters) => trackOperation(provider.computeSha1(...parameters)),
    encrypt: (...parameters) => trackOperation(provider.encrypt(...parameters)),
    decrypt: (...parameters) => trackOperation(provider.decrypt(...parameters)),
  };
}

function readDeviceEffects(device: FakeAdapters): Record<string, unknown> {
  return {
    clipboardText: device.clipboard.getText(),
    openedUrls: device.urlOpener.getOpenedUrls(),
    promptMessages: device.authenticator.getPromptMessages(),
    storageWriteCount: device.storage.getWriteCount(),
    pickCount: device.filePicker.getPickCount(),
    savedFileCount: device.fileSaver.getSavedFiles().length,
    requestCount: device.breachSource.getRequestedPrefixes().length,
    hapticEffects: device.haptics.getPlayedEffects(),
  };
}

export function createScenarioControls(mountApp: (adapters: Adapters) => void): ScenarioControls {
  const pendingOperations = new Set<Promise<unknown>>();
  const cryptoProvider = createTrackedCryptoProvider(pendingOperations);
  let device: FakeAdapters | undefined;

  return {
    async openScenario(name) {
      const scenario = SCENARIOS[name];
      if (!scenario) throw new Error(`SCENARIOS has no key "${name}"`);
      device = await runScenario(scenario, mountApp, { isClockPaused: true, cryptoProvider });
    },
    async waitUntilIdle() {
      await waitForFrame();
      do {
        await Promise.allSettled(pendingOperations);
        await waitForQueuedTasks();
      } while (pendingOperations.size > 0);
    },
    readDeviceEffects() {
      if (!device) throw new Error('readDeviceEffects was called before openScenario');
      return readDeviceEffects(device);
    },
  };
}
