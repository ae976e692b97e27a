import { isDeepStrictEqual } from 'node:util';
import { buildQueue, type QueueItem } from '../../src/domain/queue/buildQueue';
import type { Vault } from '../../src/domain/vault/vault';
import { createVaultRepository } from '../../src/services/storage/vaultRepository';
import { createFakeDevice, type FakeAdapters } from '../fakes/createFakeDevice';
import { createNodeCryptoProvider } from '../fakes/nodeCryptoProvider';
import { createSeededRandom } from '../fixtures/createSeededRandom';
import {
  getVault,
  launchApp,
  restartApp,
  waitForMicrotasks,
  waitUntilIdle,
  type TestApp,
} from '../stores/testApp';
import { BREACHED_PASSWORD, FILE_BUILDERS, importFile } from './importActions';
import { createPasswordModel, type PasswordModel } from './passwordModel';
import type { Action, Sequence, Step } from './sequence';
import { APP_ACTIONS, ENTRY_ACTIONS } from './userActions';

/** Longer than the double-tap interval and shorter than the life of an Undo. */
const STEP_INTERVAL_MS = 1_000;

function createSeededDevice({ platform, randomSeed }: Sequence): FakeAdapters {
  let idCount = 0;
  const adapters = createFakeDevice(platform, {
    ...createNodeCryptoProvider(),
    getRandomUint32: createSeededRandom(randomSeed),
    createId: () => String((idCount += 1)).padStart(6, '0'),
  });
  adapters.breachSource.setBreachCount(BREACHED_PASSWORD, 52);
  return adapters;
}

function sortById<Item extends { id: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => Number(left.id) - Number(right.id));
}

function normalizeState({ credentials, events, ...settings }: Vault, queue: readonly QueueItem[]): unknown {
  const ranking = queue.map(({ credential, findings }) => [credential.id, findings]);
  return JSON.parse(JSON.stringify([sortById(credentials), sortById(events), settings, ranking]));
}

async function compareWithStorage(app: TestApp, model: PasswordModel): Promise<void> {
  const result = await createVaultRepository(app.adapters).loadVault();
  if (result.kind !== 'loaded')
    return model.reportViolation(`The stored data is unreadable: ${result.reason}`);
  const { vault, queue } = app.vaultStore.getState();
  const storedState = normalizeState(result.vault, buildQueue(result.vault.credentials));
  if (!isDeepStrictEqual(normalizeState(vault, queue), storedState)) {
    model.reportViolation('The published state differs from the stored one');
  }
}

/** Shows `model` every state that `app` publishes, including those in the middle of a step. */
function observeApp(app: TestApp, model: PasswordModel): TestApp {
  model.observeCredentials(getVault(app).credentials);
  app.vaultStore.subscribe(({ vault }) => model.observeCredentials(vault.credentials));
  return app;
}

async function runAction(app: TestApp, model: PasswordModel, action: Action): Promise<unknown> {
  await waitForMicrotasks(action.microtaskDelay);
  const context = { app, model, variant: action.variant };
  if (!('entryIndex' in action)) return APP_ACTIONS[action.name](context);
  const credentials = sortById(getVault(app).credentials);
  const credential = credentials[action.entryIndex % credentials.length];
  return credential && ENTRY_ACTIONS[action.name](context, credential);
}

async function runStep(app: TestApp, model: PasswordModel, { actions, writeLimit }: Step): Promise<void> {
  const { clock, storage } = app.adapters;
  clock.advanceTime(STEP_INTERVAL_MS);
  if (writeLimit !== null) storage.interruptAfterWrites(writeLimit);
  await Promise.all(actions.map((action) => runAction(app, model, action)));
  await waitUntilIdle();
  storage.restore();
  model.revokeRemovals();
  model.observeCredentials(getVault(app).credentials);
  await compareWithStorage(app, model);
}

/** Imports the original file, then runs `sequence`. Returns the violations of the first step that has any. */
export async function runSequence(sequence: Sequence): Promise<string[]> {
  const model = createPasswordModel();
  let app = observeApp(await launchApp(createSeededDevice(sequence)), model);
  await importFile(app, model, await FILE_BUILDERS.original(), 'merge');

  for (const step of sequence.steps) {
    await runStep(app, model, step);
    if (step.endsWithRestart) app = observeApp(await restartApp(app), model);
    if (model.getViolations().length > 0) break;
  }
  return model.getViolations();
}
