import { findAccountMatches, listUnconfirmedMatches } from '../../src/domain/credential/accountMatches';
import type { Credential } from '../../src/domain/credential/credential';
import { getSavedLoginKey, setSavedInBrowser } from '../../src/domain/credential/savedLogins';
import { getNextPolicy } from '../../src/domain/generator/passwordPolicy';
import type { ImportChoices } from '../../src/domain/import/importExport';
import type { QueueItem } from '../../src/domain/queue/buildQueue';
import { changeCredentials, findCredential } from '../../src/domain/vault/vault';
import { getVisibleNotice } from '../../src/stores/noticeStore';
import type { ChangeResult } from '../../src/stores/vaultStore';
import { chooseCsv, getVault, type TestApp } from '../stores/testApp';
import { BANK_DOMAIN, FILE_BUILDERS, type ExportFile } from './exportFiles';
import { ANY_CREDENTIAL, listStoredPasswords, type PasswordModel } from './passwordModel';

/** The state of one sequence. */
export interface Run {
  app: TestApp;
  model: PasswordModel;
  /** False once the user or a file has said that the addresses of the bank are not one account. */
  isBankOneAccount: boolean;
  /** There is one Import screen, so imports do not overlap. */
  isImporting: boolean;
  /** The files that were imported in the current step. */
  importedFiles: ExportFile[];
}

/** `variant` is a non-negative integer that selects among the inputs of the action. */
type AppAction = (run: Run, variant: number) => Promise<unknown>;

/** `item` is as it was on screen at the tap; a save in flight may already have changed it. */
type CredentialAction = (run: Run, item: QueueItem, variant: number) => Promise<unknown>;

function selectElement<Item>(elements: readonly Item[], variant: number): Item {
  return elements[variant % elements.length];
}

export const isBank = ({ savedLogins }: Credential) =>
  savedLogins.some(({ url }) => url.includes(BANK_DOMAIN));

async function offerUndo({ app }: Run, change: Promise<ChangeResult>): Promise<boolean> {
  const result = await change;
  if (result.kind === 'saved') {
    app.noticeStore.getState().showNotice({ kind: 'undoable', message: '', undo: result.undo });
  }
  return result.kind === 'saved';
}

export async function importFile(run: Run, file: ExportFile, choices: Partial<ImportChoices> = {}) {
  const { app, model } = run;
  await chooseCsv(app, file.text);
  const { step, changeChoices, confirmImport, discardImport } = app.importStore.getState();
  if (step.kind !== 'preview') return;

  if (choices.removesIrreplaceable) model.grantPermission('delete', ANY_CREDENTIAL);
  if (choices.chosenRowNumbers) model.grantPermission('changePassword', ANY_CREDENTIAL);
  if (file.isInconsistent || choices.chosenRowNumbers) run.isBankOneAccount = false;
  changeChoices(choices);
  const unsubscribe = app.vaultStore.subscribe(() => {
    // Recorded after the model has seen the change, so that the file cannot excuse what it displaces.
    for (const { password } of file.browser?.rows ?? [])
      queueMicrotask(() => model.recordBrowserPassword(password));
  });
  if (await offerUndo(run, confirmImport())) run.importedFiles.push(file);
  unsubscribe();
  discardImport();
}

function createImportAction(getChoices: (variant: number) => Partial<ImportChoices>): AppAction {
  return async (run, variant) => {
    if (run.isImporting) return;
    run.isImporting = true;
    const buildFile = selectElement(Object.values(FILE_BUILDERS), variant);
    await importFile(run, await buildFile(run.app, variant), getChoices(variant));
    run.isImporting = false;
  };
}

/** Does what the Refresh screen does: asks about the account, then shows a password. Null when a save failed. */
async function openRefresh(run: Run, credentialId: string): Promise<Credential['pendingPassword']> {
  const { app, model } = run;
  const credential = findCredential(getVault(app), credentialId);
  if (!credential) return null;
  const matchIds = listUnconfirmedMatches(getVault(app).credentials, credential).map(({ id }) => id);
  if (matchIds.length > 0) {
    model.grantPermission('changePassword', credentialId);
    if (!(await offerUndo(run, app.credentialActions.confirmAccount(credentialId, matchIds)))) return null;
  }
  await app.refreshActions.preparePassword(credentialId);
  return findCredential(getVault(app), credentialId)?.pendingPassword ?? null;
}

/** Returns a password that is new, or else one that any credential has or had. */
function enterPassword({ app, model }: Run, variant: number): string {
  if (variant % 2 === 1)
    return selectElement(getVault(app).credentials.flatMap(listStoredPasswords), variant) ?? 'own';
  const password = `own-${app.adapters.cryptoProvider.createId()}`;
  model.recordLocalPassword(password);
  model.recordCopy(password);
  return password;
}

async function markPassword(run: Run, credentialId: string, password: string, isSavedInBrowser: boolean) {
  run.model.grantPermission('changePassword', credentialId);
  if (isSavedInBrowser) run.model.recordBrowserPassword(password);
  const change = run.app.refreshActions.markAsUpdated(credentialId, password, { isSavedInBrowser });
  if (await offerUndo(run, change)) run.model.recordCopy(password);
}

export const APP_ACTIONS = {
  mergeExport: createImportAction((variant) => ({ setsMissingAside: variant % 5 === 0 })),
  mergeWithChoice: createImportAction((variant) => ({ chosenRowNumbers: new Set([2 + (variant % 6)]) })),
  replaceAll: createImportAction(() => ({ mode: 'replace' })),
  replaceEverything: createImportAction(() => ({ mode: 'replace', removesIrreplaceable: true })),
  keepStrongCredentials: (run) => offerUndo(run, run.app.credentialActions.keepStrongCredentials()),
  changeSettings: ({ app }, variant) =>
    app.generatorStore.getState().updateSettings({ length: 16 + (variant % 8) }),
  rerunAudit: ({ app }) => app.auditStore.getState().rerunAudit(),

  async undoChange({ app, model }) {
    const notice = getVisibleNotice(app.noticeStore.getState());
    if (notice?.kind !== 'undoable') return;
    model.grantPermission('changePassword', ANY_CREDENTIAL);
    await app.noticeStore.getState().undoNotice(notice);
  },
} satisfies Record<string, AppAction>;

export const CREDENTIAL_ACTIONS = {
  openRefresh: (run, { credential }) => openRefresh(run, credential.id),
  skipCredential: (run, item) => offerUndo(run, run.app.credentialActions.skipCredentials([item])),
  keepCredential: (run, item) => offerUndo(run, run.app.credentialActions.keepCredential(item)),
  reopenCredential: (run, { credential }) =>
    offerUndo(run, run.app.credentialActions.reopenCredential(credential.id)),
  setAside: (run, { credential }) =>
    offerUndo(run, run.app.credentialActions.setCredentialsAside([credential.id], 'siteGone')),

  async regeneratePassword(run, { credential: { id } }) {
    if (!(await openRefresh(run, id))) return;
    run.model.grantPermission('regenerate', id);
    await run.app.refreshActions.regeneratePassword(id);
  },

  async refusePassword(run, { credential: { id, passwordPolicy } }) {
    if (!(await openRefresh(run, id))) return;
    await offerUndo(run, run.app.refreshActions.setPasswordPolicy(id, getNextPolicy(passwordPolicy)));
  },

  async copyNewPassword(run, { credential: { id } }) {
    const shownPassword = await openRefresh(run, id);
    if (!shownPassword) return;
    const { app, model } = run;
    if (await app.refreshActions.copyNewPassword(id, shownPassword)) model.recordCopy(shownPassword.value);
  },

  async markAsUpdated(run, { credential: { id } }, variant) {
    const shownPassword = await openRefresh(run, id);
    if (shownPassword) await markPassword(run, id, shownPassword.value, variant % 4 === 0);
  },

  async markOtherPassword(run, { credential: { id } }, variant) {
    if (await openRefresh(run, id)) await markPassword(run, id, enterPassword(run, variant), false);
  },

  async enterOwnPassword(run, { credential: { id } }, variant) {
    if (await openRefresh(run, id))
      await run.app.refreshActions.setOwnPassword(id, enterPassword(run, variant));
  },

  markAsSavedInBrowser({ app, model }, { credential: { id } }) {
    return app.vaultStore.getState().updateVault(
      changeCredentials([id], (credential) => {
        model.recordBrowserPassword(credential.password);
        return setSavedInBrowser(credential, true);
      }),
    );
  },

  deleteCredential(run, { credential: { id } }) {
    run.model.grantPermission('delete', id);
    return offerUndo(run, run.app.credentialActions.deleteCredentials([id]));
  },

  restorePassword(run, { credential }, variant) {
    run.model.grantPermission('changePassword', credential.id);
    const password = selectElement(listStoredPasswords(credential), variant);
    return offerUndo(run, run.app.credentialActions.restorePassword(credential.id, password));
  },

  /** Combines with a plausible match or with any other holder of the password, as Detail offers. */
  combineCredentials(run, { credential }, variant) {
    const { credentials } = getVault(run.app);
    const holders = credentials.filter(({ password }) => password === credential.password);
    const other = selectElement(
      [credential, ...findAccountMatches(credentials, credential), ...holders],
      variant,
    );
    run.model.grantPermission('changePassword', credential.id);
    run.isBankOneAccount = false;
    return offerUndo(run, run.app.credentialActions.confirmAccount(credential.id, [other.id]));
  },

  separateSavedLogin(run, { credential: { id, savedLogins } }, variant) {
    run.isBankOneAccount = false;
    const savedLoginKey = getSavedLoginKey(selectElement(savedLogins, variant));
    return offerUndo(run, run.app.credentialActions.separateSavedLogin(id, savedLoginKey));
  },

  editSavedLogin(run, { credential: { id, savedLogins }, login }, variant) {
    run.isBankOneAccount = false;
    const edits =
      variant % 2 === 0
        ? { ...login, url: `https://edited-${variant % 4}.example` }
        : { ...login, username: 'alex' };
    const savedLoginKey = getSavedLoginKey(savedLogins[0]);
    return offerUndo(
      run,
      run.app.credentialActions.editSavedLogin(id, savedLoginKey, edits, {
        isOtherAccount: variant % 3 === 0,
      }),
    );
  },
} satisfies Record<string, CredentialAction>;
