import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Credential, PasswordPolicy, PendingPassword } from '../../../domain/credential/credential';
import { rateStrength } from '../../../domain/generator/strength';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { IconButton } from '../../components/IconButton';
import { Link } from '../../components/Link';
import { PasswordText } from '../../components/PasswordText';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { StrengthMeter } from '../../features/StrengthMeter';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme/tokens';
import { StepCard } from './StepCard';

interface Props {
  credential: Credential;
  newPassword: PendingPassword;
  onUseOwn: () => void;
  onEditRules: () => void;
}

function describePolicy({ maxLength, symbols }: PasswordPolicy): string {
  return `Made to fit this site: ${maxLength} characters, with ${symbols === '' ? 'no symbols' : `only “${symbols}” for symbols`}.`;
}

export function NewPasswordStep({ credential, newPassword, onUseOwn, onEditRules }: Props): ReactElement {
  const navigation = useNavigation();
  const { refreshActions } = useStores();
  const { value, isCopied, optionsKey } = newPassword;
  const isOwn = optionsKey === null;
  const policy = isOwn ? null : credential.passwordPolicy;
  const isWeak = rateStrength(value).level === 1;
  const hasEarlierCandidate = credential.history.some(
    ({ kind, password }) => kind === 'candidate' && password !== value,
  );

  const settingsLink = policy ? (
    <Link label="Site rules" onPress={onEditRules} />
  ) : (
    <Link label="Generator settings" onPress={() => navigation.navigate('GeneratorSettings')} />
  );
  const regeneratePassword = (): void => void refreshActions.regeneratePassword(credential.id);
  const savedLabel = (
    <Row gap="xs" style={isCopied && styles.savedLabelWithButton}>
      <Text variant="footnote" color="textMuted">
        Saved in this app
      </Text>
      {isCopied && <IconButton icon="refresh" label="Regenerate" onPress={regeneratePassword} />}
    </Row>
  );

  return (
    <StepCard
      number={1}
      state={isCopied ? 'complete' : 'active'}
      title={isOwn ? 'Your own password' : 'New password'}
      trailing={isCopied || isOwn ? savedLabel : settingsLink}
    >
      <PasswordText password={value} />
      {!isCopied && (
        <>
          <StrengthMeter password={value} />
          {policy && <Callout tone="accent" icon="short" message={describePolicy(policy)} />}
          {isWeak && !isOwn && !policy && (
            <Callout
              tone="warning"
              icon="weak"
              message="Your generator settings make weak passwords. Open them and choose Strong."
            />
          )}
          <Row isWrapping>
            <Button
              label="Regenerate"
              variant="tonal"
              icon="refresh"
              isFlexible
              onPress={regeneratePassword}
            />
            <Button label="Use my own" variant="tonal" icon="edit" isFlexible onPress={onUseOwn} />
          </Row>
          {hasEarlierCandidate && (
            <Link
              label="See the passwords you tried before"
              onPress={() => navigation.navigate('History', { credentialId: credential.id })}
            />
          )}
        </>
      )}
    </StepCard>
  );
}

// The button's touch area extends into the card's padding.
const styles = StyleSheet.create({
  savedLabelWithButton: { marginVertical: -SPACING.sm, marginRight: -SPACING.md },
});
