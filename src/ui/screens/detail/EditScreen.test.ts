import { screen } from '@testing-library/react-native';
import { launchApp } from '../../../../test/app/renderApp';
import { REFRESHED_CREDENTIAL } from '../../../../test/app/sampleCredentials';
import { isPrivateField, listAnnouncements } from '../../../../test/app/screenQueries';
import { enterText, openQueueRow, pressButton } from '../../../../test/app/userSteps';
import type { FakeAdapters } from '../../../../test/fakes/createFakeAdapters';

let adapters: FakeAdapters;

beforeEach(async () => {
  adapters = await launchApp([REFRESHED_CREDENTIAL]);
  await openQueueRow('Railway');
  await pressButton('Edit');
});

it('saves the name', async () => {
  await enterText('Name', 'Season ticket');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Season ticket' })).toBeOnTheScreen();
});

it('saves the website and the username', async () => {
  await enterText('Website', 'trains.example');
  await enterText('Username', 'sam.trains');

  await pressButton('Save');

  expect(screen.getByText('Done · trains.example')).toBeOnTheScreen();
  expect(screen.getByText('sam.trains')).toBeOnTheScreen();
});

it('shows and announces an error for an invalid URL', async () => {
  const expectedError = 'Enter a web address like example.com, or leave this empty.';
  await enterText('Website', 'not a website');

  await pressButton('Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(listAnnouncements()).toEqual([expectedError]);
});

it('retains the typed text when the save fails', async () => {
  await enterText('Username', 'sam.trains');
  adapters.storage.failWrites();

  await pressButton('Save');

  expect(screen.getByLabelText('Username')).toHaveDisplayValue('sam.trains');
});

it('retains the typed text after Back and Keep editing', async () => {
  await enterText('Username', 'sam.trains');
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Username')).toHaveDisplayValue('sam.trains');
});

it('returns to the saved values after Back and Discard', async () => {
  await enterText('Username', 'sam.trains');
  await pressButton('Back');

  await pressButton('Discard');

  expect(screen.getByText('sam.k')).toBeOnTheScreen();
});

it('disables autocorrection in every field', () => {
  expect(['Name', 'Website', 'Username'].map(isPrivateField)).toEqual([true, true, true]);
});
