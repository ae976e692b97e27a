import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, restartApp, runAndSettle } from '../../../../test/app/renderApp';
import { getButton, queryButton } from '../../../../test/app/screenQueries';
import { pressButton, selectTab } from '../../../../test/app/userSteps';
import { buildStepCredential } from '../../../../test/fixtures/planCredentials';

const BANK = buildStepCredential('northbank.example', { importanceOverride: 'key' });
const STRONG_INBOX = buildStepCredential('accounts.google.com', { breachCount: 0 });

const getCheckbox = (name) => screen.getByRole('checkbox', { name });
const toggleCheckbox = (name) => runAndSettle(() => fireEvent.press(getCheckbox(name)));

async function openChecklist() {
  await selectTab('Progress');
  await pressButton(/^Turn on two-step sign-in/);
}

describe('TwoStepScreen', () => {
  it('lists the key accounts, inbox first', async () => {
    await launchApp([BANK, STRONG_INBOX, buildStepCredential('netflix.com')]);

    await openChecklist();

    expect(screen.getAllByRole('checkbox')).toEqual([getCheckbox(/^Google/), getCheckbox(/^northbank/)]);
  });

  it('opens the site of an account', async () => {
    const { urlOpener } = await launchApp([BANK]);
    await openChecklist();

    await pressButton('Open northbank.example, sam.k');

    expect(urlOpener.getOpenedUrls()).toEqual(['https://northbank.example/']);
  });

  it('retains a confirmation across a restart', async () => {
    const adapters = await launchApp([BANK, STRONG_INBOX]);
    await openChecklist();
    await toggleCheckbox(/^Google/);

    await restartApp(adapters);
    await selectTab('Progress');

    expect(getButton(/^Turn on two-step sign-in/)).toHaveTextContent(/1 key account to go/);
  });

  it('removes a confirmation on a second press', async () => {
    await launchApp([BANK, STRONG_INBOX], { twoStepCredentialIds: [STRONG_INBOX.id] });
    await openChecklist();

    await toggleCheckbox(/^Google/);

    expect(getCheckbox(/^Google/)).not.toBeChecked();
  });

  it('is no longer a task once every account is confirmed', async () => {
    await launchApp([BANK]);
    await openChecklist();

    await toggleCheckbox(/^northbank/);
    await pressButton('Back');

    expect(queryButton(/^Turn on two-step sign-in/)).toBeNull();
  });
});
