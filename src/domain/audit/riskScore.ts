import type { Findings } from './findings';

const BREACHED_POINTS = 1000;
const MAX_SCORED_BREACH_COUNT = 999;
const POINTS_PER_REUSE = 100;
const MAX_SCORED_REUSED_COUNT = 5;
const WEAK_POINTS = 80;
const GUESSABLE_POINTS = 80;
const SHORT_POINTS = 40;
const NO_SPECIAL_POINTS = 20;

/** Returns 0 exactly when there is no finding. A breach alone outscores all other findings together. */
export function computeRiskScore(findings: Findings): number {
  const { breachCount, reusedCount } = findings;
  return (
    (breachCount > 0 ? BREACHED_POINTS + Math.min(breachCount, MAX_SCORED_BREACH_COUNT) : 0) +
    POINTS_PER_REUSE * Math.min(reusedCount, MAX_SCORED_REUSED_COUNT) +
    (findings.weak ? WEAK_POINTS : 0) +
    (findings.guessable ? GUESSABLE_POINTS : 0) +
    (findings.short ? SHORT_POINTS : 0) +
    (findings.noSpecial ? NO_SPECIAL_POINTS : 0)
  );
}
