import {
  buildCredential,
  KEPT_STATUS,
  REFRESHED_STATUS,
  SKIPPED_STATUS,
} from '../../../test/fixtures/buildCredential';
import { buildQueue } from '../queue/buildQueue';
import { buildPlan } from './buildPlan';

function buildBreached(host, overrides = {}) {
  return buildCredential({ name: host, url: host && `https://${host}/`, breachCount: 1, ...overrides });
}

const planCredentials = (...credentials) => buildPlan(buildQueue(credentials));
const listHosts = (steps) => steps.map(({ item }) => item.login.host);

describe('the stage', () => {
  it.each([
    ['accounts.google.com', null, 'key'],
    ['idmsa.apple.com', null, 'key'],
    ['paypal.com', null, 'key'],
    ['irs.gov', null, 'key'],
    ['verizon.com', null, 'key'],
    ['netflix.com', null, 'everyday'],
    ['allotment.example', null, 'other'],
    ['paypal.com.example.net', null, 'other'],
    ['allotment.example', 'key', 'key'],
    ['paypal.com', 'notKey', 'everyday'],
    ['allotment.example', 'notKey', 'other'],
  ])('of %s with the importanceOverride %s is %s', (host, importanceOverride, expected) => {
    expect(planCredentials(buildBreached(host, { importanceOverride })).steps[0].stage).toBe(expected);
  });

  it('is key for the domain of a custom email address', () => {
    const { steps } = planCredentials(
      buildBreached('keller-family.net'),
      buildCredential({ username: 'sam@keller-family.net' }),
    );

    expect(steps).toMatchObject([{ stage: 'key' }]);
  });
});

describe('the order of the steps', () => {
  it('is inboxes, identity and money, other key accounts, everyday accounts, other sites, local addresses', () => {
    const hosts = [
      'accounts.google.com',
      'paypal.com',
      'irs.gov',
      'netflix.com',
      'allotment.example',
      'localhost',
    ];
    const credentials = hosts.map((host, index) => buildBreached(host, { breachCount: index + 1 }));

    expect(listHosts(planCredentials(...credentials).steps)).toEqual(hosts);
  });

  it('has first the inbox that can reset the most credentials', () => {
    const { steps } = planCredentials(
      buildBreached('accounts.google.com', { username: 'sam@gmail.com', breachCount: 900 }),
      buildBreached('login.yahoo.com', { username: 'sam@yahoo.com' }),
      ...['sam@yahoo.com', 'sam@yahoo.com', 'sam@gmail.com'].map((username) => buildCredential({ username })),
    );

    expect(steps.map(({ item, resettableCount }) => [item.displayName, resettableCount])).toEqual([
      ['Yahoo', 2],
      ['Google', 1],
    ]);
  });

  it('is by risk score among inboxes that can reset equally many', () => {
    const { steps } = planCredentials(
      buildBreached('accounts.google.com'),
      buildBreached('login.yahoo.com', { breachCount: 900 }),
    );

    expect(listHosts(steps)).toEqual(['login.yahoo.com', 'accounts.google.com']);
  });

  it('is by risk score among identity and money accounts', () => {
    const { steps } = planCredentials(
      buildBreached('chase.com'),
      buildBreached('idmsa.apple.com', { breachCount: 5 }),
      buildBreached('paypal.com', { breachCount: 900 }),
    );

    expect(listHosts(steps)).toEqual(['paypal.com', 'idmsa.apple.com', 'chase.com']);
  });

  it('has a credential with no site after the other sites', () => {
    const { steps } = planCredentials(
      buildBreached('', { breachCount: 900 }),
      buildBreached('allotment.example'),
    );

    expect(listHosts(steps)).toEqual(['allotment.example', '']);
  });
});

describe('the membership', () => {
  const copiedPassword = { kind: 'generated', value: 'new', isCopied: true, optionsKey: '' };

  it.each([
    ['healthy', {}, [0, 0, 1]],
    ['without a symbol', { password: 'q2RmXzCbxH9vLeZ' }, [0, 0, 1]],
    ['short', { password: 'tK7$wq2Rm#x' }, [1, 0, 0]],
    ['skipped and breached', { status: SKIPPED_STATUS, breachCount: 1 }, [1, 0, 0]],
    ['unchecked with no finding', { breachState: 'pending' }, [0, 0, 0]],
    ['healthy and in mid-refresh', { pendingPassword: copiedPassword }, [0, 0, 0]],
    ['refreshed', { status: REFRESHED_STATUS }, [0, 1, 0]],
    ['refreshed and reopened', { status: REFRESHED_STATUS, breachCount: 1 }, [1, 0, 0]],
    ['kept and weak', { status: KEPT_STATUS, password: '8302' }, [0, 1, 0]],
    ['kept and healthy', { status: KEPT_STATUS }, [0, 0, 0]],
  ])('of a credential that is %s', (_description, overrides, expected) => {
    const { steps, doneSteps, strongItems } = planCredentials(buildCredential(overrides));

    expect([steps.length, doneSteps.length, strongItems.length]).toEqual(expected);
  });
});

describe('keyAccounts', () => {
  it('starts with an inbox, even one that needs no change', () => {
    const { keyAccounts } = planCredentials(
      buildBreached('paypal.com'),
      buildBreached('netflix.com'),
      buildBreached('accounts.google.com', { breachCount: 0 }),
    );

    expect(listHosts(keyAccounts)).toEqual(['accounts.google.com', 'paypal.com']);
  });

  it('omits a set-aside credential', () => {
    const status = { kind: 'done', outcome: 'siteGone', acceptedRisks: [] };

    expect(planCredentials(buildBreached('paypal.com', { status })).keyAccounts).toEqual([]);
  });
});
