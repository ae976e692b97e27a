import { useState, type ReactElement } from 'react';
import type { Credential, PasswordPolicy } from '../../../domain/credential/credential';
import { extractSymbols, SYMBOL_SETS } from '../../../domain/generator/characterClasses';
import { POLICY_LENGTH_RANGE } from '../../../domain/generator/passwordPolicy';
import { Link } from '../../components/Link';
import { Stepper } from '../../components/Stepper';
import { TextField } from '../../components/TextField';
import { ConfirmationSheet } from '../../features/ConfirmationSheet';
import { useStores } from '../../hooks/useStores';

const INITIAL_POLICY: PasswordPolicy = { maxLength: 16, symbols: SYMBOL_SETS.common };

export function SiteRulesSheet({
  credential,
  onClose,
}: {
  credential: Credential;
  onClose: () => void;
}): ReactElement {
  const { refreshActions } = useStores();
  const [policy, setPolicy] = useState(credential.passwordPolicy ?? INITIAL_POLICY);

  function applyPolicy(appliedPolicy: PasswordPolicy | null): void {
    onClose();
    void refreshActions.setPasswordPolicy(credential.id, appliedPolicy);
  }

  return (
    <ConfirmationSheet
      title="What does the site allow?"
      message="Its error message usually says. These rules apply to this login only."
      confirmLabel="Make a password that fits"
      onConfirm={() => applyPolicy({ ...policy, symbols: extractSymbols(policy.symbols) })}
      onCancel={onClose}
    >
      <Stepper
        label="Maximum length"
        value={policy.maxLength}
        range={POLICY_LENGTH_RANGE}
        onChange={(maxLength) => setPolicy({ ...policy, maxLength })}
      />
      <TextField
        label="Allowed symbols"
        placeholder="None"
        value={policy.symbols}
        onChangeText={(text) => setPolicy({ ...policy, symbols: text })}
        keyboardType="numbers-and-punctuation"
        isMonospaced
      />
      {credential.passwordPolicy && (
        <Link label="Go back to my generator settings" onPress={() => applyPolicy(null)} />
      )}
    </ConfirmationSheet>
  );
}
