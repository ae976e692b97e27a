import { createStore, type StoreApi } from 'zustand/vanilla';
import { createImportAuditRecord } from '../domain/audit/audit';
import type { Credential } from '../domain/credential/credential';
import { addPlaintextFile } from '../domain/export/plaintextFiles';
import type { ImportError } from '../domain/import/importError';
import {
  DEFAULT_IMPORT_CHOICES,
  importExport,
  type ImportChoices,
  type ImportResult,
} from '../domain/import/importExport';
import { findFileSizeError } from '../domain/import/importLimits';
import { importLoginsFromNotes } from '../domain/import/noteLogins';
import type { ParsedExport } from '../domain/import/parsedExport';
import { readExportFile } from '../domain/import/readExportFile';
import type { Adapters, PickedFile } from '../ports';
import type { LockStore } from './lockStore';
import type { NoticeStore } from './noticeStore';
import { createChangeContext, type ChangeResult, type VaultStore } from './vaultStore';

interface PreviewChoices extends ImportChoices {
  importsNoteLogins: boolean;
}

export interface ImportSimulation extends ImportResult {
  /** The file, with the logins from its notes when they are imported. */
  importedExport: ParsedExport;
  /** As they were before the import. */
  storedCredentials: Credential[];
}

export interface ImportPreview {
  kind: 'preview';
  fileName: string;
  fileUri: string | null;
  parsedExport: ParsedExport;
  choices: PreviewChoices;
  /**
   * What the import does before `chosenRowNumbers` and `setsMissingAside` apply, neither of which changes a
   * count. It is a snapshot, so the preview stays as it is while the saved import's screen closes.
   */
  simulation: ImportSimulation;
}

type ImportStep =
  { kind: 'idle' | 'choosing' | 'reading' } | { kind: 'refused'; error: ImportError } | ImportPreview;

interface ImportState {
  step: ImportStep;
  saveState: 'idle' | 'saving' | 'failed';
  chooseFile(): Promise<void>;
  /** Changes the choices of the preview. */
  changeChoices(changes: Partial<PreviewChoices>): void;
  /** Saves the previewed rows with the record of their audit. After a failure the preview is intact. */
  confirmImport(): Promise<ChangeResult>;
  /** Drops the parsed passwords from memory, and the result of a read that is still running. */
  discardImport(): void;
  /** Deletes the picker's plaintext copies. Resolves to false, with a warning, when one may remain. */
  deleteTemporaryFiles(): Promise<boolean>;
}

export type ImportStore = StoreApi<ImportState>;

/** A file that release 1 saved has Safari's columns, so only its name identifies it. */
const OWN_FILE_NAME_PATTERN = /^Updated passwords \d{4}-\d\d-\d\d/;

const DEFAULT_CHOICES: PreviewChoices = { ...DEFAULT_IMPORT_CHOICES, importsNoteLogins: false };

/** The choices on which `ImportPreview.simulation` depends. */
const SIMULATED_CHOICES = ['mode', 'removesIrreplaceable', 'importsNoteLogins'] as const;

const UNREADABLE_FILE_STEP: ImportStep = { kind: 'refused', error: { kind: 'unreadableFile' } };

export function createImportStore(
  { clock, cryptoProvider, filePicker }: Pick<Adapters, 'clock' | 'cryptoProvider' | 'filePicker'>,
  {
    lockStore,
    noticeStore,
    vaultStore,
  }: { lockStore: LockStore; noticeStore: NoticeStore; vaultStore: VaultStore },
): ImportStore {
  function simulateImport(
    parsedExport: ParsedExport,
    { mode, removesIrreplaceable, importsNoteLogins }: PreviewChoices,
  ): ImportSimulation {
    const { vault } = vaultStore.getState();
    const importedExport = importsNoteLogins ? importLoginsFromNotes(parsedExport) : parsedExport;
    const choices = { ...DEFAULT_IMPORT_CHOICES, mode, removesIrreplaceable };
    const result = importExport(
      vault,
      importedExport,
      choices,
      createChangeContext({ clock, cryptoProvider }),
    );
    return { ...result, importedExport, storedCredentials: vault.credentials };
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
    // The simulation of a large file blocks the thread too.
    await clock.yieldToEventLoop();
    const isOwnFile = result.parsedExport.isOwnFile || OWN_FILE_NAME_PATTERN.test(file.name);
    const parsedExport = { ...result.parsedExport, isOwnFile };
    return {
      kind: 'preview',
      fileName: file.name,
      fileUri: file.uri,
      parsedExport,
      choices: DEFAULT_CHOICES,
      simulation: simulateImport(parsedExport, DEFAULT_CHOICES),
    };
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
          const result = await filePicker.pickFile();
          if (result.kind !== 'picked') {
            advanceStep(choosingStep, result.kind === 'failed' ? UNREADABLE_FILE_STEP : { kind: 'idle' });
            return;
          }
          const readingStep: ImportStep = { kind: 'reading' };
          advanceStep(choosingStep, readingStep);
          // An Undo during the preview would change the credentials that it describes.
          noticeStore.getState().clearNotices();
          advanceStep(readingStep, await readFile(result.file));
        } finally {
          await get().deleteTemporaryFiles();
        }
      },

      changeChoices(changes) {
        const { step, saveState } = get();
        if (step.kind !== 'preview' || saveState === 'saving') return;
        const choices = { ...step.choices, ...changes };
        const isSimulationCurrent = SIMULATED_CHOICES.every((name) => choices[name] === step.choices[name]);
        const simulation = isSimulationCurrent ? step.simulation : simulateImport(step.parsedExport, choices);
        set({ step: { ...step, choices, simulation } });
      },

      async confirmImport() {
        const { step, saveState } = get();
        if (step.kind !== 'preview' || saveState === 'saving') return { kind: 'failed' };
        set({ saveState: 'saving' });
        await clock.yieldToEventLoop();
        if (get().step.kind !== 'preview') return { kind: 'failed' };
        const { hasScreenLock } = lockStore.getState();
        const result = await vaultStore.getState().updateVaultWithUndo(
          (vault, context) => {
            const importedVault = importExport(
              vault,
              step.simulation.importedExport,
              step.choices,
              context,
            ).vault;
            return {
              ...importedVault,
              audit: createImportAuditRecord(vault, importedVault.credentials, context),
              isLockEnabled: vault.isLockEnabled ?? (hasScreenLock ? true : null),
              plaintextFiles: addPlaintextFile(vault.plaintextFiles, {
                kind: step.parsedExport.isOwnFile ? 'saved' : 'imported',
                name: step.fileName,
                uri: step.fileUri,
              }),
            };
          },
          { isSilent: true },
        );
        if (result.kind === 'failed') {
          if (get().step.kind === 'preview') set({ saveState: 'failed' });
          return result;
        }
        // An earlier Undo refers to credentials that the import may have replaced.
        noticeStore.getState().clearNotices();
        return result;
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
