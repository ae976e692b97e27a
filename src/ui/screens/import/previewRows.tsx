import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Credential } from '../../../domain/credential/credential';
import type { RowOutcome } from '../../../domain/import/importExport';
import type { ExportRow, SkippedRow } from '../../../domain/import/parsedExport';
import { analyzeCredential } from '../../../domain/queue/analyzeCredential';
import { Checkbox } from '../../components/ChoiceRows';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { PasswordText } from '../../components/PasswordText';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getAddressLabel, getUsernameLabel } from '../../features/credentialLabels';
import { describeSkipReason } from '../../features/importMessages';
import { SiteIcon } from '../../features/SiteIcon';
import { useRevealState } from '../../hooks/useRevealState';
import { SPACING } from '../../theme/tokens';
import { describeOutcome } from './listDescriptions';

export function SkippedListRow({ row: { rowNumber, reason, site } }: { row: SkippedRow }): ReactElement {
  const description = describeSkipReason(reason);
  return site === '' ? (
    <ListRow title={`Row ${rowNumber}`} subtitle={description} />
  ) : (
    <ListRow title={site} subtitle={`Row ${rowNumber} · ${description}`} />
  );
}

export function ExportListRow({ row }: { row: ExportRow }): ReactElement {
  return <ListRow title={row.name} subtitle={`Row ${row.rowNumber} · ${getUsernameLabel(row)}`} />;
}

export function CredentialListRow({ credential }: { credential: Credential }): ReactElement {
  const { site } = analyzeCredential(credential);
  return (
    <ListRow
      leading={<SiteIcon item={site} />}
      title={site.displayName}
      subtitle={`${getAddressLabel(site.login)}\n${getUsernameLabel(site.login)}`}
    />
  );
}

export function OutcomeListRow({
  outcome,
  trailing,
}: {
  outcome: RowOutcome;
  trailing?: ReactElement;
}): ReactElement {
  const { row, credential } = outcome;
  const { site } = analyzeCredential(credential);
  const rowLine = `Row ${row.rowNumber} · ${describeOutcome(outcome) ?? getAddressLabel(row)}`;
  return (
    <ListRow
      leading={<SiteIcon item={site} />}
      title={site.displayName}
      subtitle={`${getUsernameLabel(row)}\n${rowLine}`}
      trailing={trailing}
    />
  );
}

interface ChoiceProps {
  outcome: RowOutcome;
  isFileChosen: boolean;
  onChoose: (isFileChosen: boolean) => void;
}

/** Compares the password of a credential with that of its row, and lets the user choose either. */
export function PasswordChoiceRow({ outcome, isFileChosen, onChoose }: ChoiceProps): ReactElement {
  const { isRevealed, toggleReveal } = useRevealState();
  const { displayName } = analyzeCredential(outcome.credential).site;

  function renderOption(label: string, password: string, isFileOption: boolean): ReactElement {
    const isChecked = isFileOption === isFileChosen;
    return (
      <Touchable
        role="radio"
        aria-checked={isChecked}
        onPress={() => onChoose(isFileOption)}
        style={styles.option}
      >
        <Checkbox isChecked={isChecked} />
        <Column isFlexible>
          <Text variant="footnote" color="textMuted">
            {label}
          </Text>
          <PasswordText password={password} variant="code" isMasked={!isRevealed} />
        </Column>
      </Touchable>
    );
  }

  const revealButton = (
    <IconButton
      icon={isRevealed ? 'hide' : 'reveal'}
      label={`${isRevealed ? 'Hide' : 'Show'} passwords for ${displayName}`}
      onPress={toggleReveal}
    />
  );
  return (
    <>
      <OutcomeListRow outcome={outcome} trailing={revealButton} />
      <View role="radiogroup" aria-label={`Password for ${displayName}`} style={styles.options}>
        {renderOption('Keep the one in this app', outcome.credential.password, false)}
        {renderOption('Use the one in the file', outcome.row.password, true)}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm, paddingBottom: SPACING.md },
  // Centres the indicator below the site icon, and aligns the text with the name.
  option: { flexDirection: 'row', alignItems: 'center', gap: 22, paddingLeft: 10 },
});
