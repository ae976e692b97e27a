import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { Card } from './Card';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Column, Row } from './Stack';
import { useHasLargeText } from './useIsNarrowLayout';
import { WrappingText } from './WrappingText';

interface Props {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  /** Buttons that act on the message. */
  children?: ReactNode;
}

export function Callout({ tone, icon, title, message, children }: Props): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  const hasLargeText = useHasLargeText();
  return (
    <Card background={background} style={styles.callout}>
      <Row gap="md" style={title !== undefined && styles.titledRow}>
        {!hasLargeText && <Icon name={icon} color={foreground} />}
        <Column isFlexible>
          {title !== undefined && (
            <WrappingText variant="bodyStrong" color={foreground}>
              {title}
            </WrappingText>
          )}
          <WrappingText variant="footnote" color={foreground}>
            {message}
          </WrappingText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  callout: { paddingVertical: SPACING.md },
  titledRow: { alignItems: 'flex-start' },
});
