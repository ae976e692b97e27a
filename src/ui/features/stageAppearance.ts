import type { Stage } from '../../domain/plan/buildPlan';
import type { IconName } from '../components/icons';

/** `noun` names one credential of the stage, and `shortLabel` fits a third of a small phone's width. */
export const STAGE_APPEARANCE: Record<Stage, { icon: IconName; noun: string; shortLabel: string }> = {
  key: { icon: 'keyAccount', noun: 'key account', shortLabel: 'Key' },
  everyday: { icon: 'everyday', noun: 'everyday account', shortLabel: 'Everyday' },
  other: { icon: 'setAside', noun: 'other account', shortLabel: 'Other' },
};
