import { createStore, type StoreApi } from 'zustand/vanilla';
import { generatePassword } from '../domain/generator/generatePassword';
import { addToGeneratorHistory } from '../domain/generator/generatorHistory';
import { changeSettings, type GeneratorSettings } from '../domain/generator/generatorSettings';
import type { Adapters } from '../ports';
import type { ClipboardStore } from './clipboardStore';
import type { VaultStore } from './vaultStore';

interface GeneratorState {
  /** Non-null only while their save is running, so that the controls update without waiting for it. */
  unsavedSettings: GeneratorSettings | null;
  password: string;

  regeneratePassword(): void;
  updateSettings(changes: Partial<GeneratorSettings>): Promise<void>;
  /** Saves `password` in the history, then copies it. Copies nothing unless the stored history has it. */
  copyPassword(): Promise<void>;
  clearHistory(): Promise<boolean>;
}

export type GeneratorStore = StoreApi<GeneratorState>;

export function createGeneratorStore(
  { cryptoProvider }: Pick<Adapters, 'cryptoProvider'>,
  vaultStore: VaultStore,
  clipboardStore: ClipboardStore,
): GeneratorStore {
  const { updateVault } = vaultStore.getState();

  const isInHistory = (password: string): boolean =>
    vaultStore.getState().vault.generatorHistory.some((entry) => entry.password === password);

  return createStore<GeneratorState>((set, get) => {
    const getSettings = (): GeneratorSettings =>
      get().unsavedSettings ?? vaultStore.getState().vault.generatorSettings;

    return {
      unsavedSettings: null,
      password: '',

      regeneratePassword: () =>
        set({ password: generatePassword(getSettings(), cryptoProvider.getRandomUint32) }),

      async updateSettings(changes) {
        const settings = changeSettings(getSettings(), changes);
        const isLatestChange = (): boolean => get().unsavedSettings === settings;
        set({ unsavedSettings: settings });
        get().regeneratePassword();
        // A superseded change is not saved, so a drag of the slider needs few saves.
        const isSaved = await updateVault((vault) =>
          isLatestChange() ? { ...vault, generatorSettings: settings } : vault,
        );
        if (!isLatestChange()) return;
        set({ unsavedSettings: null });
        if (!isSaved) get().regeneratePassword();
      },

      async copyPassword() {
        const { password } = get();
        const isStored =
          isInHistory(password) ||
          (await updateVault((vault, { now }) => ({
            ...vault,
            generatorHistory: addToGeneratorHistory(vault.generatorHistory, password, now),
          })));
        if (isStored) await clipboardStore.getState().copyText(password);
      },

      clearHistory: () => updateVault((vault) => ({ ...vault, generatorHistory: [] })),
    };
  });
}
