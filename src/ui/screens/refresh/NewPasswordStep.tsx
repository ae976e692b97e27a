import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { PendingPassword } from '../../../domain/credential/credential';
import { rateStrength } from '../../../domain/generator/strength';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Link } from '../../components/Link';
import { PasswordText } from '../../components/PasswordText';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsNarrowLayout } from '../../components/useIsNarrowLayout';
import { useStores } from '../../hooks/useStores';
import { describePolicy } from './refreshMessages';
import { StepCard } from './StepCard';
import type { RefreshFlow } from './useRefreshFlow';

interface Props {
  flow: RefreshFlow;
  newPassword: PendingPassword;
  onOpenOptions: () => void;
}

export function NewPasswordStep({ flow, newPassword, onOpenOptions }: Props): ReactElement {
  const navigation = useNavigation();
  const { refreshActions } = useStores();
  const isNarrow = useIsNarrowLayout();
  const { credential, service } = flow.item;
  const { value, isCopied } = newPassword;
  const isOwn = newPassword.kind === 'entered';
  const policy = isOwn ? null : credential.passwordPolicy;
  const followsSettings = !isCopied && !isOwn && policy === null;
  const hasWeakSettings = followsSettings && rateStrength(value).level === 1;

  function renderTrailing(): ReactElement {
    if (!followsSettings) {
      return (
        <Text variant="footnote" color="textMuted">
          Safe in this app
        </Text>
      );
    }
    if (service?.isTypedOnDevices && !hasWeakSettings) {
      const makeEasyToType = (): void =>
        void flow.offerUndo(
          refreshActions.setPasswordPolicy(credential.id, { kind: 'easyToType' }),
          'New password made',
        );
      return <Link label="Make it easy to type" onPress={makeEasyToType} />;
    }
    return <Link label="Generator settings" onPress={() => navigation.navigate('GeneratorSettings')} />;
  }

  return (
    <StepCard
      number={1}
      state={isCopied ? 'complete' : 'active'}
      title={isOwn ? 'Your password' : 'New password'}
      trailing={renderTrailing()}
    >
      <PasswordText password={value} />
      {!isCopied && (
        <>
          {policy && (
            <Text variant="footnote" color="textMuted">
              {describePolicy(policy)}
            </Text>
          )}
          {hasWeakSettings && (
            <Callout
              tone="warning"
              icon="weak"
              message="Your generator settings make weak passwords. Open them and choose Strong."
            />
          )}
          <Row isWrapping>
            <Button
              label="Regenerate"
              variant="neutral"
              icon={isNarrow ? undefined : 'refresh'}
              isFlexible
              isRepeatable
              onPress={() => void refreshActions.regeneratePassword(credential.id)}
            />
            <Button
              label="Other options"
              variant="neutral"
              icon={isNarrow ? undefined : 'options'}
              isFlexible
              onPress={onOpenOptions}
            />
          </Row>
        </>
      )}
    </StepCard>
  );
}
