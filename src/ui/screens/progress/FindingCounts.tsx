import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { FINDING_KINDS, type FindingKind } from '../../../domain/audit/findings';
import { Card, SectionLabel } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { FINDING_APPEARANCE } from '../../features/findingAppearance';
import { formatNumber } from '../../formatCount';
import { SPACING } from '../../theme/tokens';

/** Two tiles fit in a row on every phone, until enlarged text widens them. */
const TILE_WIDTH = 136;

export function FindingCounts({ counts }: { counts: Record<FindingKind, number> }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <>
      <SectionLabel>Still to fix</SectionLabel>
      <Row isWrapping>
        {FINDING_KINDS.map((kind) => {
          const { label, icon, tone } = FINDING_APPEARANCE[kind];
          const count = formatNumber(counts[kind]);
          return (
            <Card
              key={kind}
              accessible
              role="group"
              aria-label={`${label}: ${count}`}
              style={[styles.tile, { flexBasis: TILE_WIDTH * fontScale }]}
            >
              <IconTile icon={icon} tone={counts[kind] > 0 ? tone : 'neutral'} />
              <Column isFlexible>
                <Text variant="title" isCounter>
                  {count}
                </Text>
                <Text variant="footnote" color="textMuted">
                  {label}
                </Text>
              </Column>
            </Card>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingRight: SPACING.sm,
  },
});
