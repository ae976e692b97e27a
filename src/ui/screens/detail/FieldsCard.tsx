import type { ReactElement } from 'react';
import { joinAllNotes } from '../../../domain/credential/savedLogins';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { parseSite } from '../../../domain/site/site';
import { ListCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { WrappingText } from '../../components/WrappingText';
import { getUsernameLabel } from '../../features/credentialLabels';
import { CopyButton, FieldRow, PasswordRow } from '../../features/FieldRow';
import { useStores } from '../../hooks/useStores';
import { NoteRow } from './NoteRow';

const ORIGIN_PATTERN = /^https?:\/\/[^/?#]*/;

/** The host says which site this is, so only the path is ever cut. */
function WebAddress({ openUrl }: { openUrl: string }): ReactElement {
  const origin = ORIGIN_PATTERN.exec(openUrl)?.[0] ?? '';
  const path = openUrl.slice(origin.length);
  return (
    <>
      <WrappingText variant="value">{origin.replace('https://', '')}</WrappingText>
      {path.length > 1 && (
        <Text variant="footnote" color="textMuted" numberOfLines={1}>
          {path}
        </Text>
      )}
    </>
  );
}

function AddressRow({ url }: { url: string }): ReactElement {
  const { refreshActions } = useStores();
  const site = parseSite(url);
  const openButton = site.kind === 'web' && (
    <IconButton icon="open" label="Open site" onPress={() => void refreshActions.openSite(site.openUrl)} />
  );
  return (
    <FieldRow label={site.kind === 'app' ? 'Android app' : 'Website'} actions={openButton}>
      {site.kind === 'web' && <WebAddress openUrl={site.openUrl} />}
      {site.kind !== 'web' && url !== '' && (
        <WrappingText variant="value" numberOfLines={3}>
          {site.kind === 'app' ? site.packageName : url}
        </WrappingText>
      )}
      {site.kind === 'other' && (
        <Text variant={url === '' ? 'value' : 'footnote'} color="textMuted">
          {url === '' ? 'No website saved' : 'This address can’t be opened. Edit it to add a website.'}
        </Text>
      )}
    </FieldRow>
  );
}

export function FieldsCard({ item: { credential, login } }: { item: QueueItem }): ReactElement {
  const { url, username } = login;
  const note = joinAllNotes(credential).trimEnd();
  return (
    <ListCard>
      <AddressRow url={url} />
      <FieldRow
        label="Username"
        actions={username !== '' && <CopyButton text={username} subject="Username" />}
      >
        <WrappingText variant="value" color={username ? 'text' : 'textMuted'} numberOfLines={3}>
          {getUsernameLabel(login)}
        </WrappingText>
      </FieldRow>
      <PasswordRow label="Password" password={credential.password} />
      {note !== '' && <NoteRow note={note} />}
    </ListCard>
  );
}
