import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { FakeAdapters } from '../fakes/createFakeAdapters';
import { CHROME_HEADER } from '../fixtures/exportFiles';
import { runAndSettle } from './renderApp';
import { getQueueRow } from './screenQueries';

type Name = string | RegExp;

async function pressControl(role: string, name: Name): Promise<void> {
  const control = screen.getByRole(role, { name });
  await runAndSettle(() => fireEvent.press(control));
}

export const pressButton = (name: Name): Promise<void> => pressControl('button', name);
export const selectTab = (name: Name): Promise<void> =>
  pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
export const selectOption = (name: Name): Promise<void> => pressControl('radio', name);
export const toggleSwitch = (name: Name): Promise<void> => pressControl('switch', name);

/** Later than the previous call's by more than the double-tap interval, also across tests. */
let tapTimestamp = 0;

/** Taps the button `name`, then 300 ms later, at the same position, the button `secondName`. */
export async function doubleTapButton(name: Name, secondName: Name = name): Promise<void> {
  tapTimestamp += 10_000;
  await tapButton(name, tapTimestamp);
  await tapButton(secondName, tapTimestamp + 300);
}

/** Unlike `pressButton`, this event has a position, so the double-tap guard applies to it. */
function tapButton(name: Name, timestamp: number): Promise<void> {
  const button = screen.getByRole('button', { name });
  return runAndSettle(() => fireEvent.press(button, { nativeEvent: { pageX: 180, pageY: 700, timestamp } }));
}

export function enterText(label: string, text: string): Promise<void> {
  return runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function moveSlider(label: string, value: number): Promise<void> {
  return runAndSettle(() => fireEvent(screen.getByLabelText(label), 'valueChange', value));
}

export function openQueueRow(name: string): Promise<void> {
  return runAndSettle(() => fireEvent.press(getQueueRow(name)));
}

/** Runs an action of a queue row as a screen reader does. */
export function runRowAction(name: string, actionName: 'skip' | 'delete'): Promise<void> {
  return runAndSettle(() =>
    fireEvent(getQueueRow(name), 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

export function advanceClock({ clock }: FakeAdapters, durationMs: number): Promise<void> {
  return runAndSettle(() => clock.advanceTime(durationMs));
}

export function leaveApp({ appLifecycle }: FakeAdapters): Promise<void> {
  return runAndSettle(() => appLifecycle.emit('background'));
}

export async function leaveAndReturn(adapters: FakeAdapters, durationMs: number): Promise<void> {
  await leaveApp(adapters);
  await advanceClock(adapters, durationMs);
  await runAndSettle(() => adapters.appLifecycle.emit('foreground'));
  await runAndSettle(() => adapters.appLifecycle.emit('focus'));
}

type PickedFile = Parameters<FakeAdapters['filePicker']['setNextFile']>[0];

/** Opens Import from the Queue tab and picks `file`. */
export async function chooseFile({ filePicker }: FakeAdapters, file: PickedFile): Promise<void> {
  filePicker.setNextFile(file);
  await pressButton(/^Import (CSV|again)$/);
}

/** Each of `rows` is a CSV line: name, URL, username, password. */
export function chooseChromeExport(adapters: FakeAdapters, rows: string[]): Promise<void> {
  return chooseFile(adapters, { name: 'passwords.csv', content: [CHROME_HEADER, ...rows].join('\n') });
}

/** Confirms the preview and continues from the audit to the queue. */
export async function confirmImport(): Promise<void> {
  await pressButton('Import and check');
  await pressButton(/^(Start fixing now|Go to the queue)$/);
}

export async function importChromeExport(adapters: FakeAdapters, rows: string[]): Promise<void> {
  await chooseChromeExport(adapters, rows);
  await confirmImport();
}

/** Completes the refresh that is on screen. */
export async function copyAndMarkAsUpdated(): Promise<void> {
  await pressButton('Copy & Open site');
  await pressButton('Mark as Updated');
}

/** For a name that more than one radio group on the screen has. */
export function selectOptionInGroup(groupLabel: string, name: Name): Promise<void> {
  const option = within(screen.getByLabelText(groupLabel)).getByRole('radio', { name });
  return runAndSettle(() => fireEvent.press(option));
}

export async function deleteAllData(): Promise<void> {
  await selectTab('Settings');
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
}

/** Opens Detail for a row that is not done, by way of Refresh. */
export async function openDetail(name: string): Promise<void> {
  await openQueueRow(name);
  await pressButton('Details');
}

/** For a button that each row of a list repeats. */
export function pressLastButton(name: Name): Promise<void> {
  const button = screen.getAllByRole('button', { name }).at(-1)!;
  return runAndSettle(() => fireEvent.press(button));
}
