import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { createStores } from '../../stores/createStores';
import { AUTHENTICATION_PROMPTS } from '../authenticationPrompts';
import { TextField } from '../components/TextField';
import { StoresContext } from '../hooks/useStores';
import { Sheet } from './Sheet';

jest.useFakeTimers();

/** React Native's mock has one `focus` for every instance. */
const focusInput = jest.mocked(TextInput.prototype.focus);

const waitForAnimation = () => act(async () => jest.advanceTimersByTime(1_000));

beforeEach(async () => {
  focusInput.mockClear();
  await render(
    <StoresContext value={createStores(createFakeAdapters({ platform: 'android' }), AUTHENTICATION_PROMPTS)}>
      <Sheet title="Use my own" onClose={() => undefined}>
        <TextField label="New password" autoFocus />
      </Sheet>
    </StoresContext>,
  );
});

describe('a field with autoFocus in a sheet', () => {
  it('is not focused before the modal is shown', async () => {
    await waitForAnimation();

    expect(screen.getByLabelText('New password')).toHaveProp('autoFocus', false);
    expect(focusInput).not.toHaveBeenCalled();
  });

  it('is focused once the modal is shown', async () => {
    await fireEvent(screen.getByLabelText('Use my own'), 'show');
    await waitForAnimation();

    expect(focusInput).toHaveBeenCalledTimes(1);
  });

  it('has the accent colour as its cursor', () => {
    const cursorProp = Platform.select({ ios: 'selectionColor', default: 'cursorColor' });

    expect(screen.getByLabelText('New password')).toHaveProp(cursorProp, '#08735F');
  });
});
