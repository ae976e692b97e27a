import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { ListCard } from '../components/Card';
import { Column } from '../components/Stack';
import { SPACING } from '../theme/tokens';

/** Divided rows that align with the title of their sheet. */
export function SheetRows({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.rows}>
      <ListCard>{children}</ListCard>
    </View>
  );
}

/** The buttons that end a sheet: `children`, then the one that closes it. */
export function SheetButtons({
  cancelLabel = 'Cancel',
  onCancel,
  children,
}: PropsWithChildren<{ cancelLabel?: string; onCancel: () => void }>): ReactElement {
  return (
    <Column gap="xs">
      {children}
      <Button label={cancelLabel} variant="text" onPress={onCancel} />
    </Column>
  );
}

// Cancels the padding of the card and of its first and last rows.
const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm } });
