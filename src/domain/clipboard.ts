import type { Vault } from './vault/vault';

export const CLIPBOARD_TIMEOUT_MS = 60_000;

/** Returns the milliseconds until text copied at `copiedAt` expires; 0 also when the clock moved back. */
export function getRemainingClipboardTime(copiedAt: number, time: number): number {
  return time < copiedAt ? 0 : Math.max(0, copiedAt + CLIPBOARD_TIMEOUT_MS - time);
}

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
