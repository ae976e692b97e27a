import {
  answerPrompt,
  EXPORT_FILE_NAME,
  EXPORT_TEXT,
  importExportText,
  launchNativeApp,
  leaveApp,
  returnToApp,
  setUpNativeApp,
  waitUntilSettled,
} from './nativeApp';
import { nativeDocumentPicker } from './nativeModules/documentPicker';

const USER_FILE_PATH = `/Downloads/${EXPORT_FILE_NAME}`;

describe('the temporary copy of a picked file', () => {
  it.each([
    ['preview', EXPORT_TEXT],
    ['refused', 'not an export'],
  ])('is deleted after the step %s, unlike the user’s file', async (expectedStep, content) => {
    const { importStore } = await launchNativeApp();
    void importStore.getState().chooseFile();

    nativeDocumentPicker.pickFile(EXPORT_FILE_NAME, content);
    await waitUntilSettled();

    expect(importStore.getState().step.kind).toBe(expectedStep);
    expect(nativeDocumentPicker.findFiles(EXPORT_FILE_NAME)).toEqual([USER_FILE_PATH]);
  });

  it('is gone after a completed import', async () => {
    const app = await launchNativeApp();

    await importExportText(app);

    expect(app.vaultStore.getState().vault.credentials).toHaveLength(1);
    expect(nativeDocumentPicker.findFiles(EXPORT_FILE_NAME)).toEqual([USER_FILE_PATH]);
  });

  it('is deleted at the next launch after a kill during the pick', async () => {
    void (await launchNativeApp()).importStore.getState().chooseFile();
    nativeDocumentPicker.startProcess();
    nativeDocumentPicker.pickFile(EXPORT_FILE_NAME, EXPORT_TEXT);

    await launchNativeApp();

    expect(nativeDocumentPicker.findFiles(EXPORT_FILE_NAME)).toEqual([USER_FILE_PATH]);
  });
});

describe('a picker that keeps the app in the background', () => {
  async function pickFileAfter(durationMs: number) {
    const app = await setUpNativeApp();
    void app.importStore.getState().chooseFile();
    await leaveApp(durationMs);
    nativeDocumentPicker.pickFile(EXPORT_FILE_NAME, EXPORT_TEXT);
    await returnToApp();
    return app;
  }

  it.each([
    [59_000, 'unlocked'],
    [60_000, 'locked'],
  ])('for %i ms leaves it %s', async (durationMs, expectedStatus) => {
    const { lockStore } = await pickFileAfter(durationMs);

    expect(lockStore.getState().lockStatus).toBe(expectedStatus);
  });

  it('has its file in the preview after unlocking', async () => {
    const { importStore } = await pickFileAfter(60_000);

    await answerPrompt('accept');

    expect(importStore.getState().step).toMatchObject({ kind: 'preview', fileName: EXPORT_FILE_NAME });
  });
});
