import type { Adapters, LifecycleEvent } from '../ports';
import type { AuditStore } from './auditStore';
import type { ClipboardStore } from './clipboardStore';
import type { GeneratorStore } from './generatorStore';
import type { ImportStore } from './importStore';
import type { LockStore } from './lockStore';
import type { NoticeStore } from './noticeStore';
import type { ReadMode, VaultStore } from './vaultStore';

/** Each holds state that the UI subscribes to. */
export interface StateStores {
  auditStore: AuditStore;
  clipboardStore: ClipboardStore;
  generatorStore: GeneratorStore;
  importStore: ImportStore;
  lockStore: LockStore;
  noticeStore: NoticeStore;
  vaultStore: VaultStore;
}

export interface AppActions {
  /** Loads the stored data and resumes what a restart interrupted. Also the Retry for unreadable data. */
  startApp(mode?: ReadMode): Promise<void>;
  /** The subscription lasts as long as the process. */
  subscribeToLifecycle(): void;
  /** Resolves to false when stored data, a temporary file or a copied password may remain. */
  deleteAllData(): Promise<boolean>;
}

export function createAppActions(
  { appLifecycle, screenPrivacy }: Pick<Adapters, 'appLifecycle' | 'screenPrivacy'>,
  {
    auditStore,
    clipboardStore,
    generatorStore,
    importStore,
    lockStore,
    noticeStore,
    vaultStore,
  }: StateStores,
): AppActions {
  async function protectScreen(): Promise<void> {
    try {
      await screenPrivacy.enableProtection();
    } catch {
      noticeStore.getState().showWarning('screenProtectionFailed');
    }
  }

  async function handleLifecycleEvent(event: LifecycleEvent): Promise<void> {
    switch (event) {
      case 'background':
        lockStore.getState().handleBackground();
        // The system may end the process at any time from here on.
        await auditStore.getState().flushResults();
        return;
      case 'foreground':
        auditStore.getState().resumeAudit();
        return lockStore.getState().handleForeground();
      case 'focus':
        return clipboardStore.getState().enforceDeadline();
    }
  }

  async function eraseAllData(): Promise<boolean> {
    const { loadState, vault } = vaultStore.getState();
    // The erase waits for every earlier save, so the steps below also stop what those saves started.
    const isErased = await vaultStore.getState().eraseVault();
    auditStore.getState().resetAudit();
    importStore.getState().discardImport();
    noticeStore.getState().clearNotices();
    const isClipboardCleared = await clipboardStore
      .getState()
      .clearCopiedText(loadState === 'loaded' ? vault : null);
    const areFilesDeleted = await importStore.getState().deleteTemporaryFiles();
    generatorStore.getState().regeneratePassword();
    if (isErased) await lockStore.getState().lockAtLaunch();
    return isErased && isClipboardCleared && areFilesDeleted;
  }

  return {
    async startApp(mode) {
      await Promise.all([
        protectScreen(),
        importStore.getState().deleteTemporaryFiles(),
        vaultStore.getState().loadVault(mode),
      ]);
      if (vaultStore.getState().loadState !== 'loaded') return;
      generatorStore.getState().regeneratePassword();
      await lockStore.getState().lockAtLaunch();
      await Promise.all([clipboardStore.getState().restoreDeadline(), lockStore.getState().unlockApp()]);
    },

    subscribeToLifecycle: () => appLifecycle.subscribe((event) => void handleLifecycleEvent(event)),

    // A save that followed the erase would create a new key.
    deleteAllData: () => vaultStore.getState().suspendSaves(eraseAllData),
  };
}
