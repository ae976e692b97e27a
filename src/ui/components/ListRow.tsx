import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { ColorName, Tone } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useIsNarrowLayout';
import { WrappingText } from './WrappingText';

export interface ListRowProps extends Pick<ViewProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shows a chevron, for a row that opens another screen. */
  hasChevron?: boolean;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  icon,
  tone,
  leading,
  trailing,
  hasChevron,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {icon ? !hasLargeText && <IconTile icon={icon} tone={tone} /> : leading}
      <Column isFlexible>
        <WrappingText variant="headline" color={titleColor} numberOfLines={4}>
          {title}
        </WrappingText>
        {!!subtitle && (
          <WrappingText variant="footnote" color="textMuted">
            {subtitle}
          </WrappingText>
        )}
      </Column>
      {trailing}
      {hasChevron && <Icon name="forward" color="textMuted" />}
    </>
  );
  return onPress ? (
    <Touchable {...touchableProps} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
});
