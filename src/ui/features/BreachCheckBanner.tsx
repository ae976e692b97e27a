import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { isActivePhase, type StoppedPhase } from '../../stores/auditStore';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import type { IconName } from '../components/icons';
import { Column } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useIsNarrowLayout } from '../components/useIsNarrowLayout';
import { formatCount } from '../formatCount';
import { useAuditResult, type AuditResult } from '../hooks/useAuditResult';
import { useStores, useVaultState } from '../hooks/useStores';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { describeResult, PHASE_MESSAGES } from './auditMessages';
import { CheckProgressBar } from './CheckProgressBar';

const CAUSES: Record<StoppedPhase, string> = {
  offline: 'You’re offline.',
  serviceError: 'The breach service didn’t answer.',
  cancelled: 'You stopped the check.',
  failed: 'Some results couldn’t be saved.',
};

interface BannerProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  onPress: () => void;
  /** The button at the trailing edge. */
  children: ReactNode;
}

function Banner({ icon, tone, title, message, onPress, children }: BannerProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Card background={background} style={styles.banner}>
      <Touchable onPress={onPress} style={styles.content}>
        {!isNarrowLayout && <Icon name={icon} color={foreground} />}
        <Column isFlexible>
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
          <Text variant="footnote" color={foreground} numberOfLines={4}>
            {message}
          </Text>
        </Column>
      </Touchable>
      {children}
    </Card>
  );
}

function StoppedBanner({ phase }: { phase: StoppedPhase }): ReactElement {
  const navigation = useNavigation();
  const { retryAudit } = useStores().auditStore.getState();
  const uncheckedCount = useVaultState(
    ({ summary }) => summary.breachPendingCount + summary.breachErrorCount,
  );
  const { icon, title } = PHASE_MESSAGES[phase];
  return (
    <Banner
      icon={icon}
      tone="warning"
      title={uncheckedCount > 0 ? `${formatCount(uncheckedCount, 'login')} not checked for breaches` : title}
      message={CAUSES[phase]}
      onPress={() => navigation.navigate('Audit')}
    >
      <Button label="Retry breach check" variant="raised" onPress={() => void retryAudit()} />
    </Banner>
  );
}

function ResultBanner({ result: { audit, newBreaches } }: { result: AuditResult }): ReactElement | null {
  const navigation = useNavigation();
  const { dismissResult } = useStores().auditStore.getState();
  const status = describeResult(audit, newBreaches);
  const resultRouteName = audit.kind === 'first' ? 'PlanSummary' : 'Audit';
  // The plan summary has this banner too, and is itself the result of the first audit.
  const isResultShown = useRoute().name === resultRouteName;
  useEffect(() => {
    if (isResultShown) void dismissResult();
  }, [dismissResult, isResultShown]);

  if (isResultShown) return null;
  return (
    <Banner {...status} onPress={() => navigation.navigate(resultRouteName)}>
      <IconButton
        icon="close"
        label="Dismiss check result"
        color={TONE_COLORS[status.tone].foreground}
        onPress={() => void dismissResult()}
      />
    </Banner>
  );
}

/** Shows a running audit, a retry for a stopped check, or a result that the user has not seen. */
export function BreachCheckBanner(): ReactElement | null {
  const navigation = useNavigation();
  const phase = useStore(useStores().auditStore, (state) => state.phase);
  const result = useAuditResult();

  if (phase === 'idle') return result && <ResultBanner result={result} />;
  if (!isActivePhase(phase)) return <StoppedBanner phase={phase} />;
  return (
    <Touchable accessibilityHint="Opens the breach check" onPress={() => navigation.navigate('Audit')}>
      <Card>
        <CheckProgressBar />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  content: { flexGrow: 1, flexBasis: 160, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
