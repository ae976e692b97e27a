import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Credential } from '../../../domain/credential/credential';
import { EXPORT_TARGETS, type ExportTarget } from '../../../domain/export/exportTargets';
import { Chips } from '../../components/Chips';
import { CompactSteps } from '../../components/NumberedSteps';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';
import { describeChecklist, TARGET_LABELS, TARGET_STEPS } from './browserMessages';

const TARGET_OPTIONS = EXPORT_TARGETS.map((value) => ({ value, label: TARGET_LABELS[value] }));

interface Props {
  /** Those that are out of date in a browser. */
  credentials: readonly Credential[];
  target: ExportTarget;
  onSelectTarget: (target: ExportTarget) => void;
}

export function ChecklistHeader({ credentials, target, onSelectTarget }: Props): ReactElement {
  const { title, message } = describeChecklist(credentials);
  return (
    <Column gap="md" style={styles.header}>
      <Column gap="xs" style={styles.inset}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </Column>
      <Chips
        label="Where you keep passwords"
        options={TARGET_OPTIONS}
        selectedValue={target}
        onSelect={onSelectTarget}
      />
      <CompactSteps {...TARGET_STEPS[target]} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.sm, marginBottom: SPACING.md },
  inset: { paddingHorizontal: SPACING.xs },
});
