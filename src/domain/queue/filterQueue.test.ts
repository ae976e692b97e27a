import { buildCredential } from '../../../test/fixtures/buildCredential';
import { buildQueue } from './buildQueue';
import { filterQueue } from './filterQueue';

const QUEUE = buildQueue([
  buildCredential({ name: 'Café', host: 'beans.example', username: 'amy', password: 'secret' }),
  buildCredential({ name: 'Mail', host: 'postbox.example', username: 'Zoe', status: 'skipped' }),
  buildCredential({ name: 'Shop', host: 'market.example', username: 'amy', status: 'done' }),
]);

describe('filterQueue', () => {
  it.each([
    ['all', '', ['Café', 'Mail', 'Shop']],
    ['todo', '', ['Café']],
    ['skipped', '', ['Mail']],
    ['done', '', ['Shop']],
    ['all', 'SHO', ['Shop']],
    ['all', 'postbox', ['Mail']],
    ['all', ' zoe ', ['Mail']],
    ['all', 'cafe', ['Café']],
    ['all', 'CAFÉ', ['Café']],
    ['done', 'amy', ['Shop']],
    ['all', 'secret', []],
    ['all', 'shopamy', []],
    ['all', '.*', []],
  ])('with the filter %s and the query "%s" returns %j', (filter, query, expected) => {
    expect(filterQueue(QUEUE, filter, query).map(({ credential }) => credential.name)).toEqual(expected);
  });
});
