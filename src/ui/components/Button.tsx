import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors, type ColorName } from '../theme/colors';
import { LARGE_BUTTON_HEIGHT, RADIUS, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useIsNarrowLayout';
import { WrappingText } from './WrappingText';

const VARIANTS = {
  filled: { background: 'accent', foreground: 'onAccent' },
  tonal: { background: 'accentTint', foreground: 'accent' },
  neutral: { background: 'inset', foreground: 'text' },
  raised: { background: 'card', foreground: 'text' },
  text: { background: 'transparent', foreground: 'accent' },
  destructive: { background: 'danger', foreground: 'card' },
  destructiveTonal: { background: 'dangerTint', foreground: 'danger' },
  destructiveText: { background: 'transparent', foreground: 'danger' },
  hero: { background: 'heroHighlight', foreground: 'onHeroHighlight' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Replaces `label` for a screen reader, where the label relies on its surroundings. */
  accessibilityLabel?: string;
  isLarge?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  isRepeatable?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  accessibilityLabel,
  isLarge,
  isFlexible,
  isDisabled,
  isBusy,
  isRepeatable,
}: Props): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      isDisabled={isDisabled || isBusy}
      isRepeatable={isRepeatable}
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isLarge && styles.large,
        isFlexible && styles.flexible,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && !hasLargeText && <Icon name={icon} color={foreground} size={isLarge ? 20 : 17} />}
      <WrappingText variant={isLarge ? 'headline' : 'bodyStrong'} color={foreground} isCentered>
        {label}
      </WrappingText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.capsule,
  },
  large: { minHeight: LARGE_BUTTON_HEIGHT },
  flexible: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
