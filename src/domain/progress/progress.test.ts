import { computePercent, getMotivation } from './progress';

describe('computePercent', () => {
  it.each([
    [0, 0, 0],
    [0, 4, 0],
    [1, 4, 25],
    [2, 3, 67],
    [1, 5000, 1],
    [4999, 5000, 99],
    [4, 4, 100],
  ])('turns %i of %i into %i', (doneCount, totalCount, expectedPercent) => {
    expect(computePercent(doneCount, totalCount)).toBe(expectedPercent);
  });
});

describe('getMotivation', () => {
  it.each([
    [0, 'Start with one'],
    [1, 'A good start'],
    [24, 'A good start'],
    [25, 'Making headway'],
    [49, 'Making headway'],
    [50, 'Well on your way'],
    [74, 'Well on your way'],
    [75, 'Nearly there'],
    [99, 'Nearly there'],
    [100, 'All done'],
  ])('at %i percent has the title "%s"', (percent, expectedTitle) => {
    expect(getMotivation(percent).title).toBe(expectedTitle);
  });
});
