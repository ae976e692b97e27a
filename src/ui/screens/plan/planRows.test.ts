import { buildSavedLogin, KEPT_STATUS, NOW, SKIPPED_STATUS } from '../../../../test/fixtures/buildCredential';
import {
  buildStepCredential,
  KEPT_BREACHED,
  REFRESHED,
  SET_ASIDE_STATUS,
} from '../../../../test/fixtures/planCredentials';
import { buildPlan } from '../../../domain/plan/buildPlan';
import { listStageSteps } from '../../../domain/progress/progress';
import { buildQueue } from '../../../domain/queue/buildQueue';
import { buildPlanRows, listDetailLines } from './planRows';

const buildRows = (credentials, stage = 'key') =>
  buildPlanRows(listStageSteps(buildPlan(buildQueue(credentials)), stage));
const listSections = (rows) => rows.map(({ sectionTitle, step }) => [sectionTitle, step.item.displayName]);
const listFirstRowLines = (credentials) =>
  listDetailLines(buildRows(credentials)[0], (isoTime) => `at ${isoTime}`);

describe('buildPlanRows', () => {
  it('groups key accounts by category, with the done ones last in their section', () => {
    const rows = buildRows([
      buildStepCredential('allotment.example', { importanceOverride: 'key' }),
      buildStepCredential('verizon.com'),
      buildStepCredential('paypal.com'),
      buildStepCredential('accounts.google.com', REFRESHED),
      buildStepCredential('idmsa.apple.com'),
    ]);

    expect(listSections(rows)).toEqual([
      ['Email and sign-in', 'Apple Account'],
      ['Email and sign-in', 'Google'],
      ['Money', 'PayPal'],
      ['Government, health and phone', 'Verizon'],
      ['Marked as key by you', 'allotment.example'],
    ]);
  });

  it('groups a later stage by status', () => {
    const rows = buildRows(
      [buildStepCredential('etsy.com', REFRESHED), buildStepCredential('netflix.com')],
      'everyday',
    );

    expect(listSections(rows)).toEqual([
      ['To change', 'Netflix'],
      ['Done', 'Etsy'],
    ]);
  });
});

describe('listDetailLines', () => {
  it.each([
    ['sam.k', 'chase.com', {}],
    ['Receives your sign-in codes', 'verizon.com', {}],
    [`Refreshed at ${NOW}`, 'verizon.com', REFRESHED],
    ['sam.k', 'chase.com', { ...REFRESHED, breachCount: 2 }],
    ['Kept', 'chase.com', { breachCount: 0, password: '4071', status: KEPT_STATUS }],
    ['Kept, and still breached', 'chase.com', KEPT_BREACHED],
    ['Set aside: gone or unused', 'chase.com', { status: SET_ASIDE_STATUS }],
    ['sam.k', 'chase.com', { status: SKIPPED_STATUS }],
    ['Waiting for a reset email', 'chase.com', { status: { kind: 'skipped', reason: 'awaitingEmail' } }],
  ])('returns "%s" for %s with %j', (expectedLine, host, overrides) => {
    expect(listFirstRowLines([buildStepCredential(host, overrides)])).toEqual([expectedLine]);
  });

  it('counts the credentials that an inbox can reset', () => {
    const credentials = ['accounts.google.com', 'etsy.com', 'netflix.com'].map((host) =>
      buildStepCredential(host, { username: 'sam@gmail.com' }),
    );

    expect(listFirstRowLines(credentials)).toEqual(['Can reset 2 of your logins']);
  });

  it('counts the addresses of a credential with several saved logins', () => {
    const savedLogins = ['https://chase.com/', 'https://secure.chase.com/'].map((url) =>
      buildSavedLogin({ url }),
    );

    expect(listFirstRowLines([buildStepCredential('chase.com', { savedLogins })])).toEqual([
      'sam.k · 2 addresses',
    ]);
  });

  it('counts an address that two browsers have saved once', () => {
    const savedLogins = ['chrome', 'safari'].map((source) =>
      buildSavedLogin({ source, url: 'https://chase.com/' }),
    );

    expect(listFirstRowLines([buildStepCredential('chase.com', { savedLogins })])).toEqual(['sam.k']);
  });

  it('adds the username when two rows have the same name', () => {
    const credentials = ['kim', 'sam'].map((username) => buildStepCredential('verizon.com', { username }));

    expect(listFirstRowLines(credentials)).toEqual(['kim', 'Receives your sign-in codes']);
  });
});
