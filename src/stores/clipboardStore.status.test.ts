import '../../test/stores/mockDictionary';
import type { FakePlatform } from '../../test/fakes/fakePlatform';
import {
  advanceTime,
  getWarningCode,
  leaveApp,
  PLATFORMS,
  restartApp,
  returnToApp,
  setUpApp,
  type TestApp,
} from '../../test/stores/testApp';
import { getCopyStatus } from './clipboardStore';

const SECRET = 'tK7$wq2Rm#xH9vLe';

const getStatus = ({ clipboardStore }: TestApp, text = SECRET) =>
  getCopyStatus(clipboardStore.getState(), text);

async function setUpCopy(platform: FakePlatform): Promise<TestApp> {
  const app = await setUpApp([], platform);
  await app.clipboardStore.getState().copyText(SECRET);
  return app;
}

describe.each(PLATFORMS)('getCopyStatus on %s', (platform) => {
  it('is onClipboard only for the copied text', async () => {
    const app = await setUpCopy(platform);

    expect([getStatus(app), getStatus(app, 'other')]).toEqual(['onClipboard', 'unknown']);
  });

  it('is replaced after a copy of other text in the app', async () => {
    const app = await setUpCopy(platform);

    await app.clipboardStore.getState().copyText('sam.k');

    expect(getStatus(app)).toBe('replaced');
  });

  it('is failed after a failed write, while the previous copy stays onClipboard', async () => {
    const app = await setUpCopy(platform);
    app.adapters.clipboard.failWrites();

    await app.clipboardStore.getState().copyText('second');

    expect([getStatus(app, 'second'), getStatus(app)]).toEqual(['failed', 'onClipboard']);
  });

  it('is onClipboard, without the warning, after a successful retry', async () => {
    const app = await setUpApp([], platform);
    app.adapters.clipboard.failWrites();
    await app.clipboardStore.getState().copyText(SECRET);
    app.adapters.clipboard.restore();

    await app.clipboardStore.getState().copyText(SECRET);

    expect([getStatus(app), getWarningCode(app)]).toEqual(['onClipboard', undefined]);
  });

  it.each([
    [SECRET, 'onClipboard'],
    ['other', 'unknown'],
  ])('after a restart and identifyCopiedText(%j), is %s', async (text, expectedStatus) => {
    const app = await restartApp(await setUpCopy(platform));

    await app.clipboardStore.getState().identifyCopiedText(text);

    expect(getStatus(app, text)).toBe(expectedStatus);
  });

  it('is unknown after deleteAllData', async () => {
    const app = await setUpCopy(platform);

    await app.appActions.deleteAllData();

    expect(getStatus(app)).toBe('unknown');
  });
});

describe('getCopyStatus', () => {
  it.each([
    ['ios', 'expired'],
    ['android', 'cleared'],
  ] as const)('on %s is %s after the deadline', async (platform, expectedStatus) => {
    const app = await setUpCopy(platform);

    await advanceTime(app, 60_000);

    expect(getStatus(app)).toBe(expectedStatus);
  });

  it.each([10_000, 61_000])('on android is replaced %i ms after another app copied', async (durationMs) => {
    const app = await setUpCopy('android');
    await leaveApp(app, durationMs);
    app.adapters.clipboard.copyFromOtherApp('shopping list');

    await returnToApp(app);

    expect(getStatus(app)).toBe('replaced');
  });
});
