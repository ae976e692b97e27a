import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useColors } from '../theme/colors';
import {
  INPUT_MONOSPACE_FONT_FAMILY,
  LARGE_BUTTON_HEIGHT,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
} from '../theme/tokens';
import { Column } from './Stack';
import { Text } from './Text';

/** Keeps typed text out of the keyboard's dictionary, its suggestions and autofill. */
export const PRIVATE_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: 'no',
  smartInsertDelete: false,
} satisfies TextInputProps;

interface Props extends TextInputProps {
  label: string;
  error?: string | null;
  isMonospaced?: boolean;
}

export function TextField({ label, error, isMonospaced, ...inputProps }: Props): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  const fontFamily = isMonospaced ? INPUT_MONOSPACE_FONT_FAMILY : TYPOGRAPHY.value.fontFamily;
  const idleBorderColor = isFocused ? colors.accent : colors.inset;
  return (
    <Column gap="xs">
      <Text variant="footnoteStrong" color="textMuted">
        {label}
      </Text>
      <TextInput
        {...PRIVATE_INPUT_PROPS}
        {...inputProps}
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accentSoft}
        cursorColor={colors.accent}
        style={[
          styles.input,
          {
            fontFamily,
            color: colors.text,
            backgroundColor: colors.inset,
            borderColor: error ? colors.danger : idleBorderColor,
          },
        ]}
      />
      {!!error && (
        <Text variant="footnote" color="danger">
          {error}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: LARGE_BUTTON_HEIGHT,
    fontSize: TYPOGRAPHY.value.fontSize,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
