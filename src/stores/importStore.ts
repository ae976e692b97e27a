import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ImportError } from '../domain/import/importError';
import { findFileSizeError } from '../domain/import/importLimits';
import { mergeCredentials, type MergeOutcome } from '../domain/import/mergeCredentials';
import type { ParsedExport } from '../domain/import/parsedExport';
import { readExportFile } from '../domain/import/readExportFile';
import { applyImport, type ImportMode } from '../domain/vault/applyImport';
import type { Adapters, PickedFile } from '../ports';
import { createChangeContext } from './createChangeContext';
import type { StateStores } from './createStores';

export interface ImportPreview {
  kind: 'preview';
  fileName: string;
  parsedExport: ParsedExport;
  /** What Merge would do with the rows that match an existing entry. */
  matches: MergeOutcome[];
}

type ImportStep =
  { kind: 'idle' | 'choosing' | 'reading' } | { kind: 'refused'; error: ImportError } | ImportPreview;

interface ImportState {
  step: ImportStep;
  saveState: 'idle' | 'saving' | 'failed';
  chooseFile(): Promise<void>;
  /** Saves the previewed rows and starts the audit. Resolves to false, with the preview intact, on failure. */
  confirmImport(mode: ImportMode): Promise<boolean>;
  /** Drops the parsed passwords from memory, and the result of a read that is still running. */
  discardImport(): void;
  /** Deletes the picker's plaintext copies. Resolves to false, with a warning, when one may remain. */
  deleteTemporaryFiles(): Promise<boolean>;
}

export type ImportStore = StoreApi<ImportState>;

const UNREADABLE_FILE_STEP: ImportStep = { kind: 'refused', error: { kind: 'unreadableFile' } };

export function createImportStore(
  { clock, cryptoProvider, filePicker }: Pick<Adapters, 'clock' | 'cryptoProvider' | 'filePicker'>,
  {
    auditStore,
    lockStore,
    noticeStore,
    vaultStore,
  }: Pick<StateStores, 'auditStore' | 'lockStore' | 'noticeStore' | 'vaultStore'>,
): ImportStore {
  function findMatches(parsedExport: ParsedExport): MergeOutcome[] {
    const { credentials } = vaultStore.getState().vault;
    if (credentials.length === 0) return [];
    const context = createChangeContext({ clock, cryptoProvider });
    return mergeCredentials(credentials, parsedExport, context).outcomes.filter(
      ({ kind }) => kind !== 'added',
    );
  }

  async function readFile(file: PickedFile): Promise<ImportStep> {
    const sizeError = findFileSizeError(file.name, file.byteCount);
    if (sizeError) return { kind: 'refused', error: sizeError };
    const bytes = await file.readBytes().catch(() => null);
    if (!bytes) return UNREADABLE_FILE_STEP;
    // The reading state renders before the synchronous parse.
    await clock.yieldToEventLoop();
    const result = readExportFile(bytes);
    if (result.kind === 'refused') return result;
    const { parsedExport } = result;
    return { kind: 'preview', fileName: file.name, parsedExport, matches: findMatches(parsedExport) };
  }

  return createStore<ImportState>((set, get) => {
    /** Moves to `nextStep` unless the import was discarded or restarted since `step`. */
    function advanceStep(step: ImportStep, nextStep: ImportStep): void {
      if (get().step === step) set({ step: nextStep });
    }

    return {
      step: { kind: 'idle' },
      saveState: 'idle',

      async chooseFile() {
        if (get().step.kind === 'choosing') return;
        const choosingStep: ImportStep = { kind: 'choosing' };
        set({ step: choosingStep, saveState: 'idle' });
        try {
          const result = await lockStore.getState().runWithSystemUi(() => filePicker.pickFile());
          if (result.kind !== 'picked') {
            advanceStep(choosingStep, result.kind === 'failed' ? UNREADABLE_FILE_STEP : { kind: 'idle' });
            return;
          }
          const readingStep: ImportStep = { kind: 'reading' };
          advanceStep(choosingStep, readingStep);
          advanceStep(readingStep, await readFile(result.file));
        } finally {
          await get().deleteTemporaryFiles();
        }
      },

      async confirmImport(mode) {
        const { step, saveState } = get();
        if (step.kind !== 'preview' || saveState === 'saving') return false;
        set({ saveState: 'saving' });
        await clock.yieldToEventLoop();
        if (get().step !== step) return false;
        const { hasScreenLock } = lockStore.getState();
        const isSaved = await vaultStore.getState().updateVault(
          (vault, context) => ({
            ...applyImport(vault, step.parsedExport, mode, context),
            isLockEnabled: vault.isLockEnabled ?? (hasScreenLock ? true : null),
          }),
          { isSilent: true },
        );
        if (!isSaved) {
          if (get().step === step) set({ saveState: 'failed' });
          return false;
        }
        // An earlier Undo refers to entries that the import may have replaced.
        noticeStore.getState().clearNotices();
        void auditStore.getState().runAudit('unchecked');
        return true;
      },

      discardImport: () => set({ step: { kind: 'idle' }, saveState: 'idle' }),

      async deleteTemporaryFiles() {
        try {
          await filePicker.deleteTemporaryFiles();
          return true;
        } catch {
          noticeStore.getState().showWarning('temporaryFileRemains');
          return false;
        }
      },
    };
  });
}
