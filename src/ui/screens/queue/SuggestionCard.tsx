import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import type { IconName } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  onPress?: () => void;
  dismissal?: { label: string; onPress: () => void };
}

/** `children` are buttons that act on the suggestion. */
export function SuggestionCard({
  icon,
  tone,
  title,
  message,
  onPress,
  dismissal,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="footnote" color="textMuted">
          {message}
        </Text>
      </Column>
      {!dismissal && <Icon name="forward" color="textMuted" />}
    </>
  );
  return (
    <Card testID="queue-suggestion" style={styles.card}>
      <Row gap="xs">
        {onPress ? (
          <Touchable onPress={onPress} style={[styles.body, !dismissal && styles.bodyWithChevron]}>
            {content}
          </Touchable>
        ) : (
          <View style={styles.body}>{content}</View>
        )}
        {dismissal && <IconButton {...dismissal} icon="close" color="textMuted" />}
      </Row>
      {!!children && (
        <Row isWrapping style={styles.buttons}>
          {children}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.sm, paddingRight: SPACING.xs },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  bodyWithChevron: { paddingRight: SPACING.md },
  buttons: { paddingRight: SPACING.md, paddingBottom: SPACING.sm },
});
