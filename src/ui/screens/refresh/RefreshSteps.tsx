import { useRef, useState, type ReactElement } from 'react';
import type { ScrollViewInstance } from 'react-native';
import { getNextPolicy } from '../../../domain/generator/passwordPolicy';
import { isAwaitingEmail } from '../../../domain/queue/credentialLists';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { StatusMessage } from '../../components/StatusMessage';
import { useAnnouncement } from '../../components/useAnnouncement';
import { ScrollContent } from '../../features/Screen';
import { useStores } from '../../hooks/useStores';
import { ChangeOnSiteStep } from './ChangeOnSiteStep';
import { ConfirmStep } from './ConfirmStep';
import { NewPasswordStep } from './NewPasswordStep';
import { ObstacleSheet } from './ObstacleSheet';
import { OptionsSheet, type OptionsPage } from './OptionsSheet';
import { ReasonCallout } from './ReasonCallout';
import { RefreshFrame, ScrollingHeading, SkipButton } from './RefreshFrame';
import { usePendingPassword } from './usePendingPassword';
import type { RefreshFlow } from './useRefreshFlow';

const SAVE_FAILURE_TITLE = 'Couldn’t save a new password';

export function RefreshSteps({ flow }: { flow: RefreshFlow }): ReactElement {
  const { refreshActions } = useStores();
  const { credential } = flow.item;
  const newPassword = credential.pendingPassword;
  const isCopied = newPassword?.isCopied === true;
  const [optionsPage, setOptionsPage] = useState<OptionsPage | null>(null);
  const [isObstacleSheetOpen, setIsObstacleSheetOpen] = useState(false);
  const { hasSaveFailed, retrySave } = usePendingPassword(credential, flow.isFinishing);
  useAnnouncement(hasSaveFailed ? SAVE_FAILURE_TITLE : null);
  const scrollView = useRef<ScrollViewInstance>(null);
  const isScrolledToLastStep = useRef(false);

  /** After a copy, the last step must be in view on return from the site. A replacement starts at the first. */
  function scrollToActiveStep(): void {
    if (isScrolledToLastStep.current === isCopied) return;
    isScrolledToLastStep.current = isCopied;
    if (isCopied) scrollView.current?.scrollToEnd();
    else scrollView.current?.scrollTo({ y: 0 });
  }

  function offerNextCandidate(): void {
    const { id, passwordPolicy } = credential;
    const nextPolicy = getNextPolicy(passwordPolicy);
    if (nextPolicy)
      void flow.offerUndo(refreshActions.setPasswordPolicy(id, nextPolicy), 'Simpler password made');
    else setOptionsPage(passwordPolicy?.kind === 'digitsOnly' ? 'digitsOnly' : 'siteRules');
  }

  const footer = (
    <Row gap="xs" isWrapping>
      <SkipButton flow={flow} />
      <Button
        label="I can’t change it"
        variant="text"
        isFlexible
        onPress={() => setIsObstacleSheetOpen(true)}
      />
    </Row>
  );

  return (
    <RefreshFrame flow={flow} footer={footer}>
      <ScrollContent ref={scrollView} onContentSizeChange={scrollToActiveStep}>
        <ScrollingHeading flow={flow} />
        {(!isCopied || isAwaitingEmail(credential)) && <ReasonCallout flow={flow} />}
        {newPassword && (
          <>
            <NewPasswordStep
              flow={flow}
              newPassword={newPassword}
              onOpenOptions={() => setOptionsPage('menu')}
            />
            <ChangeOnSiteStep item={flow.item} newPassword={newPassword} />
            {/* The key unticks "My browser saved it too" for each new password. */}
            <ConfirmStep
              key={newPassword.value}
              flow={flow}
              newPassword={newPassword}
              onRefused={offerNextCandidate}
            />
          </>
        )}
        {!newPassword && hasSaveFailed && (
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
        )}
      </ScrollContent>
      {optionsPage && <OptionsSheet flow={flow} page={optionsPage} onChangePage={setOptionsPage} />}
      {isObstacleSheetOpen && <ObstacleSheet flow={flow} onClose={() => setIsObstacleSheetOpen(false)} />}
    </RefreshFrame>
  );
}
