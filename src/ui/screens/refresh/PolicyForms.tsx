import { useState, type ReactElement } from 'react';
import type { PasswordPolicy } from '../../../domain/credential/credential';
import { extractSymbols, SYMBOL_SETS } from '../../../domain/generator/characterClasses';
import { DIGIT_COUNT_RANGE, POLICY_LENGTH_RANGE } from '../../../domain/generator/passwordPolicy';
import { Button } from '../../components/Button';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { SheetButtons } from '../../features/SheetParts';

const INITIAL_DIGIT_COUNT = 6;
const INITIAL_SITE_RULES = { maxLength: 16, symbols: SYMBOL_SETS.common };

interface Props {
  storedPolicy: PasswordPolicy | null;
  onApply: (policy: PasswordPolicy) => void;
  onCancel: () => void;
}

export function DigitsOnlyForm({ storedPolicy, onApply, onCancel }: Props): ReactElement {
  const [length, setLength] = useState(
    storedPolicy?.kind === 'digitsOnly' ? storedPolicy.length : INITIAL_DIGIT_COUNT,
  );
  return (
    <>
      <Stepper label="Digits" value={length} range={DIGIT_COUNT_RANGE} onChange={setLength} />
      <Text variant="footnote" color="textMuted">
        Nearly every short PIN is in known leaks, so this login may return to To do. If it does, choose to
        keep the password.
      </Text>
      <SheetButtons onCancel={onCancel}>
        <Button label="Make a PIN" isLarge onPress={() => onApply({ kind: 'digitsOnly', length })} />
      </SheetButtons>
    </>
  );
}

export function SiteRulesForm({ storedPolicy, onApply, onCancel }: Props): ReactElement {
  const initialRules = storedPolicy && 'maxLength' in storedPolicy ? storedPolicy : INITIAL_SITE_RULES;
  const [maxLength, setMaxLength] = useState(initialRules.maxLength);
  const [symbols, setSymbols] = useState<string>(initialRules.symbols);
  return (
    <>
      <Stepper label="Maximum length" value={maxLength} range={POLICY_LENGTH_RANGE} onChange={setMaxLength} />
      <TextField
        label="Allowed symbols"
        placeholder="None"
        value={symbols}
        onChangeText={setSymbols}
        keyboardType="numbers-and-punctuation"
        isMonospaced
      />
      <SheetButtons onCancel={onCancel}>
        <Button
          label="Make a password that fits"
          isLarge
          onPress={() => onApply({ kind: 'siteRules', maxLength, symbols: extractSymbols(symbols) })}
        />
      </SheetButtons>
    </>
  );
}
