import type { ReactElement } from 'react';
import type { SetAsideOutcome } from '../../../domain/credential/credential';
import type { ChangeResult } from '../../../stores/vaultStore';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../features/Sheet';
import { SheetButtons, SheetRows } from '../../features/SheetParts';
import { useStores } from '../../hooks/useStores';
import type { RefreshFlow } from './useRefreshFlow';

const SET_ASIDE_ROWS: { outcome: SetAsideOutcome; title: string; subtitle: string }[] = [
  { outcome: 'siteGone', title: 'The site or account is gone', subtitle: 'Set it aside' },
  {
    outcome: 'otherSignIn',
    title: 'I sign in another way',
    subtitle: 'With Google, Apple or a passkey. The old password may still work.',
  },
  { outcome: 'otherOwner', title: 'It isn’t mine', subtitle: 'Set it aside' },
];

/** The ways to end a refresh without a new password. */
export function ObstacleSheet({ flow, onClose }: { flow: RefreshFlow; onClose: () => void }): ReactElement {
  const { credentialActions } = useStores();
  const { item } = flow;

  function finishRefresh(saveChange: () => Promise<ChangeResult>, result: string): void {
    onClose();
    void flow.finishRefresh(saveChange, `${item.displayName} ${result}`);
  }

  return (
    <Sheet title="What’s in the way?" onClose={onClose}>
      <SheetRows>
        {item.status !== 'done' && (
          <ListRow
            icon="mail"
            title="Waiting for a reset email"
            subtitle="Your new password waits here"
            hasChevron
            onPress={() =>
              finishRefresh(
                () => credentialActions.skipCredentials([item], 'awaitingEmail'),
                'is waiting for its email',
              )
            }
          />
        )}
        {SET_ASIDE_ROWS.map(({ outcome, ...texts }) => (
          <ListRow
            key={outcome}
            {...texts}
            icon={outcome}
            tone="neutral"
            hasChevron
            onPress={() =>
              finishRefresh(
                () => credentialActions.setCredentialsAside([item.credential.id], outcome),
                'set aside',
              )
            }
          />
        ))}
        <ListRow
          icon="keep"
          tone="neutral"
          title="Keep the current password"
          subtitle={item.riskScore > 0 ? 'Its warnings stay' : 'It counts as done'}
          hasChevron
          onPress={() => finishRefresh(() => credentialActions.keepCredential(item), 'kept')}
        />
      </SheetRows>
      <SheetButtons onCancel={onClose} />
    </Sheet>
  );
}
