import type { Adapters } from '../../src/ports';
import { createVaultRepository } from '../../src/services/storage/vaultRepository';
import { createFakeDevice, type FakeAdapters } from '../../test/fakes/createFakeDevice';
import { createSampleBreachSource } from '../standIns/sampleBreaches';
import { createWebCryptoProvider } from '../standIns/webCryptoProvider';
import { createDomDriver } from './domDriver';
import { loadSampleVault } from './sampleVault';
import type { Scenario } from './scenario';
import { SCENARIO_CONTEXT } from './vaultVariants';

const CLOCK_TICK_MS = 100;

async function prepareDevice({
  platform = 'ios',
  sampleFileName = 'safari-passwords.csv',
  buildVault,
  configureDevice,
}: Scenario): Promise<FakeAdapters> {
  const device = {
    ...createFakeDevice(platform, createWebCryptoProvider()),
    breachSource: createSampleBreachSource(),
  };
  if (buildVault) {
    const repository = createVaultRepository(device);
    await repository.loadVault();
    await repository.saveVault(buildVault(await loadSampleVault(sampleFileName, SCENARIO_CONTEXT)));
  }
  configureDevice?.(device);
  return device;
}

/**
 * Starts the app on in-memory fakes, so that the preview's own data is untouched, and drives it to the
 * scenario's state. Reports the outcome in the root element's `data-scenario` attribute.
 */
export async function runScenario(
  scenario: Scenario,
  mountApp: (adapters: Adapters) => void,
  { isClockPaused }: { isClockPaused: boolean },
): Promise<void> {
  const { dataset } = document.documentElement;
  try {
    const device = await prepareDevice(scenario);
    const driver = createDomDriver(device);
    mountApp(device);
    await scenario.runSteps?.(driver, device);
    await driver.waitForText(scenario.expectedText);
    if (!isClockPaused) setInterval(() => device.clock.advanceTime(CLOCK_TICK_MS), CLOCK_TICK_MS);
    dataset.scenario = 'ready';
  } catch (error) {
    dataset.scenario = `failed: ${String(error).split('\n')[0]}`;
    throw error;
  }
}
