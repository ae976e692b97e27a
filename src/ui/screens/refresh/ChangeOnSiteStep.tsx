import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Credential, PendingPassword } from '../../../domain/credential/credential';
import { getPrimaryLogin } from '../../../domain/credential/savedLogins';
import { getChangePasswordUrl, parseSite, type Site } from '../../../domain/site/site';
import { Button } from '../../components/Button';
import { Link } from '../../components/Link';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ClipboardCountdown, ClipboardLimitNote } from '../../features/ClipboardCountdown';
import { useCopyStatus } from '../../hooks/useCopyStatus';
import { useStores } from '../../hooks/useStores';
import { StepCard } from './StepCard';

function describeDestination(site: Site, name: string): { title: string; instruction?: string } {
  switch (site.kind) {
    case 'web':
      return { title: `Change it on ${site.host}` };
    case 'app':
      return {
        title: `Change it in the ${name} app`,
        instruction: 'Copy the new password, then open that app and paste it in your account settings.',
      };
    case 'other':
      return {
        title: 'No website saved',
        instruction: 'Add one, or copy the new password and change it wherever you use this login.',
      };
  }
}

export function ChangeOnSiteStep({
  credential,
  newPassword,
}: {
  credential: Credential;
  newPassword: PendingPassword;
}): ReactElement {
  const navigation = useNavigation();
  const { clipboardStore, refreshActions } = useStores();
  const { copyText } = clipboardStore.getState();
  const { id, password } = credential;
  const { name, url, username } = getPrimaryLogin(credential);
  const site = parseSite(url);
  const changePasswordUrl = getChangePasswordUrl(url);
  const { title, instruction } = describeDestination(site, name);
  const { isCopied } = newPassword;
  const isOnClipboard = useCopyStatus(newPassword.value) === 'onClipboard';

  async function copyNewPassword(openUrl?: string): Promise<void> {
    if (!(await refreshActions.copyNewPassword(id, newPassword))) return;
    AccessibilityInfo.announceForAccessibility('New password copied');
    if (openUrl) await refreshActions.openSite(openUrl);
  }

  const primaryButton =
    site.kind === 'web' ? (
      <Button
        label="Copy & Open site"
        icon="open"
        isLarge
        onPress={() => void copyNewPassword(site.openUrl)}
      />
    ) : (
      <Button label="Copy new password" icon="copy" isLarge onPress={() => void copyNewPassword()} />
    );
  const repeatButtons = (
    <Row isWrapping>
      <Button
        label="Copy again"
        variant={isOnClipboard ? 'neutral' : 'tonal'}
        icon="copy"
        isFlexible
        onPress={() => void copyNewPassword()}
      />
      {site.kind === 'web' && (
        <Button
          label="Open site"
          variant="neutral"
          icon="open"
          isFlexible
          onPress={() => void refreshActions.openSite(site.openUrl)}
        />
      )}
    </Row>
  );

  return (
    <StepCard
      number={2}
      state={isCopied ? 'complete' : 'active'}
      title={isCopied ? 'Copied' : title}
      trailing={isCopied && <ClipboardCountdown password={newPassword.value} />}
    >
      {!isCopied && instruction !== undefined && <Text color="textMuted">{instruction}</Text>}
      {isCopied && <ClipboardLimitNote />}
      <Column gap="sm">
        {isCopied ? repeatButtons : primaryButton}
        <Row isWrapping>
          {username !== '' && (
            <Button
              label="Username"
              accessibilityLabel="Copy username"
              variant="neutral"
              icon="copy"
              isFlexible
              onPress={() => void copyText(username, 'Username copied')}
            />
          )}
          <Button
            label="Current password"
            accessibilityLabel="Copy current password"
            variant="neutral"
            icon="copy"
            isFlexible
            onPress={() => void copyText(password, 'Current password copied')}
          />
        </Row>
      </Column>
      {changePasswordUrl !== null && (
        <Link
          label="Try the site’s change-password page"
          onPress={() => void copyNewPassword(changePasswordUrl)}
        />
      )}
      {site.kind === 'other' && (
        <Link label="Add a website" onPress={() => navigation.navigate('Edit', { credentialId: id })} />
      )}
    </StepCard>
  );
}
