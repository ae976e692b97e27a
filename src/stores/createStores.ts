import type { Adapters, Clock } from '../ports';
import { createAppActions, type AppActions, type StateStores } from './appActions';
import { createAuditStore } from './auditStore';
import { createClipboardStore } from './clipboardStore';
import { createCredentialActions, type CredentialActions } from './credentialActions';
import { createExportActions, type ExportActions } from './exportActions';
import { createExportStepsStore, type ExportStepsStore } from './exportStepsStore';
import { createGeneratorStore } from './generatorStore';
import { createImportStore } from './importStore';
import { createLockStore, type AuthenticationPrompts } from './lockStore';
import { createNoticeStore } from './noticeStore';
import { createRefreshActions, type RefreshActions } from './refreshActions';
import { createVaultStore } from './vaultStore';

/** Actions hold no such state; they coordinate the stores. */
export interface Stores extends StateStores {
  appActions: AppActions;
  credentialActions: CredentialActions;
  exportActions: ExportActions;
  refreshActions: RefreshActions;
  exportStepsStore: ExportStepsStore;
  clock: Clock;
}

export function createStores(adapters: Adapters, prompts: AuthenticationPrompts): Stores {
  const noticeStore = createNoticeStore(adapters);
  const vaultStore = createVaultStore(adapters, noticeStore);
  const auditStore = createAuditStore(adapters, vaultStore);
  const clipboardStore = createClipboardStore(adapters, vaultStore, noticeStore);
  const lockStore = createLockStore(adapters, vaultStore, noticeStore, prompts);
  const generatorStore = createGeneratorStore(adapters, vaultStore, clipboardStore);
  const importStore = createImportStore(adapters, { lockStore, noticeStore, vaultStore });
  const stores = {
    auditStore,
    clipboardStore,
    generatorStore,
    importStore,
    lockStore,
    noticeStore,
    vaultStore,
  };

  return {
    ...stores,
    appActions: createAppActions(adapters, stores),
    credentialActions: createCredentialActions(vaultStore),
    exportActions: createExportActions(adapters, vaultStore, lockStore),
    refreshActions: createRefreshActions(adapters, stores),
    exportStepsStore: createExportStepsStore(),
    clock: adapters.clock,
  };
}
