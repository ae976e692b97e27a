import type { Credential } from '../credential/credential';
import { findAccountTermReason } from './accountTerms';
import { extractBaseWord } from './baseWord';
import type { GuessableReason } from './findings';
import { assessPasswordStrength, type PasswordStrength } from './passwordStrength';

/** The part of the audit that depends on one credential alone, and so can be cached with it. */
interface CredentialAnalysis {
  strength: PasswordStrength;
  /** Null while the pattern check is pending. */
  baseWord: string | null;
  /** Any reason but `sharedBaseWord`. Null for a weak password and while the pattern check is pending. */
  guessableReason: GuessableReason | null;
}

export interface AnalyzedCredential {
  credential: Credential;
  analysis: CredentialAnalysis;
}

/** Defers all Guessable work until the pattern check has finished, so that it never delays the first queue. */
export function analyzeCredential(credential: Credential): AnalyzedCredential {
  const { password, patternResult } = credential;
  const strength = assessPasswordStrength(password);
  if (patternResult === 'pending') {
    return { credential, analysis: { strength, baseWord: null, guessableReason: null } };
  }

  const patternReason = patternResult === 'none' ? null : patternResult;
  const guessableReason = strength.weak ? null : (findAccountTermReason(credential) ?? patternReason);
  return { credential, analysis: { strength, baseWord: extractBaseWord(password), guessableReason } };
}

/** As `analyzeCredential`, but retains the analysis of `previous` when no field that it reads has changed. */
export function reanalyzeCredential(
  credential: Credential,
  previous?: AnalyzedCredential,
): AnalyzedCredential {
  const isCurrent =
    previous !== undefined &&
    previous.credential.password === credential.password &&
    previous.credential.patternResult === credential.patternResult &&
    previous.credential.username === credential.username &&
    previous.credential.name === credential.name &&
    previous.credential.host === credential.host;
  return isCurrent ? { credential, analysis: previous.analysis } : analyzeCredential(credential);
}
