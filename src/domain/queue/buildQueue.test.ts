import * as fc from 'fast-check';
import { buildCredential } from '../../../test/fixtures/buildCredential';
import type { Credential } from '../credential/credential';
import { buildQueue } from './buildQueue';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

const credentialsArbitrary = fc.array(
  fc
    .record({
      name: fc.constantFrom('a', 'A', 'b'),
      password: fc.constantFrom('1234', 'Zxorbliq2019!', 'Zxorbliq2020!', 'tK7$wq2Rm#xH9vLe'),
      status: fc.constantFrom('todo', 'skipped', 'done'),
      breachCount: fc.constantFrom(0, 52),
      patternResult: fc.constantFrom('pending', 'none'),
      accountGroupId: fc.constantFrom(null, 'group'),
    })
    .map(buildCredential),
  { maxLength: 6 },
);

function listNames(overrides: Partial<Credential>[]): string[] {
  return buildQueue(overrides.map(buildCredential)).map(({ credential }) => credential.name);
}

describe('queue order', () => {
  it('ranks by risk score, then entries without findings, then done entries', () => {
    expect(
      listNames([
        { name: 'Done', status: 'done', breachCount: 900 },
        { name: 'Healthy' },
        { name: 'Weak', password: '8302' },
        { name: 'Skipped', status: 'skipped', password: 'tK7$wq2Rm#' },
        { name: 'Breached', breachCount: 1 },
      ]),
    ).toEqual(['Breached', 'Weak', 'Skipped', 'Healthy', 'Done']);
  });

  it('breaks ties by name, ignoring case and accents', () => {
    const names = ['Zoo', 'Éclair', 'bank two', 'Bank', 'apple'];

    expect(listNames(names.map((name) => ({ name })))).toEqual([
      'apple',
      'Bank',
      'bank two',
      'Éclair',
      'Zoo',
    ]);
  });

  it('breaks equal names by username', () => {
    const queue = buildQueue(['Zoe', 'amy'].map((username) => buildCredential({ username })));

    expect(queue.map(({ credential }) => credential.username)).toEqual(['amy', 'Zoe']);
  });

  it('does not depend on the order of the credentials', () => {
    fc.assert(
      fc.property(credentialsArbitrary, (credentials) => {
        expect(buildQueue([...credentials].reverse())).toEqual(buildQueue(credentials));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('rebuilding from a previous queue', () => {
  it('equals a build without it', () => {
    fc.assert(
      fc.property(
        credentialsArbitrary,
        credentialsArbitrary,
        credentialsArbitrary,
        (retained, removed, added) => {
          const credentials = [...added, ...retained];

          expect(buildQueue(credentials, buildQueue([...retained, ...removed]))).toEqual(
            buildQueue(credentials),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('returns the same item for an unaffected credential', () => {
    const [unaffected, edited] = ['A', 'B'].map((name) => buildCredential({ name }));
    const previousQueue = buildQueue([unaffected, edited]);

    const queue = buildQueue([unaffected, { ...edited, status: 'done' }], previousQueue);

    expect(queue[0]).toBe(previousQueue[0]);
  });

  it.each<Partial<Credential>>([
    { password: 'Summer2024' },
    { patternResult: 'commonPattern' },
    { username: 'zxorbliq' },
    { name: 'Zxorbliq' },
    { host: 'zxorbliq.example' },
    { breachCount: 52 },
  ])('updates the findings after the edit %j', (edit) => {
    const credential = buildCredential({ password: 'Zxorbliq2019!', patternResult: 'none' });
    const edited = { ...credential, ...edit };

    expect(buildQueue([edited], buildQueue([credential]))).toEqual(buildQueue([edited]));
  });

  it('clears the reuse of a credential when the other one is updated', () => {
    const [unchanged, updated] = ['A', 'B'].map((name) => buildCredential({ name, password: 'Summer2024' }));
    const previousQueue = buildQueue([unchanged, updated]);

    const queue = buildQueue([unchanged, { ...updated, password: 'tK7$wq2Rm#xH9vLe' }], previousQueue);

    expect(queue[0]).toMatchObject({ credential: unchanged, findings: { reusedCount: 0 }, riskScore: 60 });
  });
});
