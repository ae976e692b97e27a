import { combineCredentials } from '../../src/domain/credential/accounts';
import type { Credential, HistoryEntry, PendingPassword } from '../../src/domain/credential/credential';
import type { Vault } from '../../src/domain/vault/vault';
import { openCredential, openDetail } from './commonSteps';
import type { Driver, Scenario } from './scenario';
import {
  addLongNames,
  changeCredential,
  changeItems,
  changeSavedLogin,
  findItems,
  getSampleVault,
  refreshNamedCredentials,
  SCENARIO_CONTEXT,
} from './vaultVariants';

type Step = (driver: Driver) => Promise<void>;

const COPIED_PASSWORD: PendingPassword = {
  kind: 'generated',
  value: 'bZ3@hY6fJ#c8Ns5wQe2!',
  optionsKey: '',
  isCopied: true,
};

const LONG_URL =
  'https://accounts.customer-self-service-portal.eu-west.northbank.example/oauth2/authorize?client=web&scope=openid';

const HISTORY: HistoryEntry[] = (
  [
    ['Xq7!mT2vLp9s', 'candidate', 0],
    ['hW4$kR8nBc3@yF6dJu5#', 'shown', 0],
    ['sunshine', 'previous', 96_412],
    ['Northbank2019', 'conflicting', 0],
    ['Vd9#gK2sPx7!aM4tLe8$', 'discarded', 0],
  ] as const
).map(([password, kind, breachCount]) => ({
  password,
  kind,
  breachCount,
  origin: kind === 'previous' || kind === 'conflicting' ? 'imported' : 'local',
  recordedAt: SCENARIO_CONTEXT.now,
}));

const buildNote = (lineCount: number): string =>
  Array.from(
    { length: lineCount },
    (_, index) => `Recovery code ${index + 1}: 4471-${2903 + index * 37}`,
  ).join('\n');

const pressButton =
  (name: string): Step =>
  (driver) =>
    driver.pressButton(name);
const scrollToText =
  (text: string | RegExp): Step =>
  (driver) =>
    driver.scrollToText(text);
const typeText =
  (label: string, text: string): Step =>
  (driver) =>
    driver.typeText(label, text);

/** A done row opens Detail directly, and any other by way of Refresh. */
const openDoneCredential =
  (name: string): Step =>
  (driver) =>
    openCredential(driver, name);
const openTodoCredential =
  (name: string): Step =>
  (driver) =>
    openDetail(driver, name);

function buildScenario(
  buildVault: Scenario['buildVault'],
  steps: readonly Step[],
  expectedText: Scenario['expectedText'],
): Scenario {
  return {
    buildVault,
    async runSteps(driver) {
      for (const runStep of steps) await runStep(driver);
    },
    expectedText,
  };
}

function buildBankScenario(steps: readonly Step[], expectedText: Scenario['expectedText']): Scenario {
  return buildScenario(getSampleVault, [openTodoCredential('Northbank'), ...steps], expectedText);
}

const refreshBank = (vault: Vault): Vault => refreshNamedCredentials(vault, ['Northbank']);

const addHistory = (vault: Vault): Vault =>
  changeCredential(vault, 'Northbank', { pendingPassword: COPIED_PASSWORD, history: HISTORY });

function closeCredentialByName(vault: Vault, name: string, outcome: 'kept' | 'otherSignIn'): Vault {
  return changeCredential(vault, name, { status: { kind: 'done', outcome, acceptedRisks: [] } });
}

/** Streamly and signin.streamly.example are plausibly one account. Six others get their password too. */
function shareStreamlyPassword(vault: Vault): Vault {
  const names = ['FitLoop', 'Cloudcrate', 'Metro Rail', 'Tax Office', 'Inkwell Books', 'Lingo Ladder'];
  const changes: Partial<Credential> = { password: 'popcorn-Fri9' };
  const sharedVault = changeItems(vault, findItems(vault, ...names), (credential) => ({
    ...credential,
    ...changes,
  }));
  return closeStreamly(sharedVault);
}

function closeStreamly(vault: Vault): Vault {
  return changeCredential(vault, 'Streamly', {
    status: { kind: 'done', outcome: 'kept', acceptedRisks: ['breached', 'reused'] },
  });
}

/** One refreshed credential with two saved logins, of which the browser has updated the first. */
function combineStreamly(vault: Vault): Vault {
  const [targetId = '', ...otherIds] = ['Streamly', 'signin.streamly.example']
    .flatMap((name) => findItems(vault, name))
    .map(({ credential }) => credential.id);
  const combinedVault = refreshNamedCredentials(
    combineCredentials(vault, targetId, otherIds, SCENARIO_CONTEXT.now),
    ['Streamly'],
  );
  const browserPassword = findItems(combinedVault, 'Streamly')[0]?.credential.password;
  return changeSavedLogin(combinedVault, 'Streamly', { browserPassword });
}

const EDIT_SECOND_LOGIN_STEPS = [openDoneCredential('Streamly'), pressButton('signin.streamly.example')];
const OPEN_HISTORY_STEPS = [openTodoCredential('Northbank'), pressButton('Password history')];

export const DETAIL_SCENARIOS: Record<string, Scenario> = {
  'detail-masked': buildBankScenario([], '••••••••'),
  'detail-revealed': buildBankScenario([pressButton('Show password')], /in known leaks/),
  'detail-actions': buildBankScenario([scrollToText('Delete from this app')], 'Key account'),
  'detail-long-name': buildScenario(
    addLongNames,
    [openTodoCredential('The Amalgamated Society of Allotment Holders and Smallholders, members’ area')],
    'Note',
  ),
  'detail-long-host': buildScenario(
    (vault) => changeSavedLogin(refreshBank(vault), 'Northbank', { url: LONG_URL }),
    [openDoneCredential('Northbank')],
    /^\/oauth2/,
  ),
  'detail-note': buildScenario(
    (vault) => changeSavedLogin(refreshBank(vault), 'Northbank', { note: buildNote(11) }),
    [openDoneCredential('Northbank')],
    /Recovery code 11/,
  ),
  'detail-long-note': buildScenario(
    (vault) => changeSavedLogin(refreshBank(vault), 'Northbank', { note: buildNote(60) }),
    [openDoneCredential('Northbank'), scrollToText('Show the whole note')],
    'Show the whole note',
  ),
  'detail-editing': buildBankScenario([pressButton('Edit')], 'Edit login'),
  'detail-invalid-url': buildBankScenario(
    [pressButton('Edit'), typeText('Website', 'north bank'), pressButton('Save')],
    /Enter a web address/,
  ),
  'detail-discard-confirmation': buildBankScenario(
    [pressButton('Edit'), typeText('Name', 'Joint account'), pressButton('Back')],
    'Discard your changes?',
  ),
  'detail-shared-password': buildScenario(
    shareStreamlyPassword,
    [openDoneCredential('Streamly'), scrollToText('Same password')],
    'May be the same account',
  ),
  'detail-combine-confirmation': buildScenario(
    shareStreamlyPassword,
    [openDoneCredential('Streamly'), pressButton('Combine as one account')],
    'Which are the same account?',
  ),
  'detail-combine-refreshed': buildScenario(
    (vault) => refreshNamedCredentials(vault, ['Streamly']),
    [openDoneCredential('Streamly'), pressButton('Combine as one account')],
    /gets the password that you set here/,
  ),
  'detail-saved-logins': buildScenario(
    combineStreamly,
    [openDoneCredential('Streamly'), scrollToText(/Out of date in Safari/)],
    /^2 saved logins/,
  ),
  'detail-editing-one-of-several': buildScenario(
    combineStreamly,
    EDIT_SECOND_LOGIN_STEPS,
    'Separate this login',
  ),
  'detail-same-account-question': buildScenario(
    combineStreamly,
    [...EDIT_SECOND_LOGIN_STEPS, typeText('Username', 'kim@fastpost.example'), pressButton('Save')],
    'Is it still the same account?',
  ),
  'detail-separated': buildScenario(
    combineStreamly,
    [...EDIT_SECOND_LOGIN_STEPS, pressButton('Separate this login')],
    /is now a separate login/,
  ),
  'detail-unfinished': buildScenario(
    addHistory,
    [openTodoCredential('Northbank')],
    'A refresh is unfinished',
  ),
  'detail-history': buildScenario(
    addHistory,
    [...OPEN_HISTORY_STEPS, pressButton('Show password')],
    'Earlier password',
  ),
  'detail-history-empty': buildScenario(
    (vault) => closeCredentialByName(vault, 'FitLoop', 'kept'),
    [openDoneCredential('FitLoop'), pressButton('Password history')],
    'No other passwords',
  ),
  'detail-restore-confirmation': buildScenario(
    refreshBank,
    [openDoneCredential('Northbank'), pressButton('Password history'), pressButton('Restore')],
    'Restore this password?',
  ),
  'detail-restored': buildScenario(
    refreshBank,
    [
      openDoneCredential('Northbank'),
      pressButton('Password history'),
      pressButton('Restore'),
      pressButton('Restore password'),
    ],
    'Password restored',
  ),
  'detail-done': buildScenario(refreshBank, [openDoneCredential('Northbank')], /^Done · /),
  'detail-kept': buildScenario(
    (vault) => closeCredentialByName(vault, 'FitLoop', 'kept'),
    [openDoneCredential('FitLoop')],
    /^Kept · /,
  ),
  'detail-set-aside': buildScenario(
    (vault) => closeCredentialByName(vault, 'Daily Lantern', 'otherSignIn'),
    [openDoneCredential('Daily Lantern')],
    'You sign in another way',
  ),
  'detail-reopened': buildScenario(
    (vault) => closeCredentialByName(vault, 'Northbank', 'kept'),
    [openTodoCredential('Northbank')],
    'Back in To do',
  ),
  'detail-delete-confirmation': buildScenario(
    refreshBank,
    [openDoneCredential('Northbank'), pressButton('Delete from this app')],
    '1 new password exists only in this app',
  ),
};
