import type { ReactElement } from 'react';
import type { Credential } from '../../domain/credential/credential';
import { hasUnsavedPassword } from '../../domain/credential/passwords';
import { Callout } from '../components/Callout';
import { formatCount } from '../formatCount';

/** Says how many refreshed or copied passwords of `credentials` a deletion would destroy. */
export function UnsavedPasswordsWarning({
  credentials,
}: {
  credentials: readonly Credential[];
}): ReactElement | null {
  const unsavedCount = credentials.filter(hasUnsavedPassword).length;
  if (unsavedCount === 0) return null;
  return (
    <Callout
      tone="danger"
      icon="alert"
      title={`${formatCount(unsavedCount, 'new password exists', 'new passwords exist')} only in this app`}
      message={`Unless your browser saved ${unsavedCount === 1 ? 'it' : 'them'} too, deleting could lock you out.`}
    />
  );
}
