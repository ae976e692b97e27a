import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroRings } from '../../components/HeroRings';
import { Icon } from '../../components/Icon';
import { getCharacterColor } from '../../components/passwordDisplay';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useColors } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/tokens';

export function WelcomeIllustration(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.illustration, { backgroundColor: colors.hero }]}>
      <HeroRings centerX="84%" centerY="22%" />
      <Row gap="md" style={[styles.tag, styles.oldTag, { backgroundColor: colors.heroInset }]}>
        <Icon name="breach" color="heroDanger" />
        <Text variant="code" color="heroDanger" allowFontScaling={false} style={styles.oldPassword}>
          Summer2024
        </Text>
      </Row>
      <Row gap="md" style={[styles.tag, styles.newTag, { backgroundColor: colors.card }]}>
        <Icon name="healthy" color="accent" size={24} />
        <Text variant="code" allowFontScaling={false}>
          {Array.from('tK7$wq2Rm#xH9vLe', (character, index) => (
            <Text key={index} variant="code" color={getCharacterColor(character)}>
              {character}
            </Text>
          ))}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  tag: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderRadius: 14 },
  oldTag: { alignSelf: 'flex-start', transform: [{ rotate: '-3deg' }] },
  oldPassword: { textDecorationLine: 'line-through' },
  newTag: { alignSelf: 'flex-end', transform: [{ rotate: '2deg' }] },
});
