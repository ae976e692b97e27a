import type { Credential, PasswordPolicy, PendingPassword } from '../credential/credential';
import { generateForSite, getOptionsKey } from '../generator/generatePassword';
import type { GeneratorSettings } from '../generator/generatorSettings';
import type { RandomSource } from '../generator/random';

export function generatePendingPassword(
  settings: GeneratorSettings,
  policy: PasswordPolicy | null,
  getRandomUint32: RandomSource,
): PendingPassword {
  return {
    kind: 'generated',
    value: generateForSite(settings, policy, getRandomUint32),
    isCopied: false,
    optionsKey: getOptionsKey(settings, policy),
  };
}

/** True when `credential` has no pending password, or an uncopied one from other generator options. */
export function needsPendingPassword(
  { pendingPassword, passwordPolicy }: Credential,
  settings: GeneratorSettings,
): boolean {
  if (pendingPassword === null) return true;
  if (pendingPassword.kind === 'entered' || pendingPassword.isCopied) return false;
  return pendingPassword.optionsKey !== getOptionsKey(settings, passwordPolicy);
}
