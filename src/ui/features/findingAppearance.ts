import { listFindingKinds, type FindingKind, type Findings } from '../../domain/audit/findings';
import { isChecked } from '../../domain/credential/credential';
import { isHealthy, type QueueItem } from '../../domain/queue/buildQueue';
import type { BadgeProps } from '../components/Badge';
import type { IconName } from '../components/icons';
import { formatCompactNumber } from '../formatCount';
import type { Tone } from '../theme/colors';

export const FINDING_APPEARANCE: Record<FindingKind, { label: string; icon: IconName; tone: Tone }> = {
  breached: { label: 'Breached', icon: 'breach', tone: 'danger' },
  reused: { label: 'Reused', icon: 'reuse', tone: 'warning' },
  weak: { label: 'Weak', icon: 'weak', tone: 'warning' },
  guessable: { label: 'Guessable', icon: 'idea', tone: 'warning' },
  short: { label: 'Short', icon: 'short', tone: 'neutral' },
  noSpecial: { label: 'No special', icon: 'noSpecial', tone: 'neutral' },
};

export function getFindingLabel(kind: FindingKind, { breachCount, reusedCount }: Findings): string {
  const { label } = FINDING_APPEARANCE[kind];
  if (kind === 'breached') return `${label} ×${formatCompactNumber(breachCount)}`;
  if (kind === 'reused') return `${label} ×${formatCompactNumber(reusedCount)}`;
  return label;
}

export function listBadges(item: QueueItem): BadgeProps[] {
  if (isHealthy(item)) return [{ label: 'Healthy', tone: 'accent' }];
  const badges = listFindingKinds(item.findings).map((kind) => ({
    label: getFindingLabel(kind, item.findings),
    tone: FINDING_APPEARANCE[kind].tone,
  }));
  return isChecked(item.credential) ? badges : [...badges, { label: 'Not checked yet', tone: 'neutral' }];
}
