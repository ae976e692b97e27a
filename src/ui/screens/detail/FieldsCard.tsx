import type { ReactElement } from 'react';
import type { Credential } from '../../../domain/credential/credential';
import { parseSite } from '../../../domain/site/site';
import { ListCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { getUsernameLabel } from '../../features/credentialLabels';
import { CopyButton, FieldRow, PasswordRow } from '../../features/FieldRow';
import { useStores } from '../../hooks/useStores';

function AddressRow({ url }: { url: string }): ReactElement {
  const { refreshActions } = useStores();
  const site = parseSite(url);
  const openButton = site.kind === 'web' && (
    <IconButton icon="open" label="Open site" onPress={() => void refreshActions.openSite(site.openUrl)} />
  );
  return (
    <FieldRow label={site.kind === 'app' ? 'Android app' : 'Website'} actions={openButton}>
      {url !== '' && (
        <Text variant="value" numberOfLines={3}>
          {site.kind === 'app' ? site.packageName : url.replace(/^https:\/\/|\/$/g, '')}
        </Text>
      )}
      {site.kind === 'other' && (
        <Text variant={url === '' ? 'value' : 'footnote'} color="textMuted">
          {url === '' ? 'No website saved' : 'This address can’t be opened. Edit it to add a website.'}
        </Text>
      )}
    </FieldRow>
  );
}

export function FieldsCard({ credential }: { credential: Credential }): ReactElement {
  const { url, username, password, note } = credential;
  return (
    <ListCard>
      <AddressRow url={url} />
      <FieldRow
        label="Username"
        actions={username !== '' && <CopyButton text={username} subject="Username" />}
      >
        <Text variant="value" color={username ? 'text' : 'textMuted'} numberOfLines={3}>
          {getUsernameLabel(credential)}
        </Text>
      </FieldRow>
      <PasswordRow label="Password" password={password} />
      {note !== '' && (
        <FieldRow label="Note" actions={<CopyButton text={note} subject="Note" />}>
          <Text numberOfLines={8}>{note}</Text>
        </FieldRow>
      )}
    </ListCard>
  );
}
