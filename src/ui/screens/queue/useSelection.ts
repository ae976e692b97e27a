import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

interface Selection {
  /** Null outside select mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters select mode, or replaces the selection. */
  selectIds: (credentialIds: readonly string[]) => void;
  toggleId: (credentialId: string) => void;
  exitSelectMode: () => void;
}

/** Holds the state of select mode, which hides the tab bar and ends on Android's back button. */
export function useSelection(): Selection {
  const navigation = useNavigation();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  const selectIds = useCallback(
    (credentialIds: readonly string[]) => setSelectedIds(new Set(credentialIds)),
    [],
  );
  const exitSelectMode = useCallback(() => setSelectedIds(null), []);
  const toggleId = useCallback((credentialId: string) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(credentialId)) ids.add(credentialId);
      return ids;
    });
  }, []);

  useLayoutEffect(() => {
    if (!isSelecting) return undefined;
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [isSelecting, navigation]);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        exitSelectMode();
        return true;
      });
      return () => subscription.remove();
    }, [exitSelectMode, isSelecting]),
  );

  return { selectedIds, selectIds, toggleId, exitSelectMode };
}
