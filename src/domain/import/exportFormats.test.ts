import { encodeLines, parseExport } from '../../../test/fixtures/exportFiles';
import { OWN_FILE_COLUMN } from './exportFormats';

const URL = 'https://shop.example/';
const EXPORTS = [
  ['chrome', 'name,url,username,password,note', `Shop,${URL},sam,secret,memo`],
  ['safari', 'Title,URL,Username,Password,Notes,OTPAuth', `Shop,${URL},sam,secret,memo,TOTP`],
  [
    'bitwarden',
    'folder,favorite,type,name,notes,fields,reprompt,login_uri,login_username,login_password,login_totp',
    `,,login,Shop,memo,,0,${URL},sam,secret,TOTP`,
  ],
  [
    'onePassword',
    'Title,Url,Username,Password,OTPAuth,Favorite,Archived,Tags,Notes',
    `Shop,${URL},sam,secret,TOTP,false,false,,memo`,
  ],
  ['lastPass', 'url,username,password,totp,extra,name,grouping,fav', `${URL},sam,secret,TOTP,memo,Shop,,0`],
  [
    'protonPass',
    'type,name,url,email,username,password,note,totp,createTime,modifyTime,vault',
    `login,Shop,${URL},sam,,secret,memo,TOTP,1,1,Personal`,
  ],
  [
    'keePassXc',
    'Group,Title,Username,Password,URL,Notes,TOTP,Icon,Last Modified,Created',
    `Root,Shop,sam,secret,${URL},memo,TOTP,0,,`,
  ],
  [
    'dashlane',
    'username,username2,username3,title,password,note,url,category,otpUrl',
    `sam,,,Shop,secret,memo,${URL},,TOTP`,
  ],
  [
    'generic',
    'Name,Url,MatchUrl,Login,Pwd,Note,Folder,RfFieldsV2',
    `Shop,${URL},${URL},sam,secret,memo,/Home,"User$,,,txt,sam","Password$,,,pwd,secret"`,
  ],
  ['generic', 'Account,Login Name,Password,Web Site,Comments', `Shop,sam,secret,${URL},memo`],
  ['generic', 'site_name,website,e-mail,pass,comment', `Shop,${URL},sam,secret,memo`],
];
const FIREFOX_EXPORT = [
  'firefox',
  '"url","username","password","httpRealm","formActionOrigin","guid","timeCreated"',
  `"${URL}","sam","secret",,"","{1}","1"`,
];

describe('export formats', () => {
  it.each([
    ...EXPORTS,
    FIREFOX_EXPORT,
    ['chrome', 'name,url,username,password', `Shop,${URL},sam,secret`],
    ['safari', 'Title,Url,Username,Password', `Shop,${URL},sam,secret`],
    ['generic', 'url,username,password', `${URL},sam,secret`],
  ])('detects %s from %s', (format, header, row) => {
    expect(parseExport(encodeLines(header, row)).format).toBe(format);
  });

  it.each(EXPORTS)('reads the login of %s and discards the TOTP secret', (_format, header, row) => {
    expect(parseExport(encodeLines(header, row)).rows).toEqual([
      {
        rowNumber: 2,
        name: 'Shop',
        url: URL,
        host: 'shop.example',
        username: 'sam',
        password: 'secret',
        note: 'memo',
        httpRealm: '',
      },
    ]);
  });

  it('reads a RoboForm row with a multi-line note and surplus cells', () => {
    const bytes = encodeLines('Name,Url,Login,Pwd,Note,RfFieldsV2', `Shop,${URL},sam,secret,"a\nb",one,two`);

    expect(parseExport(bytes).rows).toMatchObject([{ password: 'secret', note: 'a\nb' }]);
  });

  it('reads the realm of a Firefox HTTP authentication login', () => {
    const bytes = encodeLines(FIREFOX_EXPORT[1], `"${URL}","sam","secret","Router admin",,"{1}","1"`);

    expect(parseExport(bytes).rows).toMatchObject([{ httpRealm: 'Router admin' }]);
  });

  it.each([
    [OWN_FILE_COLUMN, true],
    ['note', false],
  ])('with the column %s sets isOwnFile to %s', (column, expected) => {
    const bytes = encodeLines(`name,url,username,password,${column}`, `Shop,${URL},sam,secret,`);

    expect(parseExport(bytes).isOwnFile).toBe(expected);
  });

  it('names a Firefox login by its host', () => {
    const { rows } = parseExport(encodeLines(...FIREFOX_EXPORT.slice(1)));

    expect(rows).toMatchObject([{ name: 'shop.example', username: 'sam', password: 'secret' }]);
  });

  it.each([
    [
      'https://a.example/,https://b.example/',
      'https://a.example/',
      'memo\nOther websites: https://b.example/',
    ],
    ['a.example, b.example, c.example', 'a.example', 'memo\nOther websites: b.example, c.example'],
    [
      'androidapp://com.shop.app,https://a.example/',
      'https://a.example/',
      'memo\nOther websites: androidapp://com.shop.app',
    ],
    ['iosapp://com.shop.app, a.example', 'a.example', 'memo\nOther websites: iosapp://com.shop.app'],
    ['a.example,192.168.1.1', 'a.example', 'memo\nOther websites: 192.168.1.1'],
    ['https://a.example/@51.5,0.12,15z', 'https://a.example/@51.5,0.12,15z', 'memo'],
    ['https://a.example/?ids=1,2', 'https://a.example/?ids=1,2', 'memo'],
  ])('uses the first website of %j and retains the others in the note', (urlList, url, note) => {
    const bytes = encodeLines(
      'name,notes,login_uri,login_username,login_password',
      `A,memo,"${urlList}",sam,x`,
    );

    expect(parseExport(bytes).rows).toMatchObject([{ url, host: 'a.example', note }]);
  });
});
