import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { findSavedSite } from '../../../domain/refresh/changeSite';
import { getChangePasswordUrl } from '../../../domain/site/site';
import { Badge } from '../../components/Badge';
import { Callout } from '../../components/Callout';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Sheet } from '../../features/Sheet';
import { SheetButtons, SheetRows } from '../../features/SheetParts';
import { shortenHost } from '../../features/shortNames';
import { useCopyStatus } from '../../hooks/useCopyStatus';
import { useStores } from '../../hooks/useStores';

/** Shows the result in the row, because the sheet covers the notice bar. */
function CopyRow({ text, ...rowProps }: ListRowProps & { text: string }): ReactElement {
  const { clipboardStore } = useStores();
  const status = useCopyStatus(text);

  async function copyText(): Promise<void> {
    if (await clipboardStore.getState().copyText(text)) AccessibilityInfo.announceForAccessibility('Copied');
  }

  return (
    <ListRow
      {...rowProps}
      trailing={
        <>
          {status === 'onClipboard' && <Badge tone="accent" icon="check" label="Copied" />}
          {status === 'failed' && <Badge tone="warning" icon="alert" label="Not copied" />}
        </>
      }
      onPress={() => void copyText()}
    />
  );
}

export function SignInHelpSheet({ item, onClose }: { item: QueueItem; onClose: () => void }): ReactElement {
  const { refreshActions } = useStores();
  const { credential, login } = item;
  const site = findSavedSite(credential);
  const savedUrl = site.kind === 'web' ? site.openUrl : null;
  const changePasswordUrl = savedUrl === null ? null : getChangePasswordUrl(savedUrl);

  function openSite(url: string): void {
    onClose();
    void refreshActions.openSite(url);
  }

  return (
    <Sheet title="Help signing in" onClose={onClose}>
      <SheetRows>
        {login.username !== '' && (
          <CopyRow icon="username" title="Copy username" subtitle={login.username} text={login.username} />
        )}
        <CopyRow
          icon="password"
          title="Copy current password"
          subtitle="The old one, which gets you in"
          text={credential.password}
        />
        {savedUrl !== null && (
          <ListRow
            icon="open"
            tone="neutral"
            title="Open the saved address"
            subtitle={shortenHost(site.host)}
            onPress={() => openSite(savedUrl)}
          />
        )}
        {changePasswordUrl !== null && (
          <ListRow
            icon="open"
            tone="neutral"
            title="Try its change-password page"
            subtitle="A standard address that some sites have"
            onPress={() => openSite(changePasswordUrl)}
          />
        )}
      </SheetRows>
      <Callout
        tone="neutral"
        icon="help"
        title="Old password doesn’t work?"
        message="Choose “Forgot password” where you sign in, and follow the email or text it sends. When it asks for a new password, copy yours from this app."
      />
      <SheetButtons cancelLabel="Close" onCancel={onClose} />
    </Sheet>
  );
}
