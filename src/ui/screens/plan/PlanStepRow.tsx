import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { listFindingKinds } from '../../../domain/audit/findings';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { DisplayName } from '../../features/DisplayName';
import { FINDING_APPEARANCE } from '../../features/findingAppearance';
import { SiteIcon } from '../../features/SiteIcon';

import { SPACING } from '../../theme/tokens';

const ICON_SIZE = 40;

/** From this text size on, the badge has a line of its own. */
const STACKED_FONT_SCALE = 1.3;

/** A done row opens Detail, and any other row Refresh. */
export function PlanStepRow({ item, detailLines }: { item: QueueItem; detailLines: string[] }): ReactElement {
  const navigation = useNavigation();
  const isStacked = useWindowDimensions().fontScale >= STACKED_FONT_SCALE;
  const credentialId = item.credential.id;
  const isDone = item.status === 'done';
  const [worstFinding] = isDone ? [] : listFindingKinds(item.findings);
  const finding = worstFinding && FINDING_APPEARANCE[worstFinding];
  const badge = finding && <Badge label={finding.label} tone={finding.tone} />;
  return (
    <Touchable
      testID="plan-row"
      aria-label={[item.displayName, ...detailLines, finding?.label ?? 'Done'].join(', ')}
      onPress={() => navigation.navigate(isDone ? 'Detail' : 'Refresh', { credentialId })}
      style={styles.row}
    >
      <SiteIcon item={item} size={ICON_SIZE} />
      <Column isFlexible>
        <DisplayName item={item} />
        {detailLines.map((line) => (
          <Text key={line} variant="footnote" color="textMuted" numberOfLines={3}>
            {line}
          </Text>
        ))}
        {isStacked && <Row>{badge}</Row>}
      </Column>
      {!isStacked && badge}
      {item.status === 'skipped' && <Icon name="skip" color="textMuted" />}
      {isDone && (
        <Icon name="done" color={item.findings.breachCount > 0 ? 'textMuted' : 'accent'} size={24} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
