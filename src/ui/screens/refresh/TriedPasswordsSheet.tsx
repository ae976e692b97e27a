import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Checkbox } from '../../components/ChoiceRows';
import { spellPassword } from '../../components/passwordDisplay';
import { PasswordText } from '../../components/PasswordText';
import { Column } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { ConfirmationSheet } from '../../features/ConfirmationSheet';
import { SheetRows } from '../../features/SheetParts';
import { SPACING } from '../../theme/tokens';

interface Props {
  passwords: readonly string[];
  onChoose: (password: string) => void;
  onClose: () => void;
}

export function TriedPasswordsSheet({ passwords, onChoose, onClose }: Props): ReactElement {
  const [chosenPassword, setChosenPassword] = useState(passwords.length === 1 ? passwords[0] : undefined);
  return (
    <ConfirmationSheet
      title="Which one did it take?"
      message="These are the ones you tried before, newest first."
      confirmLabel="Save and mark as updated"
      isConfirmDisabled={chosenPassword === undefined}
      onConfirm={() => chosenPassword !== undefined && onChoose(chosenPassword)}
      onCancel={onClose}
    >
      <SheetRows>
        {passwords.map((password) => (
          <Touchable
            key={password}
            role="radio"
            aria-label={spellPassword(password)}
            aria-checked={password === chosenPassword}
            onPress={() => setChosenPassword(password)}
            style={styles.row}
          >
            <Checkbox isChecked={password === chosenPassword} />
            <Column isFlexible>
              <PasswordText password={password} variant="code" />
            </Column>
          </Touchable>
        ))}
      </SheetRows>
    </ConfirmationSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
});
