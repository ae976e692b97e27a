import { setImmediate } from 'node:timers/promises';
import type { Credential, PendingPassword } from '../../src/domain/credential/credential';
import type { ImportChoices } from '../../src/domain/import/importExport';
import type { QueueItem } from '../../src/domain/queue/buildQueue';
import type { Vault } from '../../src/domain/vault/vault';
import { createStores, type Stores } from '../../src/stores/createStores';
import { getVisibleNotice, type WarningCode } from '../../src/stores/noticeStore';
import type { ChangeResult } from '../../src/stores/vaultStore';
import { AUTHENTICATION_PROMPTS } from '../../src/ui/authenticationPrompts';
import { createFakeAdapters, type FakeAdapters } from '../fakes/createFakeAdapters';
import type { FakePlatform } from '../fakes/fakePlatform';
import { CHROME_HEADER, formatCsv } from '../fixtures/exportFiles';

/** The real stores of one process, on the fakes of one device. */
export interface TestApp extends Stores {
  adapters: FakeAdapters;
}

export interface ChromeRow {
  name: string;
  url: string;
  username: string;
  password: string;
  note?: string;
}

export const PLATFORMS: FakePlatform[] = ['ios', 'android'];

/** The fakes complete in microtasks, so one task later only timers and held responses remain. */
export const waitUntilIdle = (): Promise<void> => setImmediate();

export async function waitForMicrotasks(microtaskCount: number): Promise<void> {
  for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
}

export function createApp(adapters: FakeAdapters): TestApp {
  const stores = createStores(adapters, AUTHENTICATION_PROMPTS);
  stores.appActions.subscribeToLifecycle();
  return { ...stores, adapters };
}

export async function launchApp(adapters: FakeAdapters): Promise<TestApp> {
  const app = createApp(adapters);
  await app.appActions.startApp();
  await waitUntilIdle();
  return app;
}

export function restartApp({ adapters }: TestApp): Promise<TestApp> {
  adapters.restart();
  return launchApp(adapters);
}

/** Launches the app on a new device and imports `rows`, if any. */
export async function setUpApp(rows: ChromeRow[] = [], platform: FakePlatform = 'android'): Promise<TestApp> {
  const app = await launchApp(createFakeAdapters({ platform }));
  if (rows.length > 0) await importChromeRows(app, rows);
  return app;
}

export function buildChromeRow(name: string, password: string): ChromeRow {
  return { name, url: `https://${name.toLowerCase()}.example/`, username: 'sam.k', password };
}

export function formatChromeExport(rows: ChromeRow[]): string {
  const cellsByRow = rows.map(({ name, url, username, password, note = '' }) => [
    name,
    url,
    username,
    password,
    note,
  ]);
  return formatCsv([CHROME_HEADER.split(','), ...cellsByRow]);
}

export function chooseCsv({ adapters, importStore }: TestApp, content: string): Promise<void> {
  adapters.filePicker.setNextFile({ name: 'Passwords.csv', content });
  return importStore.getState().chooseFile();
}

export async function importCsv(
  app: TestApp,
  content: string,
  choices: Partial<ImportChoices> = {},
): Promise<ChangeResult> {
  await chooseCsv(app, content);
  app.importStore.getState().changeChoices(choices);
  const result = await app.importStore.getState().confirmImport();
  await waitUntilIdle();
  return result;
}

export function importChromeRows(
  app: TestApp,
  rows: ChromeRow[],
  choices?: Partial<ImportChoices>,
): Promise<ChangeResult> {
  return importCsv(app, formatChromeExport(rows), choices);
}

export function getVault({ vaultStore }: TestApp): Vault {
  return vaultStore.getState().vault;
}

export function getItem({ vaultStore }: TestApp, name: string): QueueItem {
  const item = vaultStore.getState().queue.find(({ displayName }) => displayName === name);
  if (!item) throw new Error(`No credential has the display name ${name}`);
  return item;
}

export function getCredential(app: TestApp, name: string): Credential {
  return getItem(app, name).credential;
}

/** Opens the refresh of the credential with `name`, and returns the password that it shows. */
export async function showNewPassword(app: TestApp, name: string): Promise<PendingPassword> {
  await app.refreshActions.preparePassword(getCredential(app, name).id);
  const { pendingPassword } = getCredential(app, name);
  if (!pendingPassword) throw new Error(`The credential ${name} has no pendingPassword`);
  return pendingPassword;
}

export async function copyNewPassword(app: TestApp, name: string): Promise<PendingPassword> {
  const shownPassword = await showNewPassword(app, name);
  await app.refreshActions.copyNewPassword(getCredential(app, name).id, shownPassword);
  return showNewPassword(app, name);
}

/** Copies the new password and marks it as updated. Returns that password. */
export async function refreshPassword(app: TestApp, name: string): Promise<string> {
  const shownPassword = await copyNewPassword(app, name);
  await app.refreshActions.markAsUpdated(getCredential(app, name).id, shownPassword.value);
  await waitUntilIdle();
  return shownPassword.value;
}

export async function undoChange(result: ChangeResult): Promise<boolean> {
  if (result.kind !== 'saved') throw new Error(`Expected a saved change, received ${result.kind}`);
  const isUndone = await result.undo();
  await waitUntilIdle();
  return isUndone;
}

export function getWarningCode({ noticeStore }: TestApp): WarningCode | undefined {
  const notice = getVisibleNotice(noticeStore.getState());
  return notice?.kind === 'warning' ? notice.code : undefined;
}

export async function advanceTime({ adapters }: TestApp, durationMs: number): Promise<void> {
  adapters.clock.advanceTime(durationMs);
  await waitUntilIdle();
}

export async function returnToApp({ adapters }: TestApp): Promise<void> {
  adapters.appLifecycle.emit('foreground');
  adapters.appLifecycle.emit('focus');
  await waitUntilIdle();
}

export async function leaveApp(app: TestApp, durationMs: number): Promise<void> {
  app.adapters.appLifecycle.emit('background');
  await advanceTime(app, durationMs);
}
