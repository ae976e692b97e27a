import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

export interface StepperProps {
  label: string;
  value: number;
  range: { min: number; max: number };
  onChange: (value: number) => void;
}

export function Stepper({ label, value, range, onChange }: StepperProps): ReactElement {
  function changeValue(newValue: number): void {
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(`${label} ${newValue}`);
  }

  const renderButton = (step: 1 | -1): ReactElement => (
    <IconButton
      icon={step > 0 ? 'add' : 'subtract'}
      label={`${step > 0 ? 'Increase' : 'Decrease'} ${label.toLowerCase()}`}
      color="text"
      background="inset"
      isRepeatable
      isDisabled={value + step < range.min || value + step > range.max}
      onPress={() => changeValue(value + step)}
    />
  );
  return (
    <Row isSpread isWrapping>
      <Text variant="headline">{label}</Text>
      <Row>
        {renderButton(-1)}
        <Text variant="headline" isCounter isCentered style={styles.value}>
          {value}
        </Text>
        {renderButton(1)}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 28 } });
