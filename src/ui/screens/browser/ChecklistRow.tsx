import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { Checkbox } from '../../components/ChoiceRows';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowLayout } from '../../components/useIsNarrowLayout';
import { WrappingText } from '../../components/WrappingText';
import { ClipboardCountdown } from '../../features/ClipboardCountdown';
import { describeAccount, getUsernameLabel } from '../../features/credentialLabels';
import { DisplayName } from '../../features/DisplayName';
import { SiteIcon } from '../../features/SiteIcon';
import { useCopyStatus } from '../../hooks/useCopyStatus';
import { useStores } from '../../hooks/useStores';
import { useUndoOffer } from '../../hooks/useUndoOffer';
import { SPACING } from '../../theme/tokens';

interface Props {
  item: QueueItem;
  isConfirmed: boolean;
  /** Lines below the username. */
  remarks: string[];
}

export function ChecklistRow({ item, isConfirmed, remarks }: Props): ReactElement {
  const navigation = useNavigation();
  const { clipboardStore, exportActions } = useStores();
  const offerUndo = useUndoOffer();
  const isNarrowLayout = useIsNarrowLayout();
  const { credential, displayName, login } = item;
  const isCopied = useCopyStatus(credential.password) === 'onClipboard' && !isConfirmed;
  const username = getUsernameLabel(login);

  function toggleConfirmation(): void {
    const message = isConfirmed ? `${displayName} is back on the list` : `${displayName} ticked off`;
    void offerUndo(exportActions.setSavedInBrowser(credential.id, !isConfirmed), message);
  }

  return (
    <Row gap="xs" style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isConfirmed}
        aria-label={`${displayName}, ${username}, in your browser`}
        onPress={toggleConfirmation}
        style={styles.checkboxArea}
      >
        <Checkbox isChecked={isConfirmed} />
      </Touchable>
      <Touchable
        onPress={() => navigation.navigate('Detail', { credentialId: credential.id })}
        style={styles.summary}
      >
        {!isNarrowLayout && <SiteIcon item={item} />}
        <Column isFlexible>
          <DisplayName item={item} />
          <WrappingText variant="footnote" color="textMuted" numberOfLines={3}>
            {describeAccount(item)}
          </WrappingText>
          {remarks.map((remark) => (
            <Text key={remark} variant="footnote" color="warning">
              {remark}
            </Text>
          ))}
          {isCopied && (
            <Row style={styles.countdown}>
              <ClipboardCountdown password={credential.password} />
            </Row>
          )}
        </Column>
      </Touchable>
      {!isConfirmed && (
        <IconButton
          icon="copy"
          label={`Copy password for ${displayName}, ${username}`}
          onPress={() => void clipboardStore.getState().copyText(credential.password, 'Password copied')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.xs, paddingRight: SPACING.sm },
  checkboxArea: { alignSelf: 'stretch', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  countdown: { marginTop: SPACING.xs },
});
