import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A small text action whose touch area extends beyond the space that it takes in the layout. */
export function Link({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="footnoteStrong" color="accent" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -SPACING.sm } });
