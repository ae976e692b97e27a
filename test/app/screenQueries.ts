import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { TestInstance } from 'test-renderer';

function getTextContent(node: TestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

export function getButton(name: string | RegExp): TestInstance {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp): TestInstance | null {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: string): TestInstance {
  return screen.getByRole('heading', { name });
}

export function getQueueRow(name: string): TestInstance {
  return getButton(new RegExp(`^${name}, `));
}

/** Returns the name of each mounted queue row, in order. */
export function listQueueNames(): string[] {
  return screen.queryAllByTestId('queue-row').map((row) => row.props.accessibilityLabel.split(', ')[0]);
}

/** Returns each password that is on screen unmasked. */
export function listShownPasswords(): string[] {
  return screen.queryAllByTestId('password').map(getTextContent);
}

/** Returns the only password that is on screen unmasked; throws when there is none, or several. */
export function getShownPassword(): string {
  return getTextContent(screen.getByTestId('password'));
}

export function listAnnouncements(): string[] {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.map(([message]) => message);
}

/** True when the keyboard neither corrects, suggests nor autofills text in the field with `label`. */
export function isPrivateField(label: string): boolean {
  const { autoComplete, autoCorrect, spellCheck } = screen.getByLabelText(label).props;
  return autoComplete === 'off' && autoCorrect === false && spellCheck === false;
}
