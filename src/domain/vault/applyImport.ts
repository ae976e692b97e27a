import type { ChangeContext } from '../changeContext';
import { getAccountId } from '../credential/accountId';
import type { Credential } from '../credential/credential';
import { hasUnsavedPassword } from '../credential/passwordHistory';
import { mergeCredentials, type MergeOutcome } from '../import/mergeCredentials';
import type { ParsedExport } from '../import/parsedExport';
import type { Vault } from './vault';
import { createEvent } from './vaultChanges';

/** `replaceSaved` retains the entries whose refreshed or copied passwords exist only in this app. */
export type ImportMode = 'merge' | 'replaceSaved' | 'replaceAll';

function selectRetainedCredentials(credentials: Credential[], mode: ImportMode): Credential[] {
  switch (mode) {
    case 'merge':
      return credentials;
    case 'replaceSaved':
      return credentials.filter(hasUnsavedPassword);
    case 'replaceAll':
      return [];
  }
}

/** Returns one credential id for each account whose refresh `outcomes` complete. */
function listCompletedAccounts(
  credentials: readonly Credential[],
  outcomes: readonly MergeOutcome[],
): string[] {
  const completedIds = new Set(
    outcomes.filter(({ kind }) => kind === 'completed').map(({ credentialId }) => credentialId),
  );
  const credentialIdsByAccount = new Map(
    credentials
      .filter(({ id }) => completedIds.has(id))
      .map((credential) => [getAccountId(credential), credential.id]),
  );
  return [...credentialIdsByAccount.values()];
}

/** Returns `vault` with the rows of `parsedExport`, and an event for each refresh that they complete. */
export function applyImport(
  vault: Vault,
  parsedExport: ParsedExport,
  mode: ImportMode,
  context: ChangeContext,
): Vault {
  const { credentials, outcomes } = mergeCredentials(
    selectRetainedCredentials(vault.credentials, mode),
    parsedExport,
    context,
  );
  const completionEvents = listCompletedAccounts(credentials, outcomes).map((credentialId) =>
    createEvent(credentialId, 'updated', context),
  );
  return { ...vault, credentials, events: [...vault.events, ...completionEvents] };
}
