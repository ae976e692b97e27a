import { isDeepStrictEqual } from 'node:util';
import { listUnconfirmedMatches } from '../../src/domain/credential/accountMatches';
import { isOutOfDateInBrowser } from '../../src/domain/credential/passwords';
import { LOCK_TIMEOUT_MS } from '../../src/domain/lockTimeout';
import type { Vault } from '../../src/domain/vault/vault';
import { createVaultRepository } from '../../src/services/storage/vaultRepository';
import { createFakeDevice, type FakeAdapters } from '../fakes/createFakeDevice';
import { createNodeCryptoProvider } from '../fakes/nodeCryptoProvider';
import { createSeededRandom } from '../fixtures/createSeededRandom';
import {
  getVault,
  launchApp,
  leaveApp,
  restartApp,
  returnToApp,
  waitForMicrotasks,
  waitUntilIdle,
} from '../stores/testApp';
import { BREACHED_PASSWORD, FILE_BUILDERS, type ExportFile } from './exportFiles';
import { createPasswordModel, listStoredPasswords } from './passwordModel';
import type { Action, Sequence, Step } from './sequence';
import { APP_ACTIONS, CREDENTIAL_ACTIONS, importFile, isBank, type Run } from './userActions';

/** Shorter than the life of an Undo. */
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

const compareIds = (left: { id: string }, right: { id: string }) => Number(left.id) - Number(right.id);

function normalizeVault({ credentials, events, ...settings }: Vault): unknown {
  return JSON.parse(
    JSON.stringify([[...credentials].sort(compareIds), [...events].sort(compareIds), settings]),
  );
}

async function checkStorage({ app, model }: Run): Promise<void> {
  const result = await createVaultRepository(app.adapters).loadVault();
  if (result.kind !== 'loaded')
    return model.reportViolation(`The stored data is unreadable: ${result.reason}`);
  if (!isDeepStrictEqual(normalizeVault(getVault(app)), normalizeVault(result.vault))) {
    model.reportViolation('The published state differs from the stored one');
  }
}

/** Invariant 3: a password that no browser is known to have is in Save updated passwords. */
function checkChecklist({ app, model }: Run): void {
  for (const credential of getVault(app).credentials) {
    if (model.isOnlyOnPhone(credential.password) && !isOutOfDateInBrowser(credential)) {
      model.reportViolation(`Invariant 3: ${credential.password} is not on the checklist`);
    }
  }
}

/** Invariant 3: an export that has only an old password of a credential puts it on the checklist. */
function checkOutdatedExport({ app, model }: Run, { browser }: ExportFile): void {
  const { credentials } = getVault(app);
  for (const credential of credentials.filter((other) => !isOutOfDateInBrowser(other))) {
    for (const { source, url, username } of credential.savedLogins) {
      const exportedPasswords = (browser?.source === source ? browser.rows : [])
        .filter((row) => url !== '' && row.url === url && row.username === username)
        .map(({ password }) => password);
      const isOld = (password: string) =>
        credentials.every(
          (other) => listStoredPasswords(other).includes(password) === (other === credential),
        );
      if (!exportedPasswords.includes(credential.password) && exportedPasswords.some(isOld)) {
        model.reportViolation(`Invariant 3: ${url} is out of date and not on the checklist`);
      }
    }
  }
}

/** Invariant 4, for a user who answers "Is this one account?" truthfully. No password shows before the answer. */
function checkOfferedPasswords({ app, model, isBankOneAccount }: Run): void {
  const { credentials } = getVault(app);
  const offeredPasswords = credentials
    .filter(
      (credential) => isBank(credential) && listUnconfirmedMatches(credentials, credential).length === 0,
    )
    .flatMap(({ pendingPassword }) => pendingPassword?.value ?? []);
  if (isBankOneAccount && new Set(offeredPasswords).size > 1) {
    model.reportViolation(`Invariant 4: the bank has ${offeredPasswords.join(' and ')} on offer`);
  }
}

/** Shows the model every state that the app publishes, including those in the middle of a step. */
function observeApp({ app, model }: Run): void {
  model.observeCredentials(getVault(app).credentials);
  app.vaultStore.subscribe(({ vault }) => model.observeCredentials(vault.credentials));
}

async function runAction(run: Run, action: Action): Promise<unknown> {
  await waitForMicrotasks(action.microtaskDelay);
  if (!('credentialIndex' in action)) return APP_ACTIONS[action.name](run, action.variant);
  const items = [...run.app.vaultStore.getState().queue].sort((left, right) =>
    compareIds(left.credential, right.credential),
  );
  const item = items[action.credentialIndex % items.length];
  return item && CREDENTIAL_ACTIONS[action.name](run, item, action.variant);
}

async function runActions(run: Run, { actions, writeLimit }: Step): Promise<void> {
  const { clock, storage } = run.app.adapters;
  run.importedFiles = [];
  clock.advanceTime(STEP_INTERVAL_MS);
  if (writeLimit !== null) storage.interruptAfterWrites(writeLimit);
  await Promise.all(actions.map((action) => runAction(run, action)));
  await waitUntilIdle();
  storage.restore();
  run.model.revokePermissions();

  await checkStorage(run);
  checkChecklist(run);
  checkOfferedPasswords(run);
  if (actions.length === 1) run.importedFiles.forEach((file) => checkOutdatedExport(run, file));
}

/** Invariant 5. */
async function restartAfterLoss(run: Run, lostRow: Step['lostRow']): Promise<void> {
  const { storage } = run.app.adapters;
  const hadCredentials = getVault(run.app).credentials.length > 0;
  const keys = Object.keys(storage.getEntries()).sort();
  await storage.removeItems(lostRow === 'all' ? keys : [keys[lostRow % keys.length]]);
  run.app = await restartApp(run.app);
  run.isBankOneAccount = false;
  run.model.observeRecovery(getVault(run.app).credentials);
  if (hadCredentials && lostRow === 'all' && getVault(run.app).dataLoss === null) {
    run.model.reportViolation('Invariant 5: the app opened without a word');
  }
}

/** Imports the original file, then runs `sequence`. Returns the violations of the first step that has any. */
export async function runSequence(sequence: Sequence): Promise<string[]> {
  const app = await launchApp(createSeededDevice(sequence));
  const run: Run = {
    app,
    model: createPasswordModel(),
    isBankOneAccount: true,
    isImporting: false,
    importedFiles: [],
  };
  observeApp(run);
  await importFile(run, await FILE_BUILDERS.original());
  app.noticeStore.getState().clearNotices();

  for (const step of sequence.steps) {
    await runActions(run, step);
    if (step.endsWithLock) await leaveApp(run.app, LOCK_TIMEOUT_MS).then(() => returnToApp(run.app));
    if (step.lostRow !== null) await restartAfterLoss(run, step.lostRow);
    else if (step.endsWithRestart) run.app = await restartApp(run.app);
    if (step.lostRow !== null || step.endsWithRestart) observeApp(run);
    if (run.model.getViolations().length > 0) break;
  }
  return run.model.getViolations();
}
