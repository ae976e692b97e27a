import type { PropsWithChildren, ReactElement } from 'react';
import { useStore } from 'zustand';
import type { GeneratorSettings } from '../../../domain/generator/generatorSettings';
import { isPresetActive, PRESETS, type Preset } from '../../../domain/generator/presets';
import { Chips } from '../../components/Chips';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ScrollContent } from '../../features/Screen';
import { useStores, useVaultState } from '../../hooks/useStores';
import { PassphraseOptions, PasswordOptions } from './GeneratorOptions';

const MODES = [
  { value: 'password', label: 'Password' },
  { value: 'passphrase', label: 'Passphrase' },
] as const;

const PRESET_LABELS: Record<Preset['name'], string> = {
  strong: 'Strong',
  max: 'Max',
  pinFriendly: 'PIN-friendly',
  passphrase: 'Passphrase',
};

const PRESET_OPTIONS = PRESETS.map((preset) => ({ value: preset, label: PRESET_LABELS[preset.name] }));

/** The mode, the presets and the options, around `children`, which shows their result. */
export function GeneratorForm({ children }: PropsWithChildren): ReactElement {
  const { generatorStore } = useStores();
  const storedSettings = useVaultState(({ vault }) => vault.generatorSettings);
  const settings = useStore(generatorStore, (state) => state.unsavedSettings) ?? storedSettings;
  const changeSettings = (changes: Partial<GeneratorSettings>): void =>
    void generatorStore.getState().updateSettings(changes);
  const Options = settings.mode === 'password' ? PasswordOptions : PassphraseOptions;
  return (
    <ScrollContent>
      <SegmentedControl
        label="Mode"
        options={MODES}
        selectedValue={settings.mode}
        onSelect={(mode) => changeSettings({ mode })}
      />
      {children}
      <Chips
        label="Presets"
        options={PRESET_OPTIONS}
        selectedValue={PRESETS.find((preset) => isPresetActive(preset, settings))}
        onSelect={({ options }) => changeSettings(options)}
      />
      <Options settings={settings} onChange={changeSettings} />
    </ScrollContent>
  );
}
