import type { ReactElement } from 'react';
import type { PasswordPolicy } from '../../../domain/credential/credential';
import { extractSymbols, SYMBOL_SETS } from '../../../domain/generator/characterClasses';
import { DIGIT_COUNT_RANGE, POLICY_LENGTH_RANGE } from '../../../domain/generator/passwordPolicy';
import { Button } from '../../components/Button';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { SheetButtons } from '../../features/SheetParts';

/** The values of both forms. */
export interface PolicyDraft {
  digitCount: number;
  maxLength: number;
  symbols: string;
}

interface Props {
  draft: PolicyDraft;
  onChange: (changes: Partial<PolicyDraft>) => void;
  onApply: (policy: PasswordPolicy) => void;
  onCancel: () => void;
}

const DEFAULT_DRAFT: PolicyDraft = { digitCount: 6, maxLength: 16, symbols: SYMBOL_SETS.common };

export function createPolicyDraft(policy: PasswordPolicy | null): PolicyDraft {
  if (policy === null || policy.kind === 'easyToType') return DEFAULT_DRAFT;
  return policy.kind === 'digitsOnly'
    ? { ...DEFAULT_DRAFT, digitCount: policy.length }
    : { ...DEFAULT_DRAFT, maxLength: policy.maxLength, symbols: policy.symbols };
}

export function DigitsOnlyForm({
  draft: { digitCount: length },
  onChange,
  onApply,
  onCancel,
}: Props): ReactElement {
  return (
    <>
      <Stepper
        label="Digits"
        value={length}
        range={DIGIT_COUNT_RANGE}
        onChange={(value) => onChange({ digitCount: value })}
      />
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

export function SiteRulesForm({
  draft: { maxLength, symbols },
  onChange,
  onApply,
  onCancel,
}: Props): ReactElement {
  return (
    <>
      <Stepper
        label="Maximum length"
        value={maxLength}
        range={POLICY_LENGTH_RANGE}
        onChange={(value) => onChange({ maxLength: value })}
      />
      <TextField
        label="Allowed symbols"
        placeholder="None"
        value={symbols}
        onChangeText={(value) => onChange({ symbols: value })}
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
