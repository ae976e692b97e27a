import { encodeLines, parseExport } from '../../../test/fixtures/exportFiles';
import { getFormatLabel } from '../../ui/features/importMessages';

const URL = 'https://shop.example/';
const EXPORTS = [
  ['Chrome', 'name,url,username,password,note', `Shop,${URL},sam,secret,memo`],
  ['Safari', 'Title,URL,Username,Password,Notes,OTPAuth', `Shop,${URL},sam,secret,memo,TOTP`],
  [
    'Bitwarden',
    'folder,favorite,type,name,notes,fields,reprompt,login_uri,login_username,login_password,login_totp',
    `,,login,Shop,memo,,0,${URL},sam,secret,TOTP`,
  ],
  [
    '1Password',
    'Title,Url,Username,Password,OTPAuth,Favorite,Archived,Tags,Notes',
    `Shop,${URL},sam,secret,TOTP,false,false,,memo`,
  ],
  ['LastPass', 'url,username,password,totp,extra,name,grouping,fav', `${URL},sam,secret,TOTP,memo,Shop,,0`],
  [
    'Proton Pass',
    'type,name,url,email,username,password,note,totp,createTime,modifyTime,vault',
    `login,Shop,${URL},sam,,secret,memo,TOTP,1,1,Personal`,
  ],
  [
    'KeePassXC',
    'Group,Title,Username,Password,URL,Notes,TOTP,Icon,Last Modified,Created',
    `Root,Shop,sam,secret,${URL},memo,TOTP,0,,`,
  ],
  [
    'Dashlane',
    'username,username2,username3,title,password,note,url,category,otpUrl',
    `sam,,,Shop,secret,memo,${URL},,TOTP`,
  ],
];
const FIREFOX_EXPORT = [
  'Firefox',
  '"url","username","password","httpRealm","formActionOrigin","guid","timeCreated"',
  `"${URL}","sam","secret",,"","{1}","1"`,
];

describe('export formats', () => {
  it.each([
    ...EXPORTS,
    FIREFOX_EXPORT,
    ['Chrome', 'name,url,username,password', `Shop,${URL},sam,secret`],
    ['Safari', 'Title,Url,Username,Password', `Shop,${URL},sam,secret`],
  ])('detects %s from %s', (label, header, row) => {
    expect(getFormatLabel(parseExport(encodeLines(header, row)).format)).toBe(label);
  });

  it.each(EXPORTS)('reads the login of %s and discards the TOTP secret', (_label, header, row) => {
    expect(parseExport(encodeLines(header, row)).rows).toEqual([
      {
        rowNumber: 2,
        name: 'Shop',
        url: URL,
        host: 'shop.example',
        username: 'sam',
        password: 'secret',
        note: 'memo',
      },
    ]);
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
    ['a.example,192.168.1.1', 'a.example', 'memo\nOther websites: 192.168.1.1'],
    ['https://a.example/@51.5,0.12,15z', 'https://a.example/@51.5,0.12,15z', 'memo'],
    ['https://a.example/?ids=1,2', 'https://a.example/?ids=1,2', 'memo'],
  ])('uses the first URL of %j and retains the others in the note', (urlList, url, note) => {
    const bytes = encodeLines(
      'name,notes,login_uri,login_username,login_password',
      `A,memo,"${urlList}",sam,x`,
    );

    expect(parseExport(bytes).rows).toMatchObject([{ url, host: 'a.example', note }]);
  });
});
