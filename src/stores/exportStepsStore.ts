import { createStore, type StoreApi } from 'zustand/vanilla';

/** Which export steps the user chose. Shared, so that the Import screen continues with those of Welcome. */
export interface ExportStepsState {
  /** Null until the user chooses. */
  source: 'safari' | 'chrome' | 'other' | null;
  device: 'phone' | 'computer';
}

export type ExportStepsStore = StoreApi<ExportStepsState>;

export function createExportStepsStore(): ExportStepsStore {
  return createStore<ExportStepsState>(() => ({ source: null, device: 'phone' }));
}
