import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/colors';
import { RADIUS } from '../theme/tokens';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Toggle } from './Toggle';

type Props = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'isDisabled'> & {
  isChecked: boolean;
  onPress: () => void;
};

export function SwitchRow({ isChecked, ...rowProps }: Props): ReactElement {
  return (
    <ListRow {...rowProps} role="switch" aria-checked={isChecked} trailing={<Toggle isOn={isChecked} />} />
  );
}

export function RadioRow({ isChecked, ...rowProps }: Props): ReactElement {
  const colors = useColors();
  const indicator = (
    <View style={[styles.ring, { borderColor: isChecked ? colors.accent : colors.textMuted }]}>
      {isChecked && <View style={[styles.dot, { backgroundColor: colors.accent }]} />}
    </View>
  );
  return <ListRow {...rowProps} role="radio" aria-checked={isChecked} leading={indicator} />;
}

export function CheckboxRow({ isChecked, ...rowProps }: Props): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      leading={<Checkbox isChecked={isChecked} />}
    />
  );
}

/** The picture of a checkbox. The control around it carries the role and the state. */
export function Checkbox({ isChecked }: { isChecked: boolean }): ReactElement {
  const { accent, textMuted } = useColors();
  const appearance = isChecked
    ? { borderColor: accent, backgroundColor: accent }
    : { borderColor: textMuted };
  return (
    <View style={[styles.ring, appearance]}>
      {isChecked && <Icon name="check" color="onAccent" size={15} strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 24,
    height: 24,
    borderWidth: 2,
    borderRadius: RADIUS.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 12, height: 12, borderRadius: RADIUS.capsule },
});
