import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsSecondTapPossible } from './tapGuard';
import { Touchable } from './Touchable';

interface Props {
  /** Called for a tap that is not the second of a double tap, which the covered control does not receive. */
  onPress?: () => void;
}

/**
 * Covers its parent while the second tap of a double tap can arrive. A text field and a slider handle
 * touches natively, so this is how theirs reach the guard in `Touchable`.
 */
export function TapGuardOverlay({ onPress }: Props): ReactElement | null {
  if (!useIsSecondTapPossible()) return null;
  return (
    <Touchable
      testID="tap-guard-overlay"
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onPress?.()}
      style={styles.overlay}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
