import '../../test/stores/mockDictionary';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { CHROME_HEADER } from '../../test/fixtures/exportFiles';
import { getVault, importCsv, setUpApp, type TestApp } from '../../test/stores/testApp';
import { isOutOfDateInBrowser } from '../domain/credential/passwords';
import { EXPORT_TARGETS, type ExportTarget } from '../domain/export/exportTargets';

const NEW_PASSWORD = expect.stringMatching(/^new-/);
const BANK_EXPORT = `${CHROME_HEADER}\nBank,https://bank.example/login,ines,sunshine1,`;
const ADDRESS_VARIANTS = [
  ['http://forum.example/', 'ines'],
  ['https://forum.example/', 'ines'],
  ['https://mail.example/', 'Ines@post.example'],
  ['https://mail.example/', 'ines@post.example'],
  ['https://shop.example/', 'ines'],
  ['https://www.shop.example/', 'ines'],
];
const BITWARDEN_LINES = [
  'folder,favorite,type,name,notes,fields,reprompt,login_uri,login_username,login_password,login_totp',
  ',,login,Bare host,,,0,bare.example,ines,old-bare,',
  ',,login,App,,,0,androidapp://com.harborbank.app,ines,old-app,',
  ',,login,No URL,,,0,,ines,old-nourl,',
];

/** Imports `lines` and gives every credential a password that starts with `new-`. */
async function importAndRefresh(...lines: string[]): Promise<TestApp> {
  const app = await setUpApp();
  await importCsv(app, lines.join('\n'));
  for (const { id } of getVault(app).credentials) await app.refreshActions.markAsUpdated(id, `new-${id}`);
  return app;
}

async function saveFile(app: TestApp, target: ExportTarget): Promise<string> {
  await app.exportActions.savePasswordFile(target);
  return app.adapters.fileSaver.getSavedFiles()[0].text;
}

async function saveRows(app: TestApp, target: ExportTarget) {
  return Papa.parse(await saveFile(app, target), { header: true, skipEmptyLines: true }).data;
}

const listChecklist = (app: TestApp) => getVault(app).credentials.filter(isOutOfDateInBrowser);

it('writes each address variant with its exact origin and username', async () => {
  const app = await importAndRefresh(
    CHROME_HEADER,
    ...ADDRESS_VARIANTS.map(([url, username]) => `,${url},${username},old,`),
  );

  expect(await saveRows(app, 'chrome')).toMatchObject(
    ADDRESS_VARIANTS.map(([url, username]) => ({ url, username, password: NEW_PASSWORD })),
  );
});

it('gives Firefox the realm and the time of the save, which it needs to update a login', async () => {
  const app = await importAndRefresh(
    '"url","username","password","httpRealm","formActionOrigin","timePasswordChanged"',
    '"https://plain.example","ines","old-plain",,"https://plain.example","1600000000000"',
    '"https://router.example","admin","old-router","Router admin",,"1600000000000"',
  );
  const timePasswordChanged = String(app.clock.getTime());

  expect(await saveRows(app, 'firefox')).toMatchObject([
    { url: 'https://plain.example', password: NEW_PASSWORD, httpRealm: '', timePasswordChanged },
    { url: 'https://router.example', password: NEW_PASSWORD, httpRealm: 'Router admin', timePasswordChanged },
  ]);
});

it('gives Chrome the password without a note of 560 characters and 1,040 bytes', async () => {
  const app = await importAndRefresh(
    CHROME_HEADER,
    `,https://a.example/,ines,old,${'резервный код '.repeat(40)}`,
  );

  expect(await saveRows(app, 'chrome')).toMatchObject([{ password: NEW_PASSWORD, note: '' }]);
});

it("gives Chrome only Bitwarden's bare host, with a scheme", async () => {
  const app = await importAndRefresh(...BITWARDEN_LINES);

  expect(await saveRows(app, 'chrome')).toMatchObject([{ url: 'https://bare.example' }]);
});

it('leaves the rows that Chrome would refuse on the checklist after the import', async () => {
  const app = await importAndRefresh(...BITWARDEN_LINES);
  await saveFile(app, 'chrome');

  await app.exportActions.confirmBrowserImport(getVault(app).browserFile);

  expect(listChecklist(app).map(({ savedLogins }) => savedLogins[0].name)).toEqual(['App', 'No URL']);
});

it('writes the new password after a merge with an unknown older one', async () => {
  const app = await importAndRefresh(BANK_EXPORT);

  await importCsv(app, BANK_EXPORT.replace('sunshine1', 'OlderStill2015'));

  expect(await saveRows(app, 'chrome')).toMatchObject([{ password: NEW_PASSWORD }]);
});

it('does not write the passwords that an unclosed note swallowed', async () => {
  const app = await importAndRefresh(
    CHROME_HEADER,
    'A,https://a.example/,u,passwordA,"my note',
    'B,https://b.example/,u,passwordB,',
    'C,https://c.example/,u,passwordC,TV is 55"',
  );

  expect(await saveFile(app, 'other')).not.toContain('passwordB');
});

it("lists the 15 that differ after merging Chrome's sample, Safari's, then Chrome's again", async () => {
  const app = await setUpApp();
  const readSample = (browser: string) => readFileSync(`dev/public/samples/${browser}-passwords.csv`, 'utf8');

  await importCsv(app, readSample('chrome'));
  await importCsv(app, readSample('safari'));
  await importCsv(app, readSample('chrome'));

  expect(listChecklist(app)).toHaveLength(15);
});

describe.each(EXPORT_TARGETS)('the file for %s', (target) => {
  it('changes no credential when it is imported on the same phone', async () => {
    const app = await importAndRefresh(BANK_EXPORT);
    const [{ password, savedLogins, status }] = getVault(app).credentials;

    await importCsv(app, await saveFile(app, target));

    expect(getVault(app).credentials).toMatchObject([{ password, savedLogins, status }]);
  });

  it('does not let Replace all with the old export remove the new password after its own import', async () => {
    const app = await importAndRefresh(BANK_EXPORT);
    await importCsv(app, await saveFile(app, target));

    await importCsv(app, BANK_EXPORT, { mode: 'replace' });

    expect(listChecklist(app)).toMatchObject([{ password: NEW_PASSWORD }]);
  });

  it('restores the checklist on a new phone', async () => {
    const oldApp = await importAndRefresh(BANK_EXPORT);
    const newApp = await setUpApp();

    await importCsv(newApp, await saveFile(oldApp, target));

    expect(listChecklist(newApp)).toMatchObject([{ password: getVault(oldApp).credentials[0].password }]);
  });
});
