import type { Vault } from '../vault/vault';

/** True when `text` is a current, pending, previous or generated password of `vault`. */
export function isStoredPassword({ credentials, generatorHistory }: Vault, text: string): boolean {
  const hasPassword = ({ password }: { password: string }): boolean => password === text;
  return (
    generatorHistory.some(hasPassword) ||
    credentials.some(
      (credential) =>
        hasPassword(credential) ||
        credential.pendingPassword?.value === text ||
        credential.history.some(hasPassword),
    )
  );
}
