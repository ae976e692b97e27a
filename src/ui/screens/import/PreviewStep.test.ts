import { readFileSync } from 'node:fs';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { launchApp, launchEmptyApp, runAndSettle } from '../../../../test/app/renderApp';
import { BANK, REFRESHED_CREDENTIAL, SHOP } from '../../../../test/app/sampleCredentials';
import { getButton, listQueueNames, listShownPasswords } from '../../../../test/app/screenQueries';
import {
  chooseChromeExport,
  chooseFile,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../../../../test/app/userSteps';
import type { FakeAdapters } from '../../../../test/fakes/createFakeAdapters';
import { buildChangeContext } from '../../../../test/fixtures/buildChangeContext';
import { CHROME_HEADER, parseExport } from '../../../../test/fixtures/exportFiles';
import { reopenVault } from '../../../../test/fixtures/storedDataSetup';
import { getPrimaryLogin } from '../../../domain/credential/savedLogins';
import { OWN_FILE_COLUMN } from '../../../domain/import/exportFormats';
import { DEFAULT_IMPORT_CHOICES, importExport } from '../../../domain/import/importExport';
import { EMPTY_VAULT } from '../../../domain/vault/vault';

const NEW_ROW = 'Alder,https://alder.example/,sam.k,sunshine,';
const ROW_WITHOUT_PASSWORD = 'Birch,https://birch.example/,sam.k,,';
const DUPLICATE_ROW = 'Northbank,https://northbank.example/,SAM.K,password1,';
const OUT_OF_DATE_ROW = 'Railway,https://railway.example/,sam.k,Winter2023,';
const CONFLICTING_ROW = 'Railway,https://railway.example/,sam.k,Autumn2025,';
const SHARED_SIGN_IN_ROWS = [
  'Google,https://accounts.google.com/,sam.k,dragon,',
  'YouTube,https://www.youtube.com/,sam.k,dragon,',
];

let adapters: FakeAdapters;

function readSample(name: string): { name: string; content: Uint8Array } {
  return { name, content: new Uint8Array(readFileSync(`dev/public/samples/${name}`)) };
}

async function launchWithSample(name: string): Promise<FakeAdapters> {
  const parsedExport = parseExport(readSample(name).content);
  const { vault } = importExport(EMPTY_VAULT, parsedExport, DEFAULT_IMPORT_CHOICES, buildChangeContext());
  return launchApp(vault.credentials);
}

/** Returns the title of each count of the file's rows. */
function listCountTitles(): string[] {
  return within(screen.getByTestId('row-counts'))
    .getAllByText(/^\d/)
    .map((title) => title.children.join(''));
}

async function getStoredPasswords(): Promise<Record<string, string>> {
  const { credentials } = await reopenVault(adapters);
  return Object.fromEntries(
    credentials.map((credential) => [getPrimaryLogin(credential).name, credential.password]),
  );
}

describe('the sample exports', () => {
  it('counts 15 changed passwords for Safari over Chrome', async () => {
    await chooseFile(await launchWithSample('chrome-passwords.csv'), readSample('safari-passwords.csv'));

    expect(listCountTitles()).toEqual(['15 changed in your browser', '21 duplicates', '2 skipped']);
  });

  it('counts each of 39 rows once for Replace all', async () => {
    await chooseFile(await launchWithSample('chrome-passwords.csv'), readSample('chrome-passwords.csv'));

    await selectOption('Replace all');

    expect(screen.getByText(/^39 rows found/)).toBeOnTheScreen();
    expect(listCountTitles()).toEqual(['37 logins from this file', '2 skipped']);
  });
});

describe('a file with rows of many kinds', () => {
  beforeEach(async () => {
    adapters = await launchApp([BANK, SHOP, REFRESHED_CREDENTIAL]);
    await chooseChromeExport(adapters, [
      NEW_ROW,
      ROW_WITHOUT_PASSWORD,
      DUPLICATE_ROW,
      OUT_OF_DATE_ROW,
      ...SHARED_SIGN_IN_ROWS,
    ]);
  });

  it('counts every row once', () => {
    expect(listCountTitles()).toEqual([
      '2 new logins',
      '1 out of date in your browser',
      '1 duplicate',
      '1 address combined',
      '1 skipped',
    ]);
  });

  it.each([
    [/^2 new logins/, /Row 2 · alder\.example/],
    [/^1 skipped/, /^Row 3 · No password saved$/],
    [/^1 duplicate/, /Row 4 · Already here, no change/],
    [/^1 out of date/, /Row 5 · railway\.example/],
    [/^1 address combined/, /Row 7 · youtube\.com/],
    [/^1 not in this file/, /^Shopwell$/],
  ])('opens the list of %s', async (count, expectedRow) => {
    await pressButton(count);

    expect(screen.getByText(expectedRow)).toBeOnTheScreen();
  });

  it('merges by default, and leaves a missing credential in To do', async () => {
    await pressButton('Import and check');

    expect((await reopenVault(adapters)).credentials).toContainEqual(SHOP);
  });

  it('sets a missing credential aside on request', async () => {
    await toggleSwitch(/^Set it aside/);

    await pressButton('Import and check');

    const { credentials } = await reopenVault(adapters);
    expect(credentials.find(({ id }) => id === SHOP.id)?.status).toMatchObject({ outcome: 'siteGone' });
  });
});

describe('a row that conflicts with a refresh', () => {
  beforeEach(async () => {
    adapters = await launchApp([REFRESHED_CREDENTIAL]);
    await chooseChromeExport(adapters, [CONFLICTING_ROW]);
  });

  it.each(['Merge', 'Replace all'])('is counted as a conflict for %s', async (mode) => {
    await selectOption(mode);

    expect(listCountTitles()).toEqual(['1 differs from your refresh']);
  });

  it('leaves the refreshed password current by default', async () => {
    await pressButton('Import and check');

    expect(await getStoredPasswords()).toEqual({ Railway: REFRESHED_CREDENTIAL.password });
  });

  it('has both passwords masked', async () => {
    await pressButton(/^1 differs/);

    expect(screen.getAllByText('••••••••')).toHaveLength(2);
  });

  it('reveals both passwords on request', async () => {
    await pressButton(/^1 differs/);

    await pressButton('Show passwords for Railway');

    expect(listShownPasswords()).toEqual([REFRESHED_CREDENTIAL.password, 'Autumn2025']);
  });

  it('replaces the refreshed password once chosen', async () => {
    await pressButton(/^1 differs/);
    await selectOption(/^Use the one in the file/);
    await pressButton('Back');

    await pressButton('Import and check');

    expect(await getStoredPasswords()).toEqual({ Railway: 'Autumn2025' });
  });
});

describe('Replace all', () => {
  beforeEach(async () => {
    adapters = await launchApp([BANK, SHOP, REFRESHED_CREDENTIAL]);
    await chooseChromeExport(adapters, [NEW_ROW]);
    await selectOption('Replace all');
  });

  it('counts the removed and the retained credentials', () => {
    expect(getButton(/^2 removed/)).toBeOnTheScreen();
    expect(getButton(/^1 stays in this app/)).toBeOnTheScreen();
  });

  describe('confirmation', () => {
    beforeEach(() => pressButton('Import and check'));

    it('names the credential whose password would be lost', () => {
      expect(screen.getByText('Railway. Removing it could lock you out.')).toBeOnTheScreen();
    });

    it('retains the refreshed credential by default', async () => {
      await pressButton('Replace and check');

      expect(await getStoredPasswords()).toEqual({
        Alder: 'sunshine',
        Railway: REFRESHED_CREDENTIAL.password,
      });
    });

    it('removes the refreshed credential on request', async () => {
      await selectOption(/^Remove it too/);

      await pressButton('Replace and check');

      expect(await getStoredPasswords()).toEqual({ Alder: 'sunshine' });
    });

    it('returns to retaining it after a cancellation', async () => {
      await selectOption(/^Remove it too/);

      const sheet = within(screen.getByLabelText('Replace 3 logins?'));
      await runAndSettle(() => fireEvent.press(sheet.getByRole('button', { name: 'Cancel' })));

      expect(getButton(/^1 stays in this app/)).toBeOnTheScreen();
    });

    it('returns to the earlier queue on Undo', async () => {
      await pressButton('Replace and check');

      await pressButton('Undo');

      expect(listQueueNames()).toEqual(['Northbank', 'Shopwell', 'Railway']);
    });
  });
});

it("makes no claim about the browser for the app's own file", async () => {
  const content = `${CHROME_HEADER},${OWN_FILE_COLUMN}\n${OUT_OF_DATE_ROW},`;

  await chooseFile(await launchApp([REFRESHED_CREDENTIAL]), { name: 'copy.csv', content });

  expect(screen.getByText('Saved by this app')).toBeOnTheScreen();
  expect(listCountTitles()).toEqual(['1 out of date in this file']);
});

describe('a note that holds a login', () => {
  beforeEach(async () => {
    adapters = await launchEmptyApp();
    await chooseChromeExport(adapters, [
      `Cedar,https://cedar.example/,sam.k,dragon,"Seat 14\n${NEW_ROW}\nend"`,
    ]);
  });

  it('is reported, and its login is not counted by default', () => {
    expect(getButton(/^1 login found inside a note/)).toBeOnTheScreen();
    expect(listCountTitles()).toEqual(['1 new login']);
  });

  it('has its login imported on request', async () => {
    await toggleSwitch('Import it too');

    await pressButton('Import and check');

    expect(await getStoredPasswords()).toEqual({ Cedar: 'dragon', Alder: 'sunshine' });
  });
});

it('reports a password that LastPass may have altered', async () => {
  const content =
    'url,username,password,extra,name,grouping,fav\nhttps://alder.example/,sam.k,a&amp;b,,Alder,,0';

  await chooseFile(await launchEmptyApp(), { name: 'lastpass.csv', content });

  expect(getButton(/^LastPass may have altered 1 password/)).toBeOnTheScreen();
});
