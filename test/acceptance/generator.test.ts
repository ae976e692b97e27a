import { screen } from '@testing-library/react-native';
import { launchEmptyApp } from '../app/renderApp';
import { getShownPassword } from '../app/screenQueries';
import { moveSlider, selectOptionInGroup, selectTab, toggleSwitch } from '../app/userSteps';

beforeEach(async () => {
  await launchEmptyApp();
  await selectTab('Generator');
});

describe('9. Generator', () => {
  it('generates 24 characters with each remaining class and no symbol', async () => {
    await moveSlider('Length', 24);
    await toggleSwitch('Symbols');

    expect(getShownPassword()).toMatch(/^(?=.*[a-z])(?=.*[A-Z])(?=.*\d)[A-Za-z\d]{24}$/);
  });

  it('does not turn off the last character class', async () => {
    await toggleSwitch('Symbols');
    await toggleSwitch('Digits');
    await toggleSwitch('Uppercase');

    await toggleSwitch('Lowercase');

    expect(screen.getByRole('switch', { name: 'Lowercase', disabled: true })).toBeChecked();
    expect(screen.getByText('At least one kind of character has to stay on.')).toBeOnTheScreen();
  });
});

describe('10. Passphrase preset', () => {
  beforeEach(() => selectOptionInGroup('Presets', 'Passphrase'));

  it('generates 5 words joined by "-"', () => {
    expect(getShownPassword()).toMatch(/^[a-z]+(-[a-z]+){4}$/);
  });

  it('shows 64 bits on the meter', () => {
    expect(screen.getByText('64 bits')).toBeOnTheScreen();
  });
});
