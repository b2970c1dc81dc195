import { getDefaultPaperSize, getDistanceUnit } from './region';

test.each([
  ['US', 'miles'],
  ['GB', 'miles'],
  ['LR', 'miles'],
  ['MM', 'miles'],
  ['CA', 'kilometers'],
  [null, 'kilometers'],
])('the distance unit of region %s is %s', (regionCode, expected) => {
  expect(getDistanceUnit(regionCode)).toBe(expected);
});

test.each([
  ['US', 'Letter'],
  ['CA', 'Letter'],
  ['GB', 'A4'],
  [null, 'A4'],
])('the default paper size of region %s is %s', (regionCode, expected) => {
  expect(getDefaultPaperSize(regionCode)).toBe(expected);
});
