import { setImmediate } from 'node:timers/promises';
import { runInThisContext } from 'node:vm';
import {
  createRangeApiBreachSource,
  PWNED_PASSWORDS_SETTINGS,
} from '../../src/adapters/rangeApiBreachSource';
import type { AuditPhase } from '../../src/stores/auditStore';
import type { Stores } from '../../src/stores/createStores';
import { buildRangeBody, computeHash } from '../fakes/fakeBreachSource';
import { startRangeServer, type RangeServer, type Responder } from '../fakes/rangeServer';
import { BREACHED_ROW, HEALTHY_ROWS } from '../stores/auditSteps';
import { formatChromeExport, type ChromeRow } from '../stores/testApp';
import { advanceTime, importExportText, launchNativeApp } from './nativeApp';

/** The preset replaces the global fetch with a stub of Expo's, so Node's comes from outside the sandbox. */
const nodeFetch: typeof fetch = runInThisContext('fetch');

const ALL_ROWS = [BREACHED_ROW, ...HEALTHY_ROWS];
const RANGE = buildRangeBody([`${computeHash(BREACHED_ROW.password).slice(5)}:52`]);
const TIME_STEP_MS = 100;

const sendRange: Responder = (response) => response.end(RANGE);
const sendRateLimit: Responder = (response) => response.writeHead(429, { 'Retry-After': '60' }).end();

let server: RangeServer;
let pendingFetchCount: number;
/** The fake time of each request. */
let requestTimes: number[];

const fetchAndRecord: typeof fetch = async (...fetchArguments) => {
  requestTimes.push(Date.now());
  pendingFetchCount += 1;
  try {
    return await nodeFetch(...fetchArguments);
  } finally {
    pendingFetchCount -= 1;
  }
};

/** Advances the fake time only while no request awaits the server, so that none times out. */
async function waitForPhase({ auditStore }: Stores, expectedPhase: AuditPhase): Promise<void> {
  while (auditStore.getState().phase !== expectedPhase) {
    await (pendingFetchCount > 0 ? setImmediate() : advanceTime(TIME_STEP_MS));
  }
}

async function startAudit(rows: ChromeRow[]): Promise<Stores> {
  const settings = { ...PWNED_PASSWORDS_SETTINGS, baseUrl: server.baseUrl, attemptTimeoutMs: 3_600_000 };
  const app = await launchNativeApp({ breachSource: createRangeApiBreachSource(fetchAndRecord, settings) });
  await importExportText(app, formatChromeExport(rows));
  return app;
}

const getSummary = ({ vaultStore }: Stores) => vaultStore.getState().summary;

beforeEach(async () => {
  server = await startRangeServer();
  pendingFetchCount = 0;
  requestTimes = [];
});

afterEach(() => server.close());

it('stores the breach that the server reports', async () => {
  server.setResponders(sendRange);
  const app = await startAudit(ALL_ROWS);

  await waitForPhase(app, 'idle');

  expect(getSummary(app)).toMatchObject({ breachPendingCount: 0, openFindingCounts: { breached: 1 } });
});

it('checks every password after a 2-second outage', async () => {
  server.setResponders((response) =>
    Date.now() < requestTimes[0] + 2_000 ? response.writeHead(503).end() : sendRange(response),
  );
  const app = await startAudit(ALL_ROWS);

  await waitForPhase(app, 'idle');

  expect(getSummary(app)).toMatchObject({ breachPendingCount: 0, breachErrorCount: 0 });
});

describe('Retry-After: 60', () => {
  it.each<[string, (app: Stores) => unknown]>([
    ['by itself', () => undefined],
    ['after a manual Retry', ({ auditStore }) => auditStore.getState().retryAudit()],
  ])('delays the next request by 60 seconds when the audit continues %s', async (_description, interact) => {
    server.setResponders(sendRateLimit);
    const app = await startAudit(ALL_ROWS);
    await waitForPhase(app, 'paused');
    server.setResponders(sendRange);

    await interact(app);
    await waitForPhase(app, 'idle');

    expect(requestTimes[4] - requestTimes[0]).toBeGreaterThanOrEqual(60_000);
  });
});

it.each([
  ['ends early, at a line end', RANGE.slice(0, 450 * 39)],
  ['exceeds 1 MB', Array(60).fill(buildRangeBody()).join('\r\n')],
])('stores an error, not a healthy result, for a body that %s', async (_description, body) => {
  server.setResponders((response) => response.end(body));
  const app = await startAudit([BREACHED_ROW]);

  await waitForPhase(app, 'serviceError');

  expect(getSummary(app).breachErrorCount).toBe(1);
});
