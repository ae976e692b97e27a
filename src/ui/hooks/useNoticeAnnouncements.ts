import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getVisibleNotice } from '../../stores/noticeStore';
import { getNoticeMessage } from '../features/noticeMessages';
import { useStores } from './useStores';

/** Announces each notice once, however many screens go on to show it. */
export function useNoticeAnnouncements(): void {
  const { noticeStore } = useStores();
  useEffect(
    () =>
      noticeStore.subscribe((state) => {
        const notice = getVisibleNotice(state);
        if (notice) AccessibilityInfo.announceForAccessibility(getNoticeMessage(notice));
      }),
    [noticeStore],
  );
}
