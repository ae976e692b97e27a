import type { Credential } from '../credential/credential';

export type BreachResult =
  { password: string; kind: 'checked'; count: number } | { password: string; kind: 'error' };

export interface PatternResult {
  password: string;
  result: Credential['patternResult'];
}

/** Matches by password value, so that a result never applies to a password that replaced the checked one. */
function applyByPassword<Result extends { password: string }>(
  credentials: readonly Credential[],
  results: readonly Result[],
  applyResult: (credential: Credential, result: Result) => Credential,
): Credential[] {
  const resultByPassword = new Map(results.map((result) => [result.password, result]));
  return credentials.map((credential) => {
    const result = resultByPassword.get(credential.password);
    return result === undefined ? credential : applyResult(credential, result);
  });
}

/** Returns `credentials` with `results` recorded. An error keeps the known count and its check time. */
export function applyBreachResults(
  credentials: readonly Credential[],
  results: readonly BreachResult[],
  now: string,
): Credential[] {
  return applyByPassword(credentials, results, (credential, result) => {
    if (result.kind === 'checked') {
      return { ...credential, breachState: 'checked', breachCount: result.count, breachCheckedAt: now };
    }
    return credential.breachState === 'error' ? credential : { ...credential, breachState: 'error' };
  });
}

/** Returns `credentials` with `results` recorded. */
export function applyPatternResults(
  credentials: readonly Credential[],
  results: readonly PatternResult[],
): Credential[] {
  return applyByPassword(credentials, results, (credential, { result }) =>
    credential.patternResult === result ? credential : { ...credential, patternResult: result },
  );
}
