import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { listFindingKinds } from '../../../domain/audit/findings';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowLayout } from '../../components/useIsNarrowLayout';
import { WrappingText } from '../../components/WrappingText';
import { DisplayName } from '../../features/DisplayName';
import { FINDING_APPEARANCE } from '../../features/findingAppearance';
import { SiteIcon } from '../../features/SiteIcon';
import { SPACING } from '../../theme/tokens';

const ICON_SIZE = 40;

/** Returns the status of a skipped `item`, the most severe finding of a to-do one, and nothing for a done one. */
function getBadge({ status, findings }: QueueItem): BadgeProps | undefined {
  if (status === 'skipped') return { label: 'Skipped', tone: 'neutral' };
  const [kind] = status === 'todo' ? listFindingKinds(findings) : [];
  return kind && { label: FINDING_APPEARANCE[kind].label, tone: FINDING_APPEARANCE[kind].tone };
}

/** A done row opens Detail, and any other row Refresh. */
export function PlanStepRow({ item, detailLines }: { item: QueueItem; detailLines: string[] }): ReactElement {
  const navigation = useNavigation();
  const isBadgeBelowName = useIsNarrowLayout();
  const credentialId = item.credential.id;
  const isDone = item.status === 'done';
  const badge = getBadge(item);
  return (
    <Touchable
      testID="plan-row"
      onPress={() => navigation.navigate(isDone ? 'Detail' : 'Refresh', { credentialId })}
      style={styles.row}
    >
      <SiteIcon item={item} size={ICON_SIZE} />
      <Column isFlexible>
        <DisplayName item={item} />
        <WrappingText variant="footnote" color="textMuted" numberOfLines={4}>
          {detailLines.join('\n')}
        </WrappingText>
        {badge && isBadgeBelowName && (
          <Row style={styles.badgeLine}>
            <Badge {...badge} />
          </Row>
        )}
      </Column>
      {badge && !isBadgeBelowName && <Badge {...badge} />}
      {isDone && (
        <Icon name="done" color={item.findings.breachCount > 0 ? 'textMuted' : 'accent'} size={24} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badgeLine: { marginTop: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
