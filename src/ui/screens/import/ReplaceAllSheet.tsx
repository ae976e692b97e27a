import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Credential } from '../../../domain/credential/credential';
import { analyzeCredential } from '../../../domain/queue/analyzeCredential';
import type { ImportPreview } from '../../../stores/importStore';
import { Callout } from '../../components/Callout';
import { RadioRow } from '../../components/ChoiceRows';
import { ConfirmationSheet } from '../../features/ConfirmationSheet';
import { formatCount, formatTruncatedList } from '../../formatCount';
import { useStores } from '../../hooks/useStores';

const MAX_LISTED_NAMES = 3;

interface Props {
  preview: ImportPreview;
  onConfirm: () => void;
  onCancel: () => void;
}

function getDisplayName(credential: Credential): string {
  return analyzeCredential(credential).site.displayName;
}

export function ReplaceAllSheet({ preview: { choices, simulation }, ...handlers }: Props): ReactElement {
  const { changeChoices } = useStores().importStore.getState();
  const { irreplaceableCredentials, removedCredentials } = simulation;
  const isOne = irreplaceableCredentials.length === 1;
  return (
    <ConfirmationSheet
      {...handlers}
      title={
        removedCredentials.length > 0
          ? `Replace ${formatCount(removedCredentials.length, 'login')}?`
          : 'Replace all logins?'
      }
      message="The logins in this app make way for the ones in the file. Their progress, edits and password history go with them."
      confirmLabel="Replace and check"
      isDestructive
    >
      {irreplaceableCredentials.length > 0 && (
        <>
          <Callout
            tone={choices.removesIrreplaceable ? 'danger' : 'warning'}
            icon="alert"
            title={`${formatCount(irreplaceableCredentials.length, 'login has a password', 'logins have passwords')} made here that this file lacks`}
            message={`${formatTruncatedList(irreplaceableCredentials, MAX_LISTED_NAMES, getDisplayName)}. Removing ${isOne ? 'it' : 'them'} could lock you out.`}
          />
          <View role="radiogroup" aria-label="Logins with passwords made here">
            <RadioRow
              title={isOne ? 'Keep that login' : 'Keep those logins'}
              subtitle="Replace only the rest"
              isChecked={!choices.removesIrreplaceable}
              onPress={() => changeChoices({ removesIrreplaceable: false })}
            />
            <RadioRow
              title={isOne ? 'Remove it too' : 'Remove them too'}
              subtitle="The passwords made here are deleted"
              isChecked={choices.removesIrreplaceable}
              onPress={() => changeChoices({ removesIrreplaceable: true })}
            />
          </View>
        </>
      )}
    </ConfirmationSheet>
  );
}
