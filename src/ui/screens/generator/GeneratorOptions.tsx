import type { ReactElement } from 'react';
import {
  isLastEnabledClass,
  SYMBOL_SETS,
  type CharacterClass,
} from '../../../domain/generator/characterClasses';
import {
  LENGTH_RANGE,
  SEPARATORS,
  WORD_COUNT_RANGE,
  type GeneratorSettings,
} from '../../../domain/generator/generatorSettings';
import { ListCard } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { ChoiceOption, RangeOption, SwitchOption } from './OptionControls';

interface Props {
  settings: GeneratorSettings;
  onChange: (changes: Partial<GeneratorSettings>) => void;
}

const SYMBOL_SET_OPTIONS = [
  { value: 'common', label: 'Widely accepted' },
  { value: 'all', label: 'All symbols' },
] as const;

const SEPARATOR_LABELS: Record<GeneratorSettings['separator'], string> = {
  '-': 'Hyphen',
  '.': 'Dot',
  ' ': 'Space',
  _: 'Underscore',
};

export function PasswordOptions({ settings, onChange }: Props): ReactElement {
  const renderClassSwitch = (
    characterClass: CharacterClass,
    label: string,
    example: string,
  ): ReactElement => (
    <SwitchOption
      label={label}
      example={example}
      isOn={settings[characterClass]}
      isDisabled={isLastEnabledClass(settings, characterClass)}
      onChange={(isOn) => onChange({ [characterClass]: isOn })}
    />
  );
  // No row comes or goes with a setting, which would move the controls under the finger.
  return (
    <>
      <ListCard>
        <RangeOption
          label="Length"
          value={settings.length}
          range={LENGTH_RANGE}
          onChange={(length) => onChange({ length })}
        />
        {renderClassSwitch('lower', 'Lowercase', 'a–z')}
        {renderClassSwitch('upper', 'Uppercase', 'A–Z')}
        {renderClassSwitch('digits', 'Digits', '0–9')}
        {renderClassSwitch(
          'symbols',
          'Symbols',
          settings.symbolSet === 'common' ? SYMBOL_SETS.common : '!@#$%&*…',
        )}
        <SwitchOption
          label="Avoid look-alikes"
          example="0O 1lI"
          isOn={settings.avoidSimilar}
          onChange={(avoidSimilar) => onChange({ avoidSimilar })}
        />
        <ChoiceOption label="Which symbols">
          <SegmentedControl
            label="Which symbols"
            options={SYMBOL_SET_OPTIONS}
            selectedValue={settings.symbolSet}
            onSelect={(symbolSet) => onChange({ symbolSet, symbols: true })}
          />
        </ChoiceOption>
      </ListCard>
      <Text variant="footnote" color="textMuted" isCentered>
        At least one kind of character has to stay on.
      </Text>
    </>
  );
}

export function PassphraseOptions({ settings, onChange }: Props): ReactElement {
  return (
    <ListCard>
      <RangeOption
        label="Words"
        value={settings.words}
        range={WORD_COUNT_RANGE}
        onChange={(words) => onChange({ words })}
      />
      <ChoiceOption label="Separator">
        <SegmentedControl
          label="Separator"
          options={SEPARATORS.map((value) => ({ value, label: SEPARATOR_LABELS[value] }))}
          selectedValue={settings.separator}
          onSelect={(separator) => onChange({ separator })}
        />
      </ChoiceOption>
      <SwitchOption
        label="Capitalise"
        example="Word"
        isOn={settings.capitalize}
        onChange={(capitalize) => onChange({ capitalize })}
      />
      <SwitchOption
        label="Add a digit"
        example="word7"
        isOn={settings.addDigit}
        onChange={(addDigit) => onChange({ addDigit })}
      />
    </ListCard>
  );
}
