import {
  buildCredential,
  buildRefreshedCredential,
  KEPT_STATUS,
  SKIPPED_STATUS,
  type CredentialOverrides,
} from '../../../../test/fixtures/buildCredential';
import type { Credential } from '../../../domain/credential/credential';
import { buildPlan } from '../../../domain/plan/buildPlan';
import { buildQueue, findQueueItem } from '../../../domain/queue/buildQueue';
import { describePosition, describeReason, findPlanStep } from './refreshMessages';

const SHOP_URL = 'https://shop.example/';

function getReason(overrides: CredentialOverrides, others: Credential[] = []) {
  const credential = buildCredential({ url: SHOP_URL, ...overrides });
  const queue = buildQueue([credential, ...others]);
  return describeReason(findQueueItem(queue, credential.id)!, findPlanStep(buildPlan(queue), credential.id));
}

describe('describeReason', () => {
  it.each<[CredentialOverrides, string]>([
    [{ breachCount: 3 }, 'This password is in known leaks.'],
    [{ password: 'zq4kd' }, 'This password is easy to guess.'],
    [{ password: 'k9#Vq2!mZ' }, 'This password is too short.'],
    [
      { breachCount: 3, url: 'https://www.paypal.com/' },
      'This password is in known leaks, and this account can move money.',
    ],
    [
      { breachCount: 3, importanceOverride: 'key' },
      'This password is in known leaks, and you marked this account as key.',
    ],
    [{ breachCount: 3, status: KEPT_STATUS }, 'Back in To do: the password you kept is in known leaks.'],
  ])('for %j is "%s"', (overrides, expectedReason) => {
    expect(getReason(overrides)).toBe(expectedReason);
  });

  it('counts the credentials that an inbox can reset', () => {
    const username = 'sam@gmail.com';
    const others = [buildCredential({ username }), buildCredential({ username, url: SHOP_URL })];

    expect(getReason({ url: 'https://accounts.google.com/', username, breachCount: 3 }, others)).toBe(
      'This password is in known leaks, and this inbox can reset 2 of your logins.',
    );
  });

  it('counts the other credentials with the password', () => {
    const password = 'Qd4nVu8sX!e2Lm7p';

    expect(getReason({ password }, [buildCredential({ password })])).toBe(
      'This password also opens 1 other login.',
    );
  });
});

describe('describePosition', () => {
  const current = buildCredential({ url: SHOP_URL, breachCount: 1 });
  const healthy = buildCredential({ url: SHOP_URL });
  const plan = buildPlan(
    buildQueue([
      current,
      healthy,
      buildCredential({ url: SHOP_URL, breachCount: 1 }),
      buildCredential({ url: SHOP_URL, breachCount: 1, status: SKIPPED_STATUS }),
      buildRefreshedCredential('Winter2023', { url: SHOP_URL }),
    ]),
  );

  it('counts the done and the skipped credentials of the stage as passed', () => {
    expect(describePosition(current.id, plan, undefined)).toBe('Everything else · 3 of 4');
  });

  it('uses the position in listIds', () => {
    expect(describePosition(current.id, plan, ['first', current.id, 'last'])).toBe('2 of 3');
  });

  it('is undefined outside the plan', () => {
    expect(describePosition(healthy.id, plan, undefined)).toBeUndefined();
  });
});
