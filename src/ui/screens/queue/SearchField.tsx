import { useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputInstance } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { TapGuardOverlay } from '../../components/TapGuardOverlay';
import { PRIVATE_INPUT_PROPS, useCursorColors } from '../../components/TextField';
import { useIsNarrowLayout } from '../../components/useIsNarrowLayout';
import { useColors } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '../../theme/tokens';

const LABEL = 'Search sites and usernames';

export function SearchField({
  query,
  onChange,
}: {
  query: string;
  onChange: (query: string) => void;
}): ReactElement {
  const colors = useColors();
  const cursorColors = useCursorColors();
  const isNarrowLayout = useIsNarrowLayout();
  const input = useRef<TextInputInstance>(null);
  return (
    <Row style={[styles.field, { backgroundColor: colors.inset }]}>
      <Icon name="search" color="textMuted" size={18} />
      <View style={styles.inputContainer}>
        <TextInput
          {...PRIVATE_INPUT_PROPS}
          ref={input}
          aria-label={LABEL}
          placeholder={isNarrowLayout ? 'Search' : LABEL}
          placeholderTextColor={colors.textMuted}
          {...cursorColors}
          enterKeyHint="search"
          value={query}
          onChangeText={onChange}
          style={[styles.input, { color: colors.text }]}
        />
        <TapGuardOverlay onPress={() => input.current?.focus()} />
      </View>
      {query !== '' && (
        <IconButton icon="close" label="Clear search" color="textMuted" onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: SPACING.lg, borderRadius: RADIUS.capsule },
  inputContainer: { flex: 1 },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
