import { buildCredential } from '../../../test/fixtures/buildCredential';
import { buildQueue } from './buildQueue';
import { isChecked, isHealthy } from './queueItemState';

describe('isChecked and isHealthy', () => {
  it.each([
    [{}, { checked: true, healthy: true }],
    [{ breachCount: 1 }, { checked: true, healthy: false }],
    [{ password: 'tK7wq2RmxH9vLe' }, { checked: true, healthy: false }],
    [{ breachState: 'pending' }, { checked: false, healthy: false }],
    [{ breachState: 'error' }, { checked: false, healthy: false }],
    [{ patternResult: 'pending' }, { checked: false, healthy: false }],
  ])('classify %j as %j', (overrides, expected) => {
    const [item] = buildQueue([buildCredential(overrides)]);

    expect({ checked: isChecked(item), healthy: isHealthy(item) }).toEqual(expected);
  });
});
