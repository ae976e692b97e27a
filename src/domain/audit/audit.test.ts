import { buildCredential, NOW } from '../../../test/fixtures/buildCredential';
import { EMPTY_VAULT, type Vault } from '../vault/vault';
import {
  createAuditRecord,
  dismissAuditResult,
  isCheckOverdue,
  recordCheckResults,
  startRerun,
} from './audit';
import type { AuditRecord } from './auditRecord';

const CONTEXT = { now: NOW, createId: () => 'audit-2' };
const DAY_MS = 24 * 60 * 60 * 1000;

function buildVault(audit: Partial<AuditRecord>, credentials = [buildCredential()]): Vault {
  return {
    ...EMPTY_VAULT,
    credentials,
    audit: { id: 'audit-1', kind: 'rerun', status: 'unfinished', newlyBreachedIds: [], ...audit },
  };
}

describe('createAuditRecord', () => {
  it.each([
    ['first', 'an empty vault', EMPTY_VAULT],
    ['first', 'a first audit whose plan is unseen', buildVault({ kind: 'first', status: 'finished' })],
    ['rerun', 'a cancelled re-run', buildVault({ status: 'cancelled' })],
    ['newPasswords', 'a finished re-run', buildVault({ status: 'finished' })],
    [
      'newPasswords',
      'a dismissed result',
      dismissAuditResult(buildVault({ kind: 'first', status: 'finished' })),
    ],
  ])('has the kind %s after %s', (expectedKind, _description, vault) => {
    expect(createAuditRecord(vault, CONTEXT).kind).toBe(expectedKind);
  });

  it('retains the new breaches of an unseen result', () => {
    const vault = buildVault({ status: 'finished', newlyBreachedIds: ['a'] });

    expect(createAuditRecord(vault, CONTEXT).newlyBreachedIds).toEqual(['a']);
  });
});

describe('startRerun', () => {
  it('makes a result pending and retains its count and time', () => {
    const { credentials } = startRerun(buildVault({}, [buildCredential({ breachCount: 52 })]), CONTEXT);

    expect(credentials[0].checks).toMatchObject({
      breachState: 'pending',
      breachCount: 52,
      breachCheckedAt: NOW,
    });
  });
});

describe('recordCheckResults', () => {
  it.each([
    ['rerun', 0, ['a']],
    ['rerun', 52, []],
    ['newPasswords', 0, ['a']],
    ['first', 0, []],
  ] as const)(
    'in a %s audit, with a known count of %i, records the new breaches %j',
    (kind, breachCount, expectedIds) => {
      const credential = buildCredential({ id: 'a', breachState: 'pending', breachCount });
      const breachResults = [{ password: credential.password, kind: 'checked', count: 60 }] as const;

      const { audit } = recordCheckResults(
        buildVault({ kind }, [credential]),
        { breachResults, patternResults: [] },
        false,
        NOW,
      );

      expect(audit?.newlyBreachedIds).toEqual(expectedIds);
    },
  );

  it('returns the same vault when nothing changes', () => {
    const vault = buildVault({}, [buildCredential({ breachState: 'pending' })]);

    expect(recordCheckResults(vault, { breachResults: [], patternResults: [] }, false, NOW)).toBe(vault);
  });
});

describe('dismissAuditResult', () => {
  it('retains an unfinished audit', () => {
    expect(dismissAuditResult(buildVault({})).audit).not.toBeNull();
  });
});

describe('isCheckOverdue', () => {
  it.each([
    [false, NOW, 30 * DAY_MS - 1],
    [true, NOW, 30 * DAY_MS],
    [false, null, 90 * DAY_MS],
  ])('is %s for a check at %s, %i ms later', (expected, oldestCheckedAt, ageMs) => {
    expect(isCheckOverdue({ oldestCheckedAt }, Date.parse(NOW) + ageMs)).toBe(expected);
  });
});
