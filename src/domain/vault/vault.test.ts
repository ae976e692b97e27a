import * as v from 'valibot';
import { buildCredential, buildHistoryEntry } from '../../../test/fixtures/buildCredential';
import { EMPTY_VAULT, vaultSchema } from './vault';

it('reads a vault in which every number was stored as non-finite', () => {
  const credentials = [
    buildCredential({ passwordPolicy: { kind: 'siteRules', maxLength: 16, symbols: '' } }),
    buildCredential({
      passwordPolicy: { kind: 'digitsOnly', length: 4 },
      history: [buildHistoryEntry('old')],
    }),
  ];
  const vault = { ...EMPTY_VAULT, credentials, clipboardDeadline: { textDigest: 'A', copiedAt: 1 } };
  const storedText = JSON.stringify(vault, (_key, value) => (typeof value === 'number' ? NaN : value));

  expect(v.parse(vaultSchema, JSON.parse(storedText))).toMatchObject({
    credentials: [
      { checks: { breachCount: 1 }, passwordPolicy: { maxLength: 12 } },
      { history: [{ breachCount: 1 }], passwordPolicy: { length: 6 } },
    ],
    generatorSettings: { length: 20, words: 5 },
    clipboardDeadline: { copiedAt: 0 },
  });
});
