import { isChecked } from '../../src/domain/credential/credential';
import type { AuditPhase } from '../../src/stores/auditStore';
import {
  buildChromeRow,
  getVault,
  importChromeRows,
  setUpApp,
  waitUntilIdle,
  type ChromeRow,
  type TestApp,
} from './testApp';

export const BREACHED_ROW = buildChromeRow('Shop', 'password1');

/** Healthy rows with distinct hash prefixes, in queue order. */
export const HEALTHY_ROWS = Array.from({ length: 20 }, (_, index) =>
  buildChromeRow(`Site${10 + index}`, `tK7$wq2Rm#x${index}H9vLe`),
);

export const getPhase = ({ auditStore }: TestApp): AuditPhase => auditStore.getState().phase;

export const countChecked = (app: TestApp): number => getVault(app).credentials.filter(isChecked).length;

export const countRequests = ({ adapters }: TestApp): number =>
  adapters.breachSource.getRequestedPrefixes().length;

/** Imports `rows` into an empty app whose breach responses are held. */
export async function startHeldAudit(rows: ChromeRow[] = HEALTHY_ROWS): Promise<TestApp> {
  const app = await setUpApp();
  app.adapters.breachSource.setBreachCount(BREACHED_ROW.password, 52);
  app.adapters.breachSource.holdResponses();
  await importChromeRows(app, rows);
  return app;
}

export async function releaseResponses({ adapters }: TestApp, responseCount: number): Promise<void> {
  for (let index = 0; index < responseCount; index += 1) {
    adapters.breachSource.releaseNextResponse();
    await waitUntilIdle();
  }
}

export async function releaseAllResponses({ adapters }: TestApp): Promise<void> {
  adapters.breachSource.releaseResponses();
  await waitUntilIdle();
}

export async function runAuditAction(
  { auditStore }: TestApp,
  actionName: 'cancelAudit' | 'rerunAudit' | 'retryAudit',
): Promise<void> {
  await auditStore.getState()[actionName]();
  await waitUntilIdle();
}
