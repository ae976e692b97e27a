import type { Credential } from '../../src/domain/credential/credential';
import { getNextPolicy } from '../../src/domain/generator/passwordPolicy';
import type { ImportMode } from '../../src/domain/vault/applyImport';
import { getVault, leaveApp, returnToApp, type TestApp } from '../stores/testApp';
import { FILE_BUILDERS, importFile } from './importActions';
import { listRetrievablePasswords, type PasswordModel } from './passwordModel';

interface ActionContext {
  app: TestApp;
  model: PasswordModel;
  /** A non-negative integer that selects among the inputs of the action. */
  variant: number;
}

/** `credential` is the entry as it was on screen at the tap; a save in flight may already have changed it. */
type EntryAction = (context: ActionContext, credential: Credential) => Promise<unknown>;

function selectElement<Item>(elements: readonly Item[], variant: number): Item {
  return elements[variant % elements.length];
}

function createImportAction(mode: ImportMode): (context: ActionContext) => Promise<void> {
  return async ({ app, model, variant }) => {
    const buildFile = selectElement(Object.values(FILE_BUILDERS), variant);
    await importFile(app, model, await buildFile(app, variant), mode);
  };
}

/** Opens the refresh first where `credential` has no pending password. Null when that save failed. */
async function getShownPassword(
  app: TestApp,
  credential: Credential,
): Promise<Credential['pendingPassword']> {
  if (credential.pendingPassword) return credential.pendingPassword;
  await app.refreshActions.preparePassword(credential.id);
  return getVault(app).credentials.find(({ id }) => id === credential.id)?.pendingPassword ?? null;
}

export const APP_ACTIONS = {
  merge: createImportAction('merge'),
  replaceSaved: createImportAction('replaceSaved'),
  replaceAll: createImportAction('replaceAll'),
  undo: async ({ app }) => app.noticeStore.getState().notice?.undo?.(),
  keepHealthy: ({ app }) => app.credentialActions.keepHealthyCredentials(),
  changeSettings: ({ app, variant }) =>
    app.generatorStore.getState().updateSettings({ length: 16 + (variant % 8) }),
  runAudit: ({ app }) => app.auditStore.getState().rerunAudit(),
  async lock({ app }) {
    await leaveApp(app, 60_000);
    await returnToApp(app);
  },
} satisfies Record<string, (context: ActionContext) => Promise<unknown>>;

export const ENTRY_ACTIONS = {
  generate: ({ app }, { id }) => app.refreshActions.preparePassword(id),
  regenerate: ({ app }, { id }) => app.refreshActions.regeneratePassword(id),
  reject: ({ app }, { id, passwordPolicy }) =>
    app.refreshActions.setPasswordPolicy(id, getNextPolicy(passwordPolicy)),
  skip: ({ app }, credential) => app.credentialActions.skipCredential(credential),
  keep: ({ app }, credential) => app.credentialActions.keepCredential(credential),
  reopen: ({ app }, credential) => app.credentialActions.reopenCredential(credential),
  separate: ({ app }, { id }) => app.credentialActions.separateCredential(id),

  async copy({ app, model }, credential) {
    const shownPassword = await getShownPassword(app, credential);
    if (!shownPassword) return;
    const previousText = app.adapters.clipboard.getText();
    const isCopied = await app.refreshActions.copyNewPassword(credential.id, shownPassword);
    const isOnClipboard = app.adapters.clipboard.getText() === shownPassword.value;
    if (isCopied || (isOnClipboard && previousText !== shownPassword.value)) {
      model.expectPassword(credential.id, shownPassword.value);
    }
  },

  async mark({ app, model }, credential) {
    const shownPassword = await getShownPassword(app, credential);
    if (shownPassword && (await app.refreshActions.markAsUpdated(credential, shownPassword))) {
      model.expectPassword(credential.id, shownPassword.value);
    }
  },

  /** Enters a new password, or one that any entry has or had. */
  async enterOwn({ app, model, variant }, { id }) {
    const knownPasswords = getVault(app).credentials.flatMap(listRetrievablePasswords);
    const password = variant % 2 === 0 ? `own-${variant}` : selectElement(knownPasswords, variant);
    const isSaved = await app.refreshActions.setOwnPassword(id, password);
    if (isSaved) model.expectPassword(id, password);
  },

  delete({ app, model }, credential) {
    model.allowRemoval(({ id }) => id === credential.id);
    return app.credentialActions.deleteCredential(credential);
  },

  restore: ({ app, variant }, credential) =>
    app.credentialActions.restorePassword(
      credential.id,
      selectElement(listRetrievablePasswords(credential), variant),
    ),

  group({ app, variant }, credential) {
    const holders = getVault(app).credentials.filter(({ password }) => password === credential.password);
    return app.credentialActions.groupCredentials([[credential, selectElement(holders, variant)]]);
  },

  edit: ({ app, variant }, { id, url, username }) =>
    app.credentialActions.editCredential(
      id,
      variant % 2 === 0
        ? { url: `https://edited-${variant % 4}.example`, username }
        : { url, username: 'alex' },
    ),
} satisfies Record<string, EntryAction>;
