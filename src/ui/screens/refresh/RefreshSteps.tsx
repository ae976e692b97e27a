import { useState, type ReactElement } from 'react';
import type { Credential, PendingPassword } from '../../../domain/credential/credential';
import { getPrimaryLogin } from '../../../domain/credential/savedLogins';
import { getNextPolicy } from '../../../domain/generator/passwordPolicy';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StatusMessage } from '../../components/StatusMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStores } from '../../hooks/useStores';
import { ChangeOnSiteStep } from './ChangeOnSiteStep';
import { ConfirmStep } from './ConfirmStep';
import { NewPasswordStep } from './NewPasswordStep';
import { OwnPasswordSheet } from './OwnPasswordSheet';
import { SiteRulesSheet } from './SiteRulesSheet';
import { usePendingPassword } from './usePendingPassword';

const SAVE_FAILURE_TITLE = 'Couldn’t save a new password';

interface Props {
  credential: Credential;
  onMarked: () => void;
}

export function RefreshSteps({ credential, onMarked }: Props): ReactElement | null {
  const { refreshActions } = useStores();
  const [openSheet, setOpenSheet] = useState<'ownPassword' | 'otherPassword' | 'siteRules' | null>(null);
  // Marking removes the pending password. This keeps it on screen, and a new one from being made, meanwhile.
  const [markedPassword, setMarkedPassword] = useState<PendingPassword | null>(null);
  const { hasSaveFailed, retrySave } = usePendingPassword(credential, markedPassword !== null);
  useAnnouncement(hasSaveFailed ? SAVE_FAILURE_TITLE : null);
  const newPassword = markedPassword ?? credential.pendingPassword;

  async function markAsUpdated(shownPassword: PendingPassword): Promise<boolean> {
    if (markedPassword) return true;
    setMarkedPassword(shownPassword);
    const isMarked =
      (await refreshActions.markAsUpdated(credential.id, shownPassword.value)).kind !== 'failed';
    if (isMarked) onMarked();
    else setMarkedPassword(null);
    return isMarked;
  }

  function offerNextCandidate(): void {
    const nextPolicy = getNextPolicy(credential.passwordPolicy);
    if (nextPolicy) void refreshActions.setPasswordPolicy(credential.id, nextPolicy);
    else setOpenSheet('siteRules');
  }

  if (!newPassword) {
    return hasSaveFailed ? (
      <Card>
        <StatusMessage
          icon="alert"
          tone="warning"
          title={SAVE_FAILURE_TITLE}
          message="A password is shown only once it’s safely stored. Free up some space and try again."
        >
          <Button label="Try again" icon="refresh" onPress={retrySave} />
        </StatusMessage>
      </Card>
    ) : null;
  }

  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <NewPasswordStep
        credential={credential}
        newPassword={newPassword}
        onUseOwn={() => setOpenSheet('ownPassword')}
        onEditRules={() => setOpenSheet('siteRules')}
      />
      <ChangeOnSiteStep credential={credential} newPassword={newPassword} />
      <ConfirmStep
        name={getPrimaryLogin(credential).name}
        newPassword={newPassword}
        onMark={() => void markAsUpdated(newPassword)}
        onRejected={offerNextCandidate}
        onUsedOther={() => setOpenSheet('otherPassword')}
      />
      {openSheet === 'ownPassword' && (
        <OwnPasswordSheet
          currentPassword={credential.password}
          title="Use my own"
          confirmLabel="Use this password"
          onSubmit={(value) => refreshActions.setOwnPassword(credential.id, value)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'otherPassword' && (
        <OwnPasswordSheet
          currentPassword={credential.password}
          title="Which password did you use?"
          confirmLabel="Save and mark as updated"
          onSubmit={(value) => markAsUpdated({ kind: 'entered', value, isCopied: false })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'siteRules' && <SiteRulesSheet credential={credential} onClose={closeSheet} />}
    </>
  );
}
