import { createContext, useContext, useEffect, useRef, useState, type ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';
import { useColors } from '../theme/colors';
import {
  INPUT_MONOSPACE_FONT_FAMILY,
  LARGE_BUTTON_HEIGHT,
  MOTION_MS,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
} from '../theme/tokens';
import { Column } from './Stack';
import { TapGuardOverlay } from './TapGuardOverlay';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Keeps typed text out of the keyboard's dictionary, its suggestions and autofill. */
export const PRIVATE_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: 'no',
  smartInsertDelete: false,
} satisfies TextInputProps;

/** The state of the modal around a field, if any. */
export const ModalStateContext = createContext<'none' | 'opening' | 'shown'>('none');

/** iOS draws the cursor in `selectionColor` and a translucent highlight. Android's highlight is opaque. */
export function useCursorColors(): Pick<
  TextInputProps,
  'cursorColor' | 'selectionColor' | 'selectionHandleColor'
> {
  const { accent, accentSoft } = useColors();
  return {
    cursorColor: accent,
    selectionHandleColor: accent,
    selectionColor: Platform.OS === 'ios' ? accent : accentSoft,
  };
}

interface Props extends TextInputProps {
  label: string;
  error?: string | null;
  isMonospaced?: boolean;
}

export function TextField({ label, error, isMonospaced, autoFocus, ...inputProps }: Props): ReactElement {
  const colors = useColors();
  const cursorColors = useCursorColors();
  const modalState = useContext(ModalStateContext);
  const input = useRef<TextInputInstance>(null);
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  // Android's modal window cannot take focus when the field attaches, so `autoFocus` would show no keyboard.
  // The window gains focus shortly after it is shown; the delay is the sheet's entry animation.
  useEffect(() => {
    if (!autoFocus || modalState !== 'shown') return;
    const timer = setTimeout(() => input.current?.focus(), MOTION_MS.standard);
    return () => clearTimeout(timer);
  }, [autoFocus, modalState]);
  const fontFamily = isMonospaced ? INPUT_MONOSPACE_FONT_FAMILY : TYPOGRAPHY.value.fontFamily;
  const idleBorderColor = isFocused ? colors.accent : colors.inset;
  return (
    <Column gap="xs">
      <Text variant="footnoteStrong" color="textMuted">
        {label}
      </Text>
      <View>
        <TextInput
          {...PRIVATE_INPUT_PROPS}
          {...cursorColors}
          {...inputProps}
          ref={input}
          autoFocus={autoFocus && modalState === 'none'}
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={colors.textMuted}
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
        <TapGuardOverlay onPress={() => input.current?.focus()} />
      </View>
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
