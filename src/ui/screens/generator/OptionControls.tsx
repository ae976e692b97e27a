import Slider from '@react-native-community/slider';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../components/Stack';
import { Stepper, type StepperProps } from '../../components/Stepper';
import { TapGuardOverlay } from '../../components/TapGuardOverlay';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { Touchable } from '../../components/Touchable';
import { useColors } from '../../theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';

export function RangeOption(props: StepperProps): ReactElement {
  const { label, value, range, onChange } = props;
  const colors = useColors();
  return (
    <Column style={styles.range}>
      <Stepper {...props} />
      <View>
        <Slider
          // The native slider reads only `accessibility` props, and the web's only `aria-` values.
          accessibilityLabel={label}
          accessibilityValue={{ ...range, now: value }}
          aria-valuenow={value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={1}
          value={value}
          onValueChange={(newValue) => newValue !== value && onChange(newValue)}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.divider}
          thumbTintColor={colors.accent}
          tapToSeek
          style={styles.slider}
        />
        <TapGuardOverlay />
      </View>
    </Column>
  );
}

interface SwitchOptionProps {
  label: string;
  example: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchOption({
  label,
  example,
  isOn,
  isDisabled,
  onChange,
}: SwitchOptionProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.switch}
    >
      <Row isWrapping style={styles.switchLabel}>
        <Text variant="headline">{label}</Text>
        <Text variant="smallCode" color="textMuted">
          {example}
        </Text>
      </Row>
      <Toggle isOn={isOn} />
    </Touchable>
  );
}

export function ChoiceOption({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" style={styles.choice}>
      <Text variant="headline">{label}</Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  range: { paddingTop: SPACING.md },
  slider: { height: MIN_TOUCH_SIZE },
  switch: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  switchLabel: { flex: 1, rowGap: 0 },
  choice: { paddingVertical: SPACING.md },
});
