import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import type { Credential } from '../../../domain/credential/credential';
import { isAcceptableUrl } from '../../../domain/credential/savedLogins';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/TextField';
import { ConfirmationSheet } from '../../features/ConfirmationSheet';
import { CredentialHeading } from '../../features/CredentialHeading';
import { StackHeader } from '../../features/Headers';
import { Screen, ScrollContent } from '../../features/Screen';
import { useQueueItem, useStores } from '../../hooks/useStores';
import type { StackScreenProps } from '../../navigation/routes';

function EditForm({ credential, onClose }: { credential: Credential; onClose: () => void }): ReactElement {
  const { credentialActions } = useStores();
  const [url, setUrl] = useState(credential.url);
  const [username, setUsername] = useState(credential.username);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [formState, setFormState] = useState<'editing' | 'confirmingDiscard' | 'closing'>('editing');
  const isUrlAcceptable = isAcceptableUrl(url, credential.url);
  const hasEdits = url !== credential.url || username !== credential.username;

  usePreventRemove(hasEdits && formState !== 'closing', () => setFormState('confirmingDiscard'));
  // Closes after the render that lifts `usePreventRemove`.
  useEffect(() => {
    if (formState === 'closing') onClose();
  }, [formState, onClose]);

  async function saveEdits(): Promise<void> {
    setHasSubmitted(true);
    if (isUrlAcceptable && (await credentialActions.editCredential(credential.id, { url, username })))
      setFormState('closing');
  }

  return (
    <Screen
      header={<StackHeader title="Edit login" />}
      footer={<Button label="Save" isLarge isDisabled={!hasEdits} onPress={() => void saveEdits()} />}
    >
      <ScrollContent>
        <CredentialHeading credential={credential} subtitle="Changes apply in this app only" />
        <Card>
          <TextField
            label="Website"
            placeholder="example.com"
            inputMode="url"
            value={url}
            onChangeText={setUrl}
            error={
              hasSubmitted && !isUrlAcceptable
                ? 'Enter a web address like example.com, or leave this empty.'
                : null
            }
          />
          <TextField
            label="Username"
            inputMode="email"
            enterKeyHint="done"
            value={username}
            onChangeText={setUsername}
            onSubmitEditing={() => void saveEdits()}
          />
        </Card>
      </ScrollContent>
      {formState === 'confirmingDiscard' && (
        <ConfirmationSheet
          title="Discard your changes?"
          message="The website and username go back to what was saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={() => setFormState('closing')}
          onCancel={() => setFormState('editing')}
        />
      )}
    </Screen>
  );
}

export function EditScreen({ navigation, route }: StackScreenProps<'Edit'>): ReactElement {
  const item = useQueueItem(route.params.credentialId);
  return item ? <EditForm credential={item.credential} onClose={navigation.goBack} /> : <Screen />;
}
