import { findSimilarColor } from '../../utils/colorComparison';
import { PRESETS } from './presets';

test('no two presets look the same', () => {
  const similarPresets = PRESETS.filter(({ hex }, index) =>
    findSimilarColor(hex, PRESETS.slice(index + 1)),
  );

  expect(similarPresets).toEqual([]);
});
