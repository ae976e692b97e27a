import type { RecoveryFile } from '../../src/ports';
import { createFakeTextStore, type FailureControls } from './fakeTextStore';

export interface FakeRecoveryFile extends RecoveryFile, FailureControls {
  /** Returns the text, also while a failure is injected. */
  getText(): string | null;
}

export function createFakeRecoveryFile(): FakeRecoveryFile {
  const { readText, writeText, getText, failureControls } = createFakeTextStore('recovery file');
  return { readText, writeText, deleteFile: () => writeText(null), getText, ...failureControls };
}
