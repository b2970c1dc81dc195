import { findSimilarColor, getHueSortKey } from './colorComparison';

const teal = { name: 'Teal', hex: '#0F9B8E' };

const sortByHue = (hexes) =>
  [...hexes].sort((first, second) => getHueSortKey(first) - getHueSortKey(second));

test('a color that looks the same is found', () => {
  expect(findSimilarColor('#12A08F', [teal])).toBe(teal);
});

test('a visibly different color is not similar', () => {
  expect(findSimilarColor('#2E9E5B', [teal])).toBeUndefined();
});

test('the closest of several similar colors is found', () => {
  const seaGlass = { name: 'Sea glass', hex: '#12A08F' };

  expect(findSimilarColor('#12A090', [teal, seaGlass])).toBe(seaGlass);
});

test('similarity is perceptual: equal RGB distances give different results', () => {
  expect(findSimilarColor('#14FF00', [{ hex: '#00FF00' }])).toBeDefined();
  expect(findSimilarColor('#948080', [{ hex: '#808080' }])).toBeUndefined();
});

test('hue order follows the color wheel', () => {
  expect(sortByHue(['#0000FF', '#FF0000', '#00FF00'])).toEqual(['#FF0000', '#00FF00', '#0000FF']);
});

test('a red just below 360° sorts with the other reds', () => {
  expect(sortByHue(['#F47C20', '#FF0000', '#E5484D'])).toEqual(['#E5484D', '#FF0000', '#F47C20']);
});

test('grays follow all hues, from light to dark', () => {
  expect(sortByHue(['#000000', '#64748B', '#FFFFFF', '#EC6A9F'])).toEqual([
    '#EC6A9F',
    '#FFFFFF',
    '#64748B',
    '#000000',
  ]);
});
