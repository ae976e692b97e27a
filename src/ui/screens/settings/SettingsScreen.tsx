import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { CLIPBOARD_TIMEOUT_MS } from '../../../domain/clipboard';
import { ListCard, SectionLabel } from '../../components/Card';
import { SwitchRow } from '../../components/ChoiceRows';
import { Link } from '../../components/Link';
import { ListRow } from '../../components/ListRow';
import { DeleteAllDataSheet } from '../../features/DeleteAllDataSheet';
import { TabHeader } from '../../features/Headers';
import { SavePasswordsRow } from '../../features/SavePasswordsRow';
import { Screen, ScrollContent } from '../../features/Screen';
import { useNotInBrowserCount, useStores, useVaultState } from '../../hooks/useStores';
import { BreachCheckRow } from './BreachCheckRow';
import { PrivacyCard } from './PrivacyCard';

const LOCK_DESCRIPTION =
  Platform.OS === 'android' ? 'Ask for your fingerprint or screen lock' : 'Ask for Face ID or your passcode';

function AppLockRow(): ReactElement {
  const { hasScreenLock, setLockEnabled } = useStore(useStores().lockStore);
  const isLockEnabled = useVaultState(({ vault }) => vault.isLockEnabled === true);
  if (!hasScreenLock) {
    return (
      <ListRow
        icon="unlock"
        tone="neutral"
        title="App lock is off"
        subtitle="Set a screen lock in your phone’s settings to use it."
      />
    );
  }
  return (
    <SwitchRow
      icon="unlock"
      title="App lock"
      subtitle={LOCK_DESCRIPTION}
      isChecked={isLockEnabled}
      onPress={() => void setLockEnabled(!isLockEnabled)}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { clearsInBackground } = useStores().clipboardStore.getState();
  const notInBrowserCount = useNotInBrowserCount();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function showWelcome(): void {
    setIsConfirmingDelete(false);
    navigation.navigate('Tabs', { screen: 'Queue' });
  }

  return (
    <Screen header={<TabHeader title="Settings" />}>
      <ScrollContent>
        <SectionLabel>Checks</SectionLabel>
        <ListCard>
          <BreachCheckRow />
        </ListCard>
        <SectionLabel>Protection</SectionLabel>
        <ListCard>
          <AppLockRow />
          <ListRow
            icon="clipboardClear"
            title={`Clipboard clears after ${CLIPBOARD_TIMEOUT_MS / 1000} s`}
            subtitle={
              clearsInBackground
                ? 'Even while you’re in another app'
                : 'If you’re in another app by then, it clears when you come back'
            }
          />
        </ListCard>
        <SectionLabel>Privacy</SectionLabel>
        <PrivacyCard>
          <Link label="Privacy policy and credits" onPress={() => navigation.navigate('Privacy')} />
        </PrivacyCard>
        <SectionLabel>Your data</SectionLabel>
        <ListCard>
          <SavePasswordsRow notInBrowserCount={notInBrowserCount} />
          <ListRow
            icon="delete"
            tone="danger"
            title="Delete all data"
            titleColor="danger"
            onPress={() => setIsConfirmingDelete(true)}
          />
        </ListCard>
      </ScrollContent>
      {isConfirmingDelete && (
        <DeleteAllDataSheet
          title="Delete all data?"
          confirmLabel="Delete everything"
          onDeleted={showWelcome}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}
