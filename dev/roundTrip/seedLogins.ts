/** One line of a browser's CSV file, by column name. */
export type CsvRow = Record<string, string>;

const ADDRESS_VARIANTS: CsvRow[] = [
  { url: 'http://forum.example/', username: 'ines', password: 'old-forum' },
  { url: 'https://forum.example/', username: 'ines', password: 'old-forum' },
  { url: 'https://mail.example/', username: 'Ines@post.example', password: 'old-mail' },
  { url: 'https://mail.example/', username: 'ines@post.example', password: 'old-mail' },
  { url: 'https://shop.example/', username: 'ines', password: 'old-shop' },
  { url: 'https://www.shop.example/', username: 'ines', password: 'old-shop' },
  { url: 'https://login.shop.example/', username: 'ines', password: 'old-shop' },
  { url: 'https://shop.example/', username: 'tomas', password: 'old-other-account' },
  { url: 'https://bank.example/sign-in?next=home', username: '+447700900123', password: 'old-bank' },
  { url: 'http://192.168.1.1:8080/', username: '', password: 'old-modem' },
  { url: 'https://xn--bcher-kva.example/', username: 'inès', password: 'old "quoted", comma' },
];

export const CHROMIUM_SEED_ROWS: CsvRow[] = [
  ...ADDRESS_VARIANTS.map((row) => ({ ...row, note: '' })),
  { url: 'android://c2FtcGxl@com.harborbank.app/', username: 'ines', password: 'old-app', note: '' },
  { url: 'https://pets.example/', username: 'ines', password: 'old-pets', note: 'Answers:\n- pet: Biscuit' },
  {
    url: 'https://club.example/',
    username: 'ines',
    password: 'old-club',
    note: 'Joint, "main"\nsecond line',
  },
];

/** 560 characters and 1,040 bytes: Chromium's form accepts this note, and its import refuses it. */
export const LONG_NOTE_LOGIN = {
  url: 'https://longnote.example/',
  username: 'ines',
  password: 'old-long',
  note: 'резервный код '.repeat(40),
};

export const FIREFOX_SEED_ROWS: CsvRow[] = [
  ...ADDRESS_VARIANTS.map((row) => ({ ...row, httpRealm: '', formActionOrigin: row.url ?? '' })),
  {
    url: 'https://news.example',
    username: 'ines',
    password: 'old-news',
    httpRealm: '',
    formActionOrigin: 'https://sso.example',
  },
  {
    url: 'https://router.example',
    username: 'admin',
    password: 'old-router',
    httpRealm: 'Router admin',
    formActionOrigin: '',
  },
];
