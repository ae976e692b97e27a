import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { EndPhase } from '../../../domain/queue/queuePhase';
import type { QueueSummary } from '../../../domain/queue/summarizeQueue';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import type { IconName } from '../../components/icons';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { shortenName } from '../../features/shortNames';
import { SiteIconRow } from '../../features/SiteIconRow';
import { formatCount, formatNumber } from '../../formatCount';
import { useVaultState } from '../../hooks/useStores';
import { useColors } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useItemActions } from './useItemActions';

interface Description {
  icon: IconName;
  title: string;
  message: string;
}

function describeOutcomes({ refreshedCount, keptCount, setAsideCount }: QueueSummary): string {
  return Object.entries({ refreshed: refreshedCount, kept: keptCount, 'set aside': setAsideCount })
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${formatNumber(count)} ${label}`)
    .join(' · ');
}

function describePhase(phase: EndPhase, summary: QueueSummary): Description {
  const hasKeptBreaches = summary.keptBreachedCount > 0;
  switch (phase.kind) {
    case 'skippedOnly':
      return {
        icon: 'skip',
        title: 'Only skipped logins are left',
        message: `${formatCount(phase.items.length, 'still needs', 'still need')} a new password.`,
      };
    case 'unchecked':
      return {
        icon: 'pending',
        title: hasKeptBreaches ? 'Nothing else to change so far' : 'Nothing to change so far',
        message: `${formatCount(phase.count, 'login isn’t', 'logins aren’t')} fully checked yet.`,
      };
    case 'strongOnly':
      return {
        icon: 'healthy',
        title: hasKeptBreaches ? 'Nothing else to change' : 'Nothing left to change',
        message: `${formatCount(phase.count, 'password is', 'passwords are')} already strong.`,
      };
    case 'unfinishedOnly':
      return { icon: 'pending', title: 'Almost done', message: 'Only what you already started is left.' };
    case 'complete':
      return {
        icon: hasKeptBreaches ? 'queue' : 'healthy',
        title: hasKeptBreaches ? 'You’ve been through every login' : 'All clear',
        message: describeOutcomes(summary),
      };
  }
}

function KeptBreachWarning({ count }: { count: number }): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('CredentialList', { kind: 'keptBreached' })}
      style={[styles.warning, { backgroundColor: useColors().dangerTint }]}
    >
      <Icon name="breach" color="danger" size={24} />
      <Text variant="headline" color="danger" style={styles.warningText}>
        {formatCount(count, 'kept password is', 'kept passwords are')} still breached
      </Text>
      <Icon name="forward" color="danger" />
    </Touchable>
  );
}

export function PlanEndCard({ phase }: { phase: EndPhase }): ReactElement {
  const navigation = useNavigation();
  const { keepStrongItems } = useItemActions();
  const summary = useVaultState((state) => state.summary);
  const { icon, title, message } = describePhase(phase, summary);
  return (
    <>
      {summary.keptBreachedCount > 0 && <KeptBreachWarning count={summary.keptBreachedCount} />}
      <Card background="hero">
        <Row gap="md">
          <Icon name={icon} color="heroHighlight" size={32} />
          <Column isFlexible>
            <Text role="heading" variant="headline" color="onHero">
              {title}
            </Text>
            <Text variant="footnote" color="onHeroMuted">
              {message}
            </Text>
          </Column>
        </Row>
        {phase.kind === 'skippedOnly' && (
          <>
            <SiteIconRow items={phase.items} maxCount={5} size={40} />
            <Button
              label={`Start with ${shortenName(phase.startItem)}`}
              variant="hero"
              isLarge
              onPress={() => navigation.navigate('Refresh', phase.startTarget)}
            />
          </>
        )}
        {phase.kind === 'strongOnly' && (
          <Button
            label={`Keep ${formatCount(phase.count, 'strong password')}`}
            variant="hero"
            isLarge
            onPress={() => void keepStrongItems(phase.count)}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  warningText: { flex: 1 },
});
