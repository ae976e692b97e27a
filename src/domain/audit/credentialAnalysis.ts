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
function createAnalysis(credential: Credential, strength: PasswordStrength): CredentialAnalysis {
  const { password, patternResult } = credential;
  if (patternResult === 'pending') return { strength, baseWord: null, guessableReason: null };

  const patternReason = patternResult === 'none' ? null : patternResult;
  const guessableReason = strength.weak ? null : (findAccountTermReason(credential) ?? patternReason);
  return { strength, baseWord: extractBaseWord(password), guessableReason };
}

/** Retains the parts of the analysis of `previous`, an earlier state of `credential`, whose inputs are unchanged. */
export function analyzeCredential(credential: Credential, previous?: AnalyzedCredential): AnalyzedCredential {
  if (previous?.credential.password !== credential.password) {
    return { credential, analysis: createAnalysis(credential, assessPasswordStrength(credential.password)) };
  }
  const isCurrent =
    previous.credential.patternResult === credential.patternResult &&
    previous.credential.username === credential.username &&
    previous.credential.name === credential.name &&
    previous.credential.host === credential.host;
  const analysis = isCurrent ? previous.analysis : createAnalysis(credential, previous.analysis.strength);
  return { credential, analysis };
}
