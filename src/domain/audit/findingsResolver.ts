import type { AnalyzedCredential } from './credentialAnalysis';
import type { Findings } from './findings';
import { createSharedValueCounter } from './sharedValueCounter';

/** Returns the findings of `entry`. Returns `previousFindings`, of the same entry, when they still hold. */
type FindingsResolver = (entry: AnalyzedCredential, previousFindings?: Findings) => Findings;

/** Counts the passwords and base words of `entries`, and returns the resolver for any one of them. */
export function createFindingsResolver(entries: readonly AnalyzedCredential[]): FindingsResolver {
  const passwordCounter = createSharedValueCounter();
  const baseWordCounter = createSharedValueCounter();
  for (const { credential, analysis } of entries) {
    passwordCounter.addValue(credential.password, credential.accountGroupId);
    if (analysis.baseWord !== null) baseWordCounter.addValue(analysis.baseWord, credential.accountGroupId);
  }

  return ({ credential, analysis }, previousFindings) => {
    const { password, accountGroupId, breachCount } = credential;
    const { strength, baseWord } = analysis;
    const reusedCount = passwordCounter.countOtherCredentials(password, accountGroupId);

    let { guessableReason } = analysis;
    if (guessableReason === null && baseWord !== null && !strength.weak) {
      // Identical passwords share the base word too, so only a higher count implies a different password.
      const isShared = baseWordCounter.countOtherCredentials(baseWord, accountGroupId) > reusedCount;
      guessableReason = isShared ? 'sharedBaseWord' : null;
    }

    if (
      previousFindings?.reusedCount === reusedCount &&
      previousFindings.guessableReason === guessableReason
    ) {
      return previousFindings;
    }
    const { weak, short, noSpecial, entropyBits } = strength;
    const guessable = guessableReason !== null;
    return { breachCount, weak, short, noSpecial, guessable, guessableReason, reusedCount, entropyBits };
  };
}
