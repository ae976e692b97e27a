import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchEmptyApp } from '../../../../test/app/renderApp';
import { chooseFile, selectOption } from '../../../../test/app/userSteps';

it("names Download to CSV in Chrome's steps on iOS only", async () => {
  await launchEmptyApp();

  await selectOption('Chrome');

  expect(screen.queryByText('Download to CSV') !== null).toBe(Platform.OS === 'ios');
});

it('retains the chosen steps after a refused file', async () => {
  const adapters = await launchEmptyApp();
  await selectOption('Chrome');
  await selectOption('On a computer');

  await chooseFile(adapters, { name: 'notes.csv', content: 'not an export' });

  expect(screen.getByText('Settings › Download file')).toBeOnTheScreen();
});
