import type { Notice, WarningCode } from '../../stores/noticeStore';

const WARNING_MESSAGES: Record<WarningCode, string> = {
  authenticationFailed: 'Couldn’t confirm that it’s you. Try again.',
  clipboardClearFailed: 'Couldn’t clear the clipboard. Copy any other text to replace it.',
  copyFailed: 'Couldn’t copy. Try again.',
  noScreenLock: 'App lock is off because this phone has no screen lock.',
  openSiteFailed: 'Couldn’t open the site. Open it in your browser yourself.',
  saveFailed: 'Couldn’t save, so nothing changed. Free up some space and try again.',
  screenProtectionFailed: 'This phone may show the app’s content in the app switcher.',
  temporaryFileRemains:
    'Couldn’t remove the app’s temporary copy of your file. It will try again next time it opens.',
  undoFailed: 'Couldn’t undo that. Free up some space and try again.',
};

export function getNoticeMessage(notice: Notice): string {
  return notice.kind === 'warning' ? WARNING_MESSAGES[notice.code] : notice.message;
}
