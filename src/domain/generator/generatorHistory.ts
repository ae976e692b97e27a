import type { Vault } from '../vault/vault';

const MAX_ENTRY_COUNT = 20;

/** Returns `history` with `password` first and only once, limited to the newest 20 entries. */
export function addToGeneratorHistory(
  history: Vault['generatorHistory'],
  password: string,
  now: string,
): Vault['generatorHistory'] {
  const otherEntries = history.filter((entry) => entry.password !== password);
  return [{ password, createdAt: now }, ...otherEntries].slice(0, MAX_ENTRY_COUNT);
}
