import type { Vault } from '../../src/domain/vault/vault';
import type { Adapters, CryptoProvider } from '../../src/ports';
import { createVaultRepository } from '../../src/services/storage/vaultRepository';
import { createFakeDevice, type FakeAdapters } from '../../test/fakes/createFakeDevice';
import { createSampleBreachSource } from '../standIns/sampleBreaches';
import { createWebCryptoProvider } from '../standIns/webCryptoProvider';
import { createDomDriver } from './domDriver';
import { loadSampleVault } from './sampleVault';
import type { Scenario } from './scenario';
import { SCENARIO_CONTEXT } from './vaultVariants';

const CLOCK_TICK_MS = 100;

/** Auditing the large sample takes seconds, and one page can run many scenarios. */
const sampleVaultsByFileName = new Map<string, Vault>();

async function getSampleVault(fileName: string): Promise<Vault> {
  const vault = sampleVaultsByFileName.get(fileName) ?? (await loadSampleVault(fileName, SCENARIO_CONTEXT));
  sampleVaultsByFileName.set(fileName, vault);
  return vault;
}

async function prepareDevice(
  { platform = 'ios', sampleFileName = 'safari-passwords.csv', buildVault, configureDevice }: Scenario,
  cryptoProvider: CryptoProvider,
): Promise<FakeAdapters> {
  const device = {
    ...createFakeDevice(platform, cryptoProvider),
    breachSource: createSampleBreachSource(),
  };
  if (buildVault) {
    const repository = createVaultRepository(device);
    await repository.loadVault();
    await repository.saveVault(buildVault(await getSampleVault(sampleFileName)));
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
  {
    isClockPaused,
    cryptoProvider = createWebCryptoProvider(),
  }: { isClockPaused: boolean; cryptoProvider?: CryptoProvider },
): Promise<FakeAdapters> {
  const { dataset } = document.documentElement;
  try {
    const device = await prepareDevice(scenario, cryptoProvider);
    const driver = createDomDriver(device);
    mountApp(device);
    // React removes the previous app in a microtask; until then the driver would find its controls.
    await Promise.resolve();
    await scenario.runSteps?.(driver, device);
    await driver.waitForText(scenario.expectedText);
    if (!isClockPaused) setInterval(() => device.clock.advanceTime(CLOCK_TICK_MS), CLOCK_TICK_MS);
    dataset.scenario = 'ready';
    return device;
  } catch (error) {
    dataset.scenario = `failed: ${String(error).split('\n')[0]}`;
    throw error;
  }
}
