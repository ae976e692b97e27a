import * as v from 'valibot';
import { VERSION_1_VAULT } from '../../../test/fixtures/storedDataVersion1Vault';
import { vaultSchema } from './vault';

it('reads a vault in which every number was stored as non-finite', () => {
  const storedText = JSON.stringify(VERSION_1_VAULT, (_key, value) =>
    typeof value === 'number' ? NaN : value,
  );

  expect(v.parse(vaultSchema, JSON.parse(storedText))).toMatchObject({
    credentials: [{ breachCount: 1, passwordPolicy: { maxLength: 12 } }, { breachCount: 1 }],
    generatorSettings: { length: 20, words: 5 },
    clipboardDeadline: { copiedAt: 0 },
  });
});
