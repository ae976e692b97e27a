import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../components/IconButton';
import { PasswordText } from '../components/PasswordText';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { useRevealState } from '../hooks/useRevealState';
import { useStores } from '../hooks/useStores';
import { SPACING } from '../theme/tokens';

interface Props {
  label: string;
  actions?: ReactNode;
  /** Holds the actions beside the label, for a value of many lines. */
  isTopAligned?: boolean;
  children: ReactNode;
}

/** A labelled value with icon buttons at its end. */
export function FieldRow({ label, actions, isTopAligned, children }: Props): ReactElement {
  return (
    <Row gap="xs" style={[styles.row, isTopAligned && styles.topAligned]}>
      <Column isFlexible>
        <Text variant="footnote" color="textMuted">
          {label}
        </Text>
        {children}
      </Column>
      {actions}
    </Row>
  );
}

export function CopyButton({
  text,
  subject,
}: {
  text: string;
  subject: 'Username' | 'Password' | 'Note';
}): ReactElement {
  const { clipboardStore } = useStores();
  return (
    <IconButton
      icon="copy"
      label={`Copy ${subject.toLowerCase()}`}
      onPress={() => void clipboardStore.getState().copyText(text, `${subject} copied`)}
    />
  );
}

export function PasswordRow({ label, password }: { label: string; password: string }): ReactElement {
  const { isRevealed, toggleReveal } = useRevealState();
  const actions = (
    <>
      <IconButton
        icon={isRevealed ? 'hide' : 'reveal'}
        label={isRevealed ? 'Hide password' : 'Show password'}
        onPress={toggleReveal}
      />
      <CopyButton text={password} subject="Password" />
    </>
  );
  return (
    <FieldRow label={label} actions={actions}>
      <PasswordText password={password} variant="code" isMasked={!isRevealed} />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the last icon, not its touch area, with the card's padding.
  row: { paddingVertical: SPACING.md, marginRight: -SPACING.md },
  topAligned: { alignItems: 'flex-start' },
});
