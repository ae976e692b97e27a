import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import type { LoginFields } from '../../../domain/credential/credential';
import {
  getLoginFields,
  getPrimaryLogin,
  getSavedLoginKey,
  isAcceptableUrl,
  type LoginEdits,
} from '../../../domain/credential/savedLogins';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { getSiteHost } from '../../../domain/site/site';
import type { ChangeResult } from '../../../stores/vaultStore';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { TextField } from '../../components/TextField';
import { ConfirmationSheet } from '../../features/ConfirmationSheet';
import { CredentialHeading } from '../../features/CredentialHeading';
import { getAddressLabel } from '../../features/credentialLabels';
import { StackHeader } from '../../features/Headers';
import { Screen, ScrollContent } from '../../features/Screen';
import { formatCount } from '../../formatCount';
import { useQueueItem, useStores } from '../../hooks/useStores';
import { useUndoOffer } from '../../hooks/useUndoOffer';
import type { StackScreenProps } from '../../navigation/routes';
import { MissingCredentialScreen } from './MissingCredentialScreen';

type FormState = 'editing' | 'confirmingDiscard' | 'confirmingAccount' | 'closing';

interface Props {
  item: QueueItem;
  savedLoginIndex: number;
  onClose: () => void;
}

function isAccountChanged({ url, username }: LoginEdits, fields: LoginFields): boolean {
  return (
    getSiteHost(url) !== fields.host || username.trim().toLowerCase() !== fields.username.trim().toLowerCase()
  );
}

function EditForm({ item, savedLoginIndex, onClose }: Props): ReactElement {
  const { credentialActions } = useStores();
  const offerUndo = useUndoOffer();
  // Read once: after a separation, `savedLoginIndex` refers to another saved login.
  const [credential] = useState(item.credential);
  const savedLogin = credential.savedLogins[savedLoginIndex] ?? getPrimaryLogin(credential);
  const savedLoginKey = getSavedLoginKey(savedLogin);
  const fields = getLoginFields(savedLogin);
  const otherLoginCount = credential.savedLogins.length - 1;

  const [name, setName] = useState(fields.name);
  const [url, setUrl] = useState(fields.url);
  const [username, setUsername] = useState(fields.username);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [formState, setFormState] = useState<FormState>('editing');
  const edits = { name, url, username };
  const isUrlAcceptable = isAcceptableUrl(url, fields.url);
  const hasEdits = name !== fields.name || url !== fields.url || username !== fields.username;

  usePreventRemove(hasEdits && formState !== 'closing', () => setFormState('confirmingDiscard'));
  // Closes after the render that lifts `usePreventRemove`.
  useEffect(() => {
    if (formState === 'closing') onClose();
  }, [formState, onClose]);

  async function closeAfterChange(change: Promise<ChangeResult>, message: string): Promise<void> {
    setFormState('editing');
    if (await offerUndo(change, message)) setFormState('closing');
  }

  function saveEdits(isOtherAccount: boolean): void {
    void closeAfterChange(
      credentialActions.editSavedLogin(credential.id, savedLoginKey, edits, { isOtherAccount }),
      isOtherAccount ? 'Saved as a separate login' : 'Changes saved',
    );
  }

  function submitForm(): void {
    setHasSubmitted(true);
    if (!hasEdits || !isUrlAcceptable) return;
    if (otherLoginCount > 0 && isAccountChanged(edits, fields)) setFormState('confirmingAccount');
    else saveEdits(false);
  }

  function separateLogin(): void {
    void closeAfterChange(
      credentialActions.separateSavedLogin(credential.id, savedLoginKey),
      `${getAddressLabel(fields)} is now a separate login`,
    );
  }

  return (
    <Screen
      header={<StackHeader title="Edit login" />}
      footer={<Button label="Save" isLarge isDisabled={!hasEdits} onPress={submitForm} />}
    >
      <ScrollContent>
        <CredentialHeading item={item} subtitle="Changes apply in this app only" />
        <Card>
          <TextField label="Name" placeholder={savedLogin.name} value={name} onChangeText={setName} />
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
            onSubmitEditing={submitForm}
          />
        </Card>
        <ListCard>
          {otherLoginCount > 0 && (
            <ListRow
              icon="separate"
              title="Separate this login"
              subtitle="If it’s a different account. It goes to To do, with the password that your browser has for it."
              isDisabled={hasEdits}
              onPress={separateLogin}
            />
          )}
        </ListCard>
      </ScrollContent>
      {formState === 'confirmingAccount' && (
        <ConfirmationSheet
          title="Is it still the same account?"
          message={`It shares its password with ${formatCount(otherLoginCount, 'other saved login')}. If it’s a different account, it becomes a separate login, with the password that your browser has for it.`}
          confirmLabel="Yes, the same account"
          cancelLabel="No, separate it"
          onConfirm={() => saveEdits(false)}
          onCancel={() => saveEdits(true)}
          onDismiss={() => setFormState('editing')}
        />
      )}
      {formState === 'confirmingDiscard' && (
        <ConfirmationSheet
          title="Discard your changes?"
          message="The name, website and username go back to what was saved."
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
  const { credentialId, savedLoginIndex = 0 } = route.params;
  const item = useQueueItem(credentialId);
  if (!item) return <MissingCredentialScreen />;
  return <EditForm item={item} savedLoginIndex={savedLoginIndex} onClose={navigation.goBack} />;
}
