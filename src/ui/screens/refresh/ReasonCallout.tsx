import type { ReactElement } from 'react';
import { isChecked } from '../../../domain/credential/credential';
import { needsChange } from '../../../domain/plan/buildPlan';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Row } from '../../components/Stack';
import { formatNumber } from '../../formatCount';
import { useStores, useVaultState } from '../../hooks/useStores';
import { describeReason, findPlanStep } from './refreshMessages';
import type { RefreshFlow } from './useRefreshFlow';

function KeepButtons({ flow: { item, finishRefresh } }: { flow: RefreshFlow }): ReactElement {
  const { credentialActions } = useStores();
  const strongItems = useVaultState(({ plan }) => plan.strongItems);
  const strongCount = formatNumber(strongItems.length);
  const isOneOfSeveral =
    strongItems.length > 1 && strongItems.some(({ credential }) => credential.id === item.credential.id);
  return (
    <Row isWrapping>
      <Button
        label="Keep this password"
        variant="raised"
        isFlexible
        onPress={() =>
          void finishRefresh(() => credentialActions.keepCredential(item), `${item.displayName} kept`)
        }
      />
      {isOneOfSeveral && (
        <Button
          label={`Keep all ${strongCount}`}
          accessibilityLabel={`Keep all ${strongCount} strong passwords`}
          variant="raised"
          isFlexible
          onPress={() =>
            void finishRefresh(
              credentialActions.keepStrongCredentials,
              `${strongCount} strong passwords kept`,
            )
          }
        />
      )}
    </Row>
  );
}

/** Says in one sentence why this credential needs a new password, or that it does not. */
export function ReasonCallout({ flow }: { flow: RefreshFlow }): ReactElement {
  const { item } = flow;
  const { credential, findings } = item;
  const step = useVaultState(({ plan }) => findPlanStep(plan, credential.id));

  if (credential.status.kind === 'skipped' && credential.status.reason === 'awaitingEmail') {
    const message = 'You were waiting for a reset email. Open its link and paste this new password.';
    return <Callout tone="accent" icon="mail" message={message} />;
  }
  if (needsChange(item)) {
    const isBreached = findings.breachCount > 0;
    return (
      <Callout
        tone={isBreached ? 'danger' : 'warning'}
        icon={isBreached ? 'breach' : 'alert'}
        message={describeReason(item, step)}
      />
    );
  }
  if (!isChecked(credential)) {
    const message = 'Nothing is wrong with this password so far, but its check hasn’t finished.';
    return <Callout tone="neutral" icon="pending" message={message} />;
  }
  return (
    <Callout
      tone="accent"
      icon="healthy"
      title="This password is already strong"
      message={`Only this account uses it, and it’s in no known leak.${findings.noSpecial ? ' It only lacks a symbol.' : ''}`}
    >
      {item.status !== 'done' && <KeepButtons flow={flow} />}
    </Callout>
  );
}
