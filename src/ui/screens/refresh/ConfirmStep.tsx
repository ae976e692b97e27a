import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PendingPassword } from '../../../domain/credential/credential';
import { isUnresolved } from '../../../domain/credential/passwords';
import { findPasswordHolder } from '../../../domain/refresh/ownPassword';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/ChoiceRows';
import { StepMarker } from '../../components/NumberedSteps';
import { PasswordText } from '../../components/PasswordText';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ConfirmationSheet } from '../../features/ConfirmationSheet';
import { Sheet } from '../../features/Sheet';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme/tokens';
import { OwnPasswordForm } from './OwnPasswordForm';
import { getShortName } from './refreshMessages';
import { StepCard } from './StepCard';
import { TriedPasswordsSheet } from './TriedPasswordsSheet';
import type { RefreshFlow } from './useRefreshFlow';

interface Props {
  flow: RefreshFlow;
  newPassword: PendingPassword;
  onRefused: () => void;
}

export function ConfirmStep({ flow, newPassword, onRefused }: Props): ReactElement {
  const { refreshActions, vaultStore } = useStores();
  const [openSheet, setOpenSheet] = useState<'uncopied' | 'usedAnother' | 'triedPasswords' | null>(null);
  const [isSavedInBrowser, setIsSavedInBrowser] = useState(false);
  const [usedPassword, setUsedPassword] = useState('');
  const { item } = flow;
  const { credential, displayName } = item;
  const triedEntries = credential.history.filter(
    (entry) => isUnresolved(entry) && entry.password !== newPassword.value,
  );

  function closeSheet(): void {
    setOpenSheet(null);
    setUsedPassword('');
  }

  function markAsUpdated(password: string, options = { isSavedInBrowser }): Promise<boolean> {
    const holder = findPasswordHolder(password, credential, vaultStore.getState().queue);
    return flow.finishRefresh(
      () => refreshActions.markAsUpdated(credential.id, password, options),
      holder?.credential.password === password
        ? `${displayName} stays in To do: its new password is reused`
        : `${displayName} updated`,
    );
  }

  function closeSheetAndMark(...markArguments: Parameters<typeof markAsUpdated>): void {
    closeSheet();
    void markAsUpdated(...markArguments);
  }

  const browserCheckbox = (
    <Touchable
      role="checkbox"
      aria-checked={isSavedInBrowser}
      onPress={() => setIsSavedInBrowser(!isSavedInBrowser)}
      style={styles.checkbox}
    >
      <Checkbox isChecked={isSavedInBrowser} />
      <Text>My browser saved it too</Text>
    </Touchable>
  );
  const triedPasswordsButton = triedEntries.some(({ kind }) => kind === 'candidate') && (
    <Button
      label="It took an earlier one"
      variant="text"
      isFlexible
      onPress={() => setOpenSheet('triedPasswords')}
    />
  );

  return (
    <>
      {newPassword.isCopied ? (
        <StepCard number={3} state="active" title={`Did ${getShortName(item, 'the site')} accept it?`}>
          {browserCheckbox}
          <Column style={styles.buttons}>
            <Button
              label="Mark as Updated"
              icon="check"
              isLarge
              isBusy={flow.isFinishing}
              onPress={() => void markAsUpdated(newPassword.value)}
            />
            <Row gap="xs" isWrapping style={styles.links}>
              <Button label="It refused the new one" variant="text" isFlexible onPress={onRefused} />
              <Button
                label="I used another"
                variant="text"
                isFlexible
                onPress={() => setOpenSheet('usedAnother')}
              />
              {triedPasswordsButton}
            </Row>
          </Column>
        </StepCard>
      ) : (
        <Card style={styles.upcomingCard}>
          <Row gap="md">
            <StepMarker number={3} state="upcoming" />
            <Column isFlexible>
              <Button label="Mark as Updated" variant="tonal" onPress={() => setOpenSheet('uncopied')} />
            </Column>
          </Row>
          {triedPasswordsButton}
        </Card>
      )}
      {openSheet === 'uncopied' && (
        <ConfirmationSheet
          title="Is this the site’s password now?"
          message="You haven’t copied it. Say yes only if you typed exactly this on the site."
          confirmLabel="Yes, it’s changed"
          cancelLabel="Not yet"
          onConfirm={() => closeSheetAndMark(newPassword.value)}
          onCancel={closeSheet}
        >
          <PasswordText password={newPassword.value} />
          {browserCheckbox}
        </ConfirmationSheet>
      )}
      {openSheet === 'usedAnother' && (
        // A stray tap outside the sheet must not discard typed text.
        <Sheet title="Which password did you use?" onClose={() => usedPassword === '' && closeSheet()}>
          <OwnPasswordForm
            item={item}
            password={usedPassword}
            onChangePassword={setUsedPassword}
            submitLabel="Save and mark as updated"
            onSubmit={() => markAsUpdated(usedPassword)}
            onClose={closeSheet}
          >
            {browserCheckbox}
          </OwnPasswordForm>
        </Sheet>
      )}
      {openSheet === 'triedPasswords' && (
        <TriedPasswordsSheet
          passwords={triedEntries.map(({ password }) => password)}
          // The checkbox is about the password on screen.
          onChoose={(password) => closeSheetAndMark(password, { isSavedInBrowser: false })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

// The touch areas of the checkbox and of the text buttons extend into the card's gaps and padding.
const styles = StyleSheet.create({
  upcomingCard: { gap: 0, paddingVertical: SPACING.md },
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.md,
    marginVertical: -SPACING.sm,
    paddingLeft: 2,
  },
  buttons: { marginBottom: -SPACING.md },
  links: { marginHorizontal: -SPACING.sm, rowGap: 0 },
});
