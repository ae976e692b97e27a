import type { ChangeContext } from '../changeContext';
import type { Credential } from '../credential/credential';
import { hasUnsavedPassword } from '../credential/passwordHistory';
import { mergeCredentials } from '../import/mergeCredentials';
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
  const completionEvents = outcomes
    .filter(({ kind }) => kind === 'completed')
    .map(({ credentialId }) => createEvent(credentialId, 'updated', context));
  return { ...vault, credentials, events: [...vault.events, ...completionEvents] };
}
