import { findSimilarColor } from '../../utils/colorComparison';
import { PRESETS, suggestHex } from './presets';

test('no two presets look the same', () => {
  const similarPresets = PRESETS.filter(({ hex }, index) =>
    findSimilarColor(hex, PRESETS.slice(index + 1)),
  );

  expect(similarPresets).toEqual([]);
});

test('the suggested hex skips a preset that looks like an existing color', () => {
  expect(suggestHex([{ hex: '#12A08F' }])).toBe('#17B4D3');
});

test('a hex is still suggested when every preset exists', () => {
  expect(suggestHex(PRESETS)).toBe('#0F9B8E');
});
