import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { SectionLabel } from '../../components/Card';
import { CompactSteps } from '../../components/NumberedSteps';
import { Column } from '../../components/Stack';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { StackHeader } from '../../features/Headers';
import { Screen, ScrollContent } from '../../features/Screen';
import { useVaultState } from '../../hooks/useStores';
import type { StackScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { PlaintextFileCard } from './PlaintextFileCard';

const OTHER_COPIES_STEP = 'Delete any copy on a computer or in a cloud drive, and empty its trash too.';

const IOS_STEPS = [
  'Open the *Files* app and search for the file’s name.',
  'Touch and hold the file, then tap *Delete*. If you unpacked a ZIP, delete its folder too.',
  'In *Browse › Recently Deleted*, delete it again. It stays there for 30 days otherwise.',
  OTHER_COPIES_STEP,
];

const ANDROID_STEPS = [
  'Open the *Files* app and search for the file’s name.',
  'Touch and hold the file, then delete it.',
  'Delete it again in *Trash*, which some phones call *Recycle bin* or *Recently Deleted*.',
  OTHER_COPIES_STEP,
];

export function DeleteExportScreen({ navigation }: StackScreenProps<'DeleteExport'>): ReactElement {
  const files = useVaultState(({ vault }) => vault.plaintextFiles);
  const header = <StackHeader title="Delete the export" />;

  if (files.length === 0) {
    return (
      <Screen header={header} footer={<Button label="Done" isLarge onPress={navigation.goBack} />}>
        <ScrollContent isCentered>
          <StatusMessage
            icon="check"
            title="No file left to delete"
            message="If one was ever on a computer or in a cloud drive, delete it there too, and empty the trash."
          />
        </ScrollContent>
      </Screen>
    );
  }

  const isSingle = files.length === 1;
  return (
    <Screen header={header}>
      <ScrollContent>
        <Column gap="xs" style={styles.heading}>
          <Text role="heading" variant="title">
            {isSingle ? 'This file isn’t encrypted' : 'These files aren’t encrypted'}
          </Text>
          <Text color="textMuted">
            {`Anyone who opens ${isSingle ? 'it' : 'one'} can read your passwords. This app has its own encrypted copy of your logins.`}
          </Text>
        </Column>
        {files.map((file) => (
          <PlaintextFileCard key={`${file.uri} ${file.name}`} file={file} />
        ))}
        <SectionLabel>How to delete it yourself</SectionLabel>
        <CompactSteps steps={Platform.OS === 'android' ? ANDROID_STEPS : IOS_STEPS} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs } });
