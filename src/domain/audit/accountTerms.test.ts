import { findAccountTermReason } from './accountTerms';

const LOGIN = { url: '', name: 'Chase', host: 'chase.example', username: 'marco.kowalski' };

it.each([
  ['a 32-character password', 'tK7$wq2Rm#cH4sExH9vLe!pZ3nQb8Yd6'],
  ['a 15-character password', 'q2RmArCoxH9vLeZ'],
  ['a password in the form of Safari', 'hupvEw-marcod-qabjy1'],
])('ignores a short term that occurs by chance in %s', (_description, password) => {
  expect(findAccountTermReason(password, LOGIN)).toBeNull();
});

it.each([
  ['ch4se-summer-2024!', 'containsSiteName'],
  ['MyChaseLoginIs2024!', 'containsSiteName'],
  ['tK7$wq2RmkOwAlSkIxH9vLe', 'containsUsername'],
])('reports %s as %s', (password, expected) => {
  expect(findAccountTermReason(password, LOGIN)).toBe(expected);
});
