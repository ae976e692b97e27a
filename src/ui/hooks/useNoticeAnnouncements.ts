import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStores } from './useStores';

/** Announces each notice once, however many screens go on to show it. */
export function useNoticeAnnouncements(): void {
  const { noticeStore } = useStores();
  useEffect(
    () =>
      noticeStore.subscribe(({ notice }) => {
        if (notice) AccessibilityInfo.announceForAccessibility(notice.message);
      }),
    [noticeStore],
  );
}
