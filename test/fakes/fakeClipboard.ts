import type { Clipboard, Clock } from '../../src/ports';
import type { FakeAppLifecycle } from './fakeAppLifecycle';
import { assertFiniteNumber } from './fakeClock';
import type { FakePlatform } from './fakePlatform';

export interface FakeClipboard extends Clipboard {
  /** Returns what a paste in another app would insert. It does not count as a read. */
  getText(): string;
  copyFromOtherApp(text: string): void;
  /** Returns the number of `readText` calls, each of which can show a paste prompt on iOS. */
  getReadCount(): number;
  /** Fails `writeText` and `clear` until `restore`. */
  failWrites(): void;
  restore(): void;
}

interface FakeClipboardOptions {
  platform: FakePlatform;
  clock: Pick<Clock, 'getTime'>;
  appLifecycle: Pick<FakeAppLifecycle, 'hasFocus'>;
}

/** On iOS the text expires by the wall clock. On Android it never expires and is unreadable without focus. */
export function createFakeClipboard({ platform, clock, appLifecycle }: FakeClipboardOptions): FakeClipboard {
  const hasSystemExpiry = platform === 'ios';
  let content = { text: '', expiresAt: Infinity };
  let readCount = 0;
  let canWrite = true;

  function getText(): string {
    return hasSystemExpiry && clock.getTime() >= content.expiresAt ? '' : content.text;
  }

  async function setContent(text: string, expiresAt: number): Promise<void> {
    if (typeof text !== 'string') throw new TypeError(`text must be a string, not ${typeof text}`);
    if (!canWrite) throw new Error('Injected clipboard write failure');
    content = { text, expiresAt };
  }

  return {
    hasSystemExpiry,
    writeText(text, expiresAt) {
      assertFiniteNumber('expiresAt', expiresAt);
      return setContent(text, expiresAt);
    },
    async readText() {
      readCount += 1;
      return platform === 'android' && !appLifecycle.hasFocus() ? '' : getText();
    },
    clear: () => setContent('', Infinity),
    getText,
    copyFromOtherApp(text) {
      content = { text, expiresAt: Infinity };
    },
    getReadCount: () => readCount,
    failWrites() {
      canWrite = false;
    },
    restore() {
      canWrite = true;
    },
  };
}
