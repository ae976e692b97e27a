import type { UrlOpener } from '../../src/ports';

export interface FakeUrlOpener extends UrlOpener {
  /** Without a browser, `openUrl` resolves to false and records nothing. */
  setHasBrowser(hasBrowser: boolean): void;
  getOpenedUrls(): string[];
}

export function createFakeUrlOpener(): FakeUrlOpener {
  const openedUrls: string[] = [];
  let canOpen = true;

  return {
    async openUrl(url) {
      if (canOpen) openedUrls.push(url);
      return canOpen;
    },
    setHasBrowser(hasBrowser) {
      canOpen = hasBrowser;
    },
    getOpenedUrls: () => [...openedUrls],
  };
}
