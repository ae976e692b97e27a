import { pickRandomElement, pickRandomIndex } from './random';

function createSequence(firstValue: number, secondValue: number): () => number {
  return jest.fn().mockReturnValueOnce(firstValue).mockReturnValueOnce(secondValue);
}

describe('pickRandomIndex', () => {
  it('accepts the last value of the last complete cycle', () => {
    expect(pickRandomIndex(10, createSequence(4_294_967_289, 7))).toBe(9);
  });

  it.each([4_294_967_290, 4_294_967_295])('discards %i, which would cause modulo bias', (value) => {
    expect(pickRandomIndex(10, createSequence(value, 7))).toBe(7);
  });

  it('discards no value when the count is a power of two', () => {
    expect(pickRandomIndex(4, createSequence(4_294_967_295, 0))).toBe(3);
  });
});

describe('pickRandomElement', () => {
  it('throws for an empty list', () => {
    expect(() => pickRandomElement([], () => 0)).toThrow('count must be at least 1');
  });
});
