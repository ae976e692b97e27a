import { NOW } from '../../../test/fixtures/buildCredential';
import { addToGeneratorHistory } from './generatorHistory';

const EARLIER = '2027-01-09T12:00:00.000Z';
const FULL_HISTORY = Array.from({ length: 20 }, (_, index) => ({
  password: `password-${index}`,
  createdAt: EARLIER,
}));

describe('addToGeneratorHistory', () => {
  it('prepends a new value and drops the oldest of 20', () => {
    expect(addToGeneratorHistory(FULL_HISTORY, 'new', NOW)).toEqual([
      { password: 'new', createdAt: NOW },
      ...FULL_HISTORY.slice(0, 19),
    ]);
  });

  it('moves a repeated value to the front and drops no other', () => {
    expect(addToGeneratorHistory(FULL_HISTORY, 'password-1', NOW)).toEqual([
      { password: 'password-1', createdAt: NOW },
      FULL_HISTORY[0],
      ...FULL_HISTORY.slice(2),
    ]);
  });
});
