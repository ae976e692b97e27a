import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useNoticeAnnouncements } from './hooks/useNoticeAnnouncements';
import { useIsContentHidden, useStores, useVaultState } from './hooks/useStores';
import { Navigator } from './navigation/Navigator';
import { useAuditAnnouncements } from './screens/audit/useAuditAnnouncements';
import { DataLossScreen } from './screens/start/DataLossScreen';
import { LoadingScreen } from './screens/start/LoadingScreen';
import { LockScreen } from './screens/start/LockScreen';
import { UnreadableDataScreen } from './screens/start/UnreadableDataScreen';

/** Shows the navigator once the data is loaded, and hides it while the app is locked or in the background. */
export function Root(): ReactElement {
  const loadState = useVaultState((state) => state.loadState);
  const dataLoss = useVaultState(({ vault }) => vault.dataLoss);
  // Not read from the vault, so that Continue works when its save fails.
  const [isLossAcknowledged, setIsLossAcknowledged] = useState(false);
  const lockStatus = useStore(useStores().lockStore, (state) => state.lockStatus);
  const isContentHidden = useIsContentHidden();
  useNoticeAnnouncements();
  useAuditAnnouncements();
  useEffect(() => {
    if (lockStatus === 'locked') Keyboard.dismiss();
  }, [lockStatus]);

  if (loadState !== 'loading' && loadState !== 'loaded') return <UnreadableDataScreen reason={loadState} />;
  if (lockStatus === 'undetermined') return <LoadingScreen />;
  if (dataLoss && !isLossAcknowledged && !isContentHidden) {
    return <DataLossScreen dataLoss={dataLoss} onContinue={() => setIsLossAcknowledged(true)} />;
  }
  return (
    <>
      {/* Stays mounted, so that the user returns to the same step after unlocking. Without `collapsable`, hiding would reparent the native stack. */}
      <View
        collapsable={false}
        aria-hidden={isContentHidden}
        style={[styles.content, isContentHidden && styles.hidden]}
      >
        <Navigator />
      </View>
      {isContentHidden && (
        <View style={StyleSheet.absoluteFill}>
          {lockStatus === 'locked' ? <LockScreen /> : <LoadingScreen />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
