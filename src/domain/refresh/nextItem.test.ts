import { buildCredential } from '../../../test/fixtures/buildCredential';
import { buildQueue } from '../queue/buildQueue';
import { findFirstRiskyItem, findInterruptedItem, findNextItem } from './nextItem';

const SKIPPED = buildCredential({ status: 'skipped', breachCount: 90 });
const BREACHED = buildCredential({ breachCount: 52 });
const HEALTHY = buildCredential();

describe('findNextItem', () => {
  it.each([
    ['the riskiest to-do item', undefined, BREACHED],
    ['the item after the excluded one', BREACHED.id, HEALTHY],
  ])('returns %s', (_description, excludedId, expected) => {
    expect(findNextItem(buildQueue([HEALTHY, SKIPPED, BREACHED]), excludedId)?.credential).toBe(expected);
  });
});

describe('findFirstRiskyItem', () => {
  it.each([
    ['a to-do item before a riskier skipped one', [SKIPPED, BREACHED], BREACHED],
    ['a skipped item before a healthy one', [SKIPPED, HEALTHY], SKIPPED],
    ['nothing when every item is healthy', [HEALTHY], undefined],
  ])('returns %s', (_description, credentials, expected) => {
    expect(findFirstRiskyItem(buildQueue(credentials))?.credential).toBe(expected);
  });
});

describe('findInterruptedItem', () => {
  it.each([
    ['whose password was never copied', false, false],
    ['that was kept after the copy', true, true],
  ])('ignores an entry %s', (_description, isCopied, isKept) => {
    const credential = buildCredential({
      isKept,
      pendingPassword: { value: 'new', optionsKey: 'key', isCopied },
    });

    expect(findInterruptedItem(buildQueue([credential]))).toBeUndefined();
  });
});
