import { act, render, screen } from '@testing-library/react-native';
import { advanceTime, restartApp, setUpApp, waitUntilIdle, type TestApp } from '../../../test/stores/testApp';
import { StoresContext } from '../hooks/useStores';
import { ClipboardCountdown } from './ClipboardCountdown';

const PASSWORD = 'tK7$wq2Rm#xH9vLe';

const copyPassword = ({ clipboardStore }: TestApp) => clipboardStore.getState().copyText(PASSWORD);

async function renderCountdown(app: TestApp): Promise<void> {
  await render(
    <StoresContext value={app}>
      <ClipboardCountdown password={PASSWORD} />
    </StoresContext>,
  );
  await act(waitUntilIdle);
}

it('resumes after a restart', async () => {
  const app = await setUpApp();
  await copyPassword(app);
  await advanceTime(app, 18_000);

  await renderCountdown(await restartApp(app));

  expect(screen.getByText('Clears in 42 s')).toBeOnTheScreen();
});

it('says that a failed write copied nothing', async () => {
  const app = await setUpApp();
  app.adapters.clipboard.failWrites();
  await copyPassword(app);

  await renderCountdown(app);

  expect(screen.getByText('Not copied')).toBeOnTheScreen();
});

it.each([
  ['android', 'Other text was copied'],
  ['ios', 'Copy expired'],
] as const)('on %s, says "%s" when other text outlives the deadline', async (platform, expectedLabel) => {
  const app = await setUpApp([], platform);
  await copyPassword(app);
  app.adapters.clipboard.copyFromOtherApp('shopping list');
  await advanceTime(app, 60_000);

  await renderCountdown(app);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});
