import { createStore, type StoreApi } from 'zustand/vanilla';
import { generatePassword } from '../domain/generator/generatePassword';
import { addToGeneratorHistory } from '../domain/generator/generatorHistory';
import {
  changeSettings,
  DEFAULT_GENERATOR_SETTINGS,
  type GeneratorSettings,
} from '../domain/generator/generatorSettings';
import type { Adapters } from '../ports';
import type { ClipboardStore } from './clipboardStore';
import type { VaultStore } from './vaultStore';

interface GeneratorState {
  /** Ahead of the stored settings while a save is running, so that the controls update without waiting for it. */
  settings: GeneratorSettings;
  password: string;

  /** Adopts the stored settings and generates a password. */
  resetGenerator(): void;
  regeneratePassword(): void;
  updateSettings(changes: Partial<GeneratorSettings>): Promise<void>;
  /** Saves `password` in the history, then copies it. Copies nothing when the save fails. */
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

  return createStore<GeneratorState>((set, get) => {
    function generateWithSettings(settings: GeneratorSettings): void {
      set({ settings, password: generatePassword(settings, cryptoProvider.getRandomUint32) });
    }

    return {
      settings: DEFAULT_GENERATOR_SETTINGS,
      password: '',

      resetGenerator: () => generateWithSettings(vaultStore.getState().vault.generatorSettings),

      regeneratePassword: () => generateWithSettings(get().settings),

      async updateSettings(changes) {
        generateWithSettings(changeSettings(get().settings, changes));
        // Reads the settings when the queued change runs, so a burst of changes needs few saves.
        const isSaved = await updateVault((vault) =>
          vault.generatorSettings === get().settings
            ? vault
            : { ...vault, generatorSettings: get().settings },
        );
        if (!isSaved) get().resetGenerator();
      },

      async copyPassword() {
        const { password } = get();
        const isSaved = await updateVault((vault, { now }) => ({
          ...vault,
          generatorHistory: addToGeneratorHistory(vault.generatorHistory, password, now),
        }));
        if (isSaved) await clipboardStore.getState().copyText(password);
      },

      clearHistory: () => updateVault((vault) => ({ ...vault, generatorHistory: [] })),
    };
  });
}
