import { AUDIT_SCENARIOS } from './auditScenarios';
import { BROWSER_SCENARIOS } from './browserScenarios';
import { DETAIL_SCENARIOS } from './detailScenarios';
import { IMPORT_SCENARIOS } from './importScenarios';
import { PLAN_SCENARIOS } from './planScenarios';
import { QUEUE_SCENARIOS } from './queueScenarios';
import { REFRESH_SCENARIOS } from './refreshScenarios';
import type { Scenario } from './scenario';
import { START_SCENARIOS } from './startScenarios';
import { TAB_SCENARIOS } from './tabScenarios';

/** Keyed by the value of the preview's `scenario` query parameter. */
export const SCENARIOS: Record<string, Scenario> = {
  ...START_SCENARIOS,
  ...IMPORT_SCENARIOS,
  ...AUDIT_SCENARIOS,
  ...PLAN_SCENARIOS,
  ...QUEUE_SCENARIOS,
  ...DETAIL_SCENARIOS,
  ...REFRESH_SCENARIOS,
  ...TAB_SCENARIOS,
  ...BROWSER_SCENARIOS,
};
