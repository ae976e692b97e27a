import type { Vault } from '../../src/domain/vault/vault';
import type { FakeAdapters } from '../../test/fakes/createFakeDevice';
import type { FakePlatform } from '../../test/fakes/fakePlatform';

/** A role and an accessible name. A string name matches the start of the accessible name. */
export type ControlQuery = [role: string, name: string | RegExp];

/** Operates the page as a user does, so that the app needs no hook for scenarios. */
export interface Driver {
  pressButton(name: string): Promise<void>;
  pressControl(...query: ControlQuery): Promise<void>;
  typeText(label: string, text: string): Promise<void>;
  swipeRow(name: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  scrollToText(text: string | RegExp): Promise<void>;
  /** Makes `file` the picker's next result. Without `content`, it is the sample export of that name. */
  selectFile(file: { name: string; content?: string; byteCount?: number }): Promise<void>;
}

/** Scenarios import no UI module, so that Node can list them too. */
export interface Scenario {
  platform?: FakePlatform;
  /** The sample export that `buildVault` receives; by default the small Safari one. */
  sampleFileName?: string;
  /** Derives the stored data from the audited sample export. Without it, the app starts empty. */
  buildVault?: (sampleVault: Vault) => Vault;
  /** Runs after the data is stored and before the app starts. */
  configureDevice?: (device: FakeAdapters) => void;
  runSteps?: (driver: Driver, device: FakeAdapters) => Promise<void>;
  /** Text that is on screen once the state is reached. */
  expectedText: string | RegExp;
}
