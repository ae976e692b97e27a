import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TONE_COLORS, useColors, type Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Column } from './Stack';
import { Text } from './Text';
import { useIsNarrowLayout } from './useIsNarrowLayout';
import { WrappingText } from './WrappingText';

export interface StatusMessageProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** For a message that is the subject of its screen. */
  isLarge?: boolean;
  isBusy?: boolean;
  children?: ReactNode;
}

/** The centred emblem, title and next step of an empty, waiting or failed state. */
export function StatusMessage({
  icon,
  title,
  message,
  tone = 'accent',
  isLarge,
  isBusy,
  children,
}: StatusMessageProps): ReactElement {
  const colors = useColors();
  const isNarrowLayout = useIsNarrowLayout();
  const hasLargeEmblem = isLarge && !isNarrowLayout;
  const { foreground, background } = TONE_COLORS[tone];
  const discSize = hasLargeEmblem ? 88 : 56;
  return (
    <Column gap="lg" isCentered style={styles.message}>
      <View style={[styles.circle, { padding: discSize / 4, backgroundColor: colors[background] }]}>
        <View
          style={[styles.circle, { width: discSize, height: discSize, backgroundColor: colors[foreground] }]}
        >
          {isBusy ? (
            <ActivityIndicator aria-hidden size="large" color={colors.card} />
          ) : (
            <Icon name={icon} color="card" size={discSize * 0.45} />
          )}
        </View>
      </View>
      <Column gap="sm">
        <Text role="heading" variant={hasLargeEmblem ? 'largeTitle' : 'title'} isCentered>
          {title}
        </Text>
        <WrappingText color="textMuted" isCentered style={!isNarrowLayout && styles.body}>
          {message}
        </WrappingText>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.lg },
  body: { maxWidth: 300, alignSelf: 'center' },
  circle: { borderRadius: RADIUS.capsule, alignItems: 'center', justifyContent: 'center' },
});
