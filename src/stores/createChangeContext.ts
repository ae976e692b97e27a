import type { ChangeContext } from '../domain/changeContext';
import type { Adapters } from '../ports';

/** Returns the context of a change that is made at the current time. */
export function createChangeContext({
  clock,
  cryptoProvider,
}: Pick<Adapters, 'clock' | 'cryptoProvider'>): ChangeContext {
  return { now: new Date(clock.getTime()).toISOString(), createId: cryptoProvider.createId };
}
