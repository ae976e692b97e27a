import { buildChangeContext } from '../../../../test/fixtures/buildChangeContext';
import { buildRefreshedCredential } from '../../../../test/fixtures/buildCredential';
import { parseChromeRows } from '../../../../test/fixtures/exportFiles';
import { DEFAULT_IMPORT_CHOICES, importExport } from '../../../domain/import/importExport';
import { EMPTY_VAULT } from '../../../domain/vault/vault';
import { chooseRowPassword } from './previewLists';

describe('chooseRowPassword', () => {
  const credentials = [
    buildRefreshedCredential('old'),
    buildRefreshedCredential('old', { url: 'https://railway.example/' }),
  ];
  const parsedExport = parseChromeRows(
    'Northbank,https://northbank.example/,sam.k,old,',
    'Northbank,https://www.northbank.example/,sam.k,old,',
    'Railway,https://railway.example/,sam.k,old,',
  );
  const { outcomes } = importExport(
    { ...EMPTY_VAULT, credentials },
    parsedExport,
    DEFAULT_IMPORT_CHOICES,
    buildChangeContext(),
  );
  const firstOutcome = outcomes[0]!;

  it('chooses every row of the credential that has the password', () => {
    expect(chooseRowPassword(new Set(), outcomes, firstOutcome, true)).toEqual(new Set([2, 3]));
  });

  it('declines a row of the credential that has another password', () => {
    const otherOutcome = { ...firstOutcome, row: { ...firstOutcome.row, rowNumber: 9, password: 'other' } };

    expect(chooseRowPassword(new Set([2, 3]), [...outcomes, otherOutcome], otherOutcome, true)).toEqual(
      new Set([9]),
    );
  });

  it('retains the choices of other credentials', () => {
    expect(chooseRowPassword(new Set([2, 3, 4]), outcomes, firstOutcome, false)).toEqual(new Set([4]));
  });
});
