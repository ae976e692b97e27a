import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useColors } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/tokens';

/** The SHA-1 of "password". */
const EXAMPLE_HASH = { prefix: '5BAA6', suffix: '1E4C9B93F3F0682250B6CF8331B7EE68FD8' };

export function PrivacyCard({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  return (
    <Card>
      <Text variant="headline">This is all that leaves your phone</Text>
      <Row aria-hidden gap="xs" style={[styles.hash, { backgroundColor: colors.inset }]}>
        <View style={[styles.prefix, { backgroundColor: colors.accent }]}>
          <Text variant="code" color="onAccent">
            {EXAMPLE_HASH.prefix}
          </Text>
        </View>
        <Text variant="code" color="textMuted" numberOfLines={1}>
          {EXAMPLE_HASH.suffix}
        </Text>
      </Row>
      <Text variant="footnote" color="textMuted">
        The first 5 characters of a password’s scrambled form, called its hash. The rest is matched here. No
        account, no tracking, no ads.
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  hash: { padding: SPACING.sm, borderRadius: RADIUS.tile },
  prefix: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADIUS.badge },
});
