import { useEffect, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Column, Row } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { useAnnouncement } from '../../components/useAnnouncement';
import { describeProblem } from './ownPasswordMessages';
import { useOwnPasswordCheck } from './useOwnPasswordCheck';

/** Both keyboards type exactly the keys pressed: no smart quotes on iOS, no learned words on Android. */
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

interface Props {
  item: QueueItem;
  password: string;
  onChangePassword: (password: string) => void;
  submitLabel: string;
  /** Resolves to false when the save failed. The form then stays open with its text. */
  onSubmit: () => Promise<boolean>;
  /** Offers a generated password in place of a flagged one. Omitted once the site has `password`. */
  onSuggest?: () => void;
  onClose: () => void;
}

/** Warns of every problem of a typed password, and accepts it all the same. `children` precede the buttons. */
export function OwnPasswordForm({
  item,
  password,
  onChangePassword,
  submitLabel,
  onSubmit,
  onSuggest,
  onClose,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const { problem, isLocalCheckComplete, findNewBreach } = useOwnPasswordCheck(password, item);
  const [phase, setPhase] = useState<'editing' | 'lookingUp' | 'saving' | 'saveFailed'>('editing');
  // An edit, a skip or a dismissal changes this, so that the lookup in progress saves nothing when it ends.
  const submissionId = useRef(0);
  useEffect(() => () => void (submissionId.current += 1), []);
  const warning = problem && describeProblem(problem);
  useAnnouncement(warning?.title);

  function changePassword(text: string): void {
    submissionId.current += 1;
    setPhase('editing');
    onChangePassword(text);
  }

  async function savePassword(): Promise<void> {
    submissionId.current += 1;
    setPhase('saving');
    if (await onSubmit()) onClose();
    else setPhase('saveFailed');
  }

  async function checkAndSavePassword(): Promise<void> {
    const startedId = submissionId.current;
    setPhase('lookingUp');
    const hasNewBreach = await findNewBreach();
    if (submissionId.current !== startedId) return;
    if (hasNewBreach) setPhase('editing');
    else await savePassword();
  }

  const isBusy = phase === 'lookingUp' || phase === 'saving';
  const canSubmit = password !== '' && problem?.kind !== 'current';
  const shouldSuggest = onSuggest !== undefined && problem !== null && canSubmit && !isBusy;
  const submitPassword = (): void => void checkAndSavePassword();

  return (
    <>
      <TextField
        label="New password"
        value={password}
        onChangeText={changePassword}
        error={phase === 'saveFailed' ? 'Couldn’t save it. Free up some space and try again.' : null}
        editable={phase !== 'saving'}
        keyboardType={KEYBOARD_TYPE}
        autoFocus
        isMonospaced
      />
      {warning ? (
        <Callout
          {...warning}
          tone={problem?.kind === 'breached' ? 'danger' : 'warning'}
          icon={problem?.kind === 'breached' ? 'breach' : 'alert'}
        />
      ) : (
        password !== '' && (
          <Callout
            tone={isLocalCheckComplete ? 'accent' : 'neutral'}
            icon={isLocalCheckComplete ? 'healthy' : 'pending'}
            title={isLocalCheckComplete ? 'Looks good' : 'Nothing wrong so far'}
            message="Next it’s checked against known leaks. The password itself stays on this phone."
          />
        )
      )}
      {children}
      <Column gap="xs">
        {shouldSuggest ? (
          <Button label="Suggest one that’s easy to type" isLarge onPress={onSuggest} />
        ) : (
          <Button
            label={submitLabel}
            isLarge
            isDisabled={!canSubmit}
            isBusy={isBusy}
            onPress={submitPassword}
          />
        )}
        <Row gap="xs" isWrapping>
          {shouldSuggest && (
            <Button label="Use mine anyway" variant="text" isFlexible onPress={submitPassword} />
          )}
          {phase === 'lookingUp' && (
            <Button
              label="Check for leaks later"
              variant="text"
              isFlexible
              onPress={() => void savePassword()}
            />
          )}
          <Button label="Cancel" variant="text" isFlexible onPress={onClose} />
        </Row>
      </Column>
    </>
  );
}
