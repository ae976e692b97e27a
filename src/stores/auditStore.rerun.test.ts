import '../../test/stores/mockDictionary';
import {
  countChecked,
  countRequests,
  getPhase,
  HEALTHY_ROWS,
  releaseAllResponses,
  releaseResponses,
  runAuditAction,
} from '../../test/stores/auditSteps';
import {
  advanceTime,
  getCredential,
  getItem,
  getVault,
  leaveApp,
  refreshPassword,
  restartApp,
  returnToApp,
  setUpApp,
  type TestApp,
} from '../../test/stores/testApp';
import { isCheckOverdue } from '../domain/audit/audit';

const DAY_MS = 24 * 60 * 60 * 1000;

const isOverdue = ({ clock, vaultStore }: TestApp): boolean =>
  isCheckOverdue(vaultStore.getState().summary, clock.getTime());

/** The last credential in the order of checking has been breached since the first audit. */
async function setUpAgedApp(dayCount: number): Promise<TestApp> {
  const app = await setUpApp(HEALTHY_ROWS);
  await app.auditStore.getState().dismissResult();
  await advanceTime(app, dayCount * DAY_MS);
  app.adapters.breachSource.setBreachCount(getCredential(app, 'Site29').password, 7);
  return app;
}

async function startPartialRerun(): Promise<TestApp> {
  const app = await setUpAgedApp(90);
  app.adapters.breachSource.holdResponses();
  await runAuditAction(app, 'rerunAudit');
  await releaseResponses(app, 6);
  return app;
}

describe('a finished re-run', () => {
  it('has requested every password again', async () => {
    const app = await setUpAgedApp(0);

    await runAuditAction(app, 'rerunAudit');

    expect(countRequests(app)).toBe(2 * HEALTHY_ROWS.length);
  });

  it('stores the newly breached credentials', async () => {
    const app = await setUpAgedApp(90);

    await runAuditAction(app, 'rerunAudit');

    expect(getVault(await restartApp(app)).audit).toMatchObject({
      status: 'finished',
      newlyBreachedIds: [getCredential(app, 'Site29').id],
    });
  });

  it('reopens a kept credential that is newly breached', async () => {
    const app = await setUpAgedApp(90);
    await app.credentialActions.keepCredential(getItem(app, 'Site29'));

    await runAuditAction(app, 'rerunAudit');

    expect(getItem(app, 'Site29').status).toBe('todo');
  });

  it('is no longer overdue', async () => {
    const app = await setUpAgedApp(90);

    await runAuditAction(app, 'rerunAudit');

    expect(isOverdue(app)).toBe(false);
  });
});

describe('a re-run whose start cannot be saved', () => {
  it('sends no request and returns to idle', async () => {
    const app = await setUpAgedApp(90);
    app.adapters.storage.failWrites();

    await runAuditAction(app, 'rerunAudit');

    expect(countRequests(app)).toBe(HEALTHY_ROWS.length);
    expect(getPhase(app)).toBe('idle');
  });
});

describe('a re-run that the end of the process interrupts', () => {
  it('resumes at launch and finds the new breach', async () => {
    const previousApp = await startPartialRerun();

    const app = await restartApp(previousApp);

    expect(getItem(app, 'Site29').findings.breachCount).toBe(7);
  });

  it('resumes with only the passwords that have no saved result', async () => {
    const previousApp = await startPartialRerun();
    await leaveApp(previousApp, 0);
    const requestCount = countRequests(previousApp);

    const app = await restartApp(previousApp);

    expect(countRequests(app) - requestCount).toBe(HEALTHY_ROWS.length - 6);
  });
});

describe('a cancelled re-run', () => {
  async function cancelRerun(): Promise<TestApp> {
    const app = await startPartialRerun();
    await runAuditAction(app, 'cancelAudit');
    await releaseAllResponses(app);
    return app;
  }

  it('retains the oldest check time', async () => {
    expect(isOverdue(await cancelRerun())).toBe(true);
  });

  it('stays cancelled and unfinished after a restart', async () => {
    const app = await restartApp(await cancelRerun());

    expect(getPhase(app)).toBe('cancelled');
    expect(countChecked(app)).toBe(6);
  });

  it('does not resume on a return to the app', async () => {
    const app = await cancelRerun();
    await leaveApp(app, 1_000);

    await returnToApp(app);

    expect(countChecked(app)).toBe(6);
  });

  it('finishes as a re-run on Retry after a restart', async () => {
    const app = await restartApp(await cancelRerun());

    await runAuditAction(app, 'retryAudit');

    expect(getVault(app).audit).toMatchObject({ kind: 'rerun', status: 'finished' });
  });
});

describe('a refresh after 30 days', () => {
  it('leaves the check overdue', async () => {
    const app = await setUpAgedApp(30);

    await refreshPassword(app, 'Site10');

    expect(isOverdue(app)).toBe(true);
  });
});
