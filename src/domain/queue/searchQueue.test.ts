import { buildCredential, buildSavedLogin } from '../../../test/fixtures/buildCredential';
import { buildQueue } from './buildQueue';
import { searchQueue } from './searchQueue';

const QUEUE = buildQueue([
  buildCredential({
    savedLogins: [
      buildSavedLogin({ name: 'Northbank', url: 'https://www.northbank.example/login', username: 'sam.k' }),
      buildSavedLogin({ name: 'Cards', url: 'https://cards.nb.example/', username: 'sam.k' }),
    ],
  }),
  buildCredential({ name: 'Café Crème', url: 'https://cafe.example/', username: 'kim', password: 'secret' }),
  buildCredential({ name: 'idmsa.apple.com', url: 'https://idmsa.apple.com/', username: 'kim' }),
]);

it.each([
  ['northbank sam', ['Northbank']],
  ['north bank', ['Northbank']],
  ['northbank.example/login', ['Northbank']],
  ['HTTPS://www.Northbank.example/other?page=1', ['Northbank']],
  ['www.northbank.example', ['Northbank']],
  ['cards.nb', ['Northbank']],
  ['CREME', ['Café Crème']],
  ['apple account', ['Apple Account']],
  ['northbank kim', []],
  ['secret', []],
])('returns for the query %j the items %j', (query, expected) => {
  expect(searchQueue(QUEUE, query).map(({ displayName }) => displayName)).toEqual(expected);
});

it('returns the queue for a blank query', () => {
  expect(searchQueue(QUEUE, '  ')).toEqual(QUEUE);
});
