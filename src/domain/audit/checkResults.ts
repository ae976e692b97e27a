import type { Credential, PasswordChecks } from '../credential/credential';

export type BreachResult =
  { password: string; kind: 'checked'; count: number } | { password: string; kind: 'error' };

export interface PatternResult {
  password: string;
  result: PasswordChecks['patternResult'];
}

/** Matches by password value, so that a result never applies to a password that replaced the checked one. */
function applyByPassword<Result extends { password: string }>(
  credentials: readonly Credential[],
  results: readonly Result[],
  applyResult: (checks: PasswordChecks, result: Result) => PasswordChecks,
): Credential[] {
  const resultByPassword = new Map(results.map((result) => [result.password, result]));
  return credentials.map((credential) => {
    const result = resultByPassword.get(credential.password);
    const checks = result === undefined ? credential.checks : applyResult(credential.checks, result);
    return checks === credential.checks ? credential : { ...credential, checks };
  });
}

/** Returns `credentials` with `results` recorded. An error keeps the known count and its check time. */
export function applyBreachResults(
  credentials: readonly Credential[],
  results: readonly BreachResult[],
  now: string,
): Credential[] {
  return applyByPassword(credentials, results, (checks, result) => {
    if (result.kind === 'checked') {
      return { ...checks, breachState: 'checked', breachCount: result.count, breachCheckedAt: now };
    }
    return checks.breachState === 'error' ? checks : { ...checks, breachState: 'error' };
  });
}

/** Returns `credentials` with `results` recorded. */
export function applyPatternResults(
  credentials: readonly Credential[],
  results: readonly PatternResult[],
): Credential[] {
  return applyByPassword(credentials, results, (checks, { result }) =>
    checks.patternResult === result ? checks : { ...checks, patternResult: result },
  );
}

/** Gives each of `credentials` the results of one of `sources` with its password, where those are newer. */
export function shareCheckResults(
  credentials: readonly Credential[],
  sources: readonly Credential[],
): Credential[] {
  const checkedSources = sources.filter(({ checks }) => checks.breachCheckedAt !== null);
  // ISO 8601 times in UTC compare as strings.
  return applyByPassword(credentials, checkedSources, (checks, source) =>
    (source.checks.breachCheckedAt ?? '') > (checks.breachCheckedAt ?? '') ? source.checks : checks,
  );
}
