import { getBrandTileColors } from './brandColors';

it.each([
  ['#000000', '#FFFFFF'],
  ['#4285F4', '#FFFFFF'],
  ['#1ED760', '#10201C'],
  ['#FFFC00', '#10201C'],
])('pairs the brand colour %s with the glyph colour %s', (brandColor, expected) => {
  expect(getBrandTileColors(brandColor).glyph).toBe(expected);
});
