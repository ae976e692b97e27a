import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import type { PendingPassword } from '../../../domain/credential/credential';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { isAwaitingEmail } from '../../../domain/queue/credentialLists';
import { findChangeSite } from '../../../domain/refresh/changeSite';
import type { Site } from '../../../domain/site/site';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ClipboardCountdown, ClipboardLimitNote } from '../../features/ClipboardCountdown';
import { shortenHost } from '../../features/shortNames';
import { useCopyStatus } from '../../hooks/useCopyStatus';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme/tokens';
import { getShortName } from './refreshMessages';
import { SignInHelpSheet } from './SignInHelpSheet';
import { StepCard } from './StepCard';

function describeSite(site: Site, item: QueueItem): string {
  switch (site.kind) {
    case 'web':
      return `Change it on ${getShortName(item, 'the site')}`;
    case 'app':
      return `Change it in the ${getShortName(item, 'Android')} app`;
    case 'other':
      return 'No website saved';
  }
}

function describeSignIn(site: Site, { credential }: QueueItem): ReactNode {
  if (isAwaitingEmail(credential)) return 'Open the link in the reset email.';
  if (site.kind === 'other') return 'Go to where you use this login.';
  return (
    <>
      Sign in with your <Text variant="footnoteStrong">old</Text> password.
    </>
  );
}

function Instructions({ site, item }: { site: Site; item: QueueItem }): ReactElement {
  const lines = {
    a: describeSignIn(site, item),
    b: 'Paste the new one where it asks.',
    c: 'Come back here.',
  };
  return (
    <Column style={styles.instructions}>
      {Object.entries(lines).map(([letter, line]) => (
        <Row key={letter} accessible>
          <Text aria-hidden variant="footnoteStrong" color="textMuted" style={styles.letter}>
            {letter}
          </Text>
          <Text variant="footnote">{line}</Text>
        </Row>
      ))}
    </Column>
  );
}

export function ChangeOnSiteStep({
  item,
  newPassword,
}: {
  item: QueueItem;
  newPassword: PendingPassword;
}): ReactElement {
  const navigation = useNavigation();
  const { refreshActions } = useStores();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  // A copy is stored before it is made, and the clipboard's status is out of date in between.
  const [isCopying, setIsCopying] = useState(false);
  const credentialId = item.credential.id;
  const site = findChangeSite(item.credential);
  const { isCopied, value } = newPassword;
  const copyStatus = useCopyStatus(value);
  const isOnClipboard = isCopied && copyStatus === 'onClipboard';

  async function copyNewPassword(openUrl?: string): Promise<void> {
    setIsCopying(true);
    const isWritten = await refreshActions
      .copyNewPassword(credentialId, newPassword)
      .finally(() => setIsCopying(false));
    if (!isWritten) return;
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
  const copiedTitle = isOnClipboard ? 'Copied' : 'Change it';

  return (
    <StepCard
      number={2}
      state={isCopied && copyStatus !== 'failed' ? 'complete' : 'active'}
      title={isCopied ? copiedTitle : describeSite(site, item)}
      subtitle={site.kind === 'web' ? shortenHost(site.host) : undefined}
      trailing={isCopied && (isOnClipboard || !isCopying) && <ClipboardCountdown password={value} />}
    >
      {!isCopied && <Instructions site={site} item={item} />}
      {isOnClipboard && <ClipboardLimitNote />}
      <Column style={styles.buttons}>
        {isCopied ? repeatButtons : primaryButton}
        <Row gap="xs" isWrapping>
          <Button
            label="Need help signing in?"
            variant="text"
            isFlexible
            onPress={() => setIsHelpOpen(true)}
          />
          {site.kind === 'other' && (
            <Button
              label="Add a website"
              variant="text"
              isFlexible
              onPress={() => navigation.navigate('Edit', { credentialId })}
            />
          )}
        </Row>
      </Column>
      {isHelpOpen && <SignInHelpSheet item={item} onClose={() => setIsHelpOpen(false)} />}
    </StepCard>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: 2 },
  letter: { flexShrink: 0, minWidth: SPACING.md },
  // The last button's touch area extends into the card's padding.
  buttons: { marginBottom: -SPACING.md },
});
