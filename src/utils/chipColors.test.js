import { colord } from 'colord';
import * as fc from 'fast-check';

import { darkTheme, lightTheme } from '../styles/theme';
import { getChipColors, getIconColorOn } from './chipColors';

const THEMES = { light: lightTheme, dark: darkTheme };

const hexArbitrary = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);

test.each(['light', 'dark'])('any hex has a label contrast of at least 4.5 on %s', (themeName) => {
  fc.assert(
    fc.property(hexArbitrary, (hex) => {
      const { label, fill } = getChipColors(hex, THEMES[themeName]);
      expect(colord(label).contrast(fill)).toBeGreaterThanOrEqual(4.5);
    }),
    { numRuns: 2000, examples: [['#FFEB3B'], ['#00C800'], ['#000000'], ['#FFFFFF']] },
  );
});

test.each([
  ['#FFFFFF', 'light', { label: '#666666', fill: '#FFFFFF', needsBorder: true }],
  ['#FFFFFF', 'dark', { label: '#FFFFFF', fill: '#454D5C', needsBorder: false }],
  ['#000000', 'light', { label: '#000000', fill: '#E0E0E0', needsBorder: false }],
  ['#000000', 'dark', { label: '#A6A6A6', fill: '#121A29', needsBorder: true }],
  ['#FFFF00', 'light', { label: '#666600', fill: '#FFFFE0', needsBorder: true }],
  ['#FFFF00', 'dark', { label: '#FFFF00', fill: '#454D29', needsBorder: false }],
])('%s on %s has the specified chip colors', (hex, themeName, expectedColors) => {
  expect(getChipColors(hex, THEMES[themeName])).toEqual(expectedColors);
});

test('an icon on any hex has a contrast of at least 3', () => {
  fc.assert(
    fc.property(hexArbitrary, (hex) => {
      expect(colord(getIconColorOn(hex)).contrast(hex)).toBeGreaterThanOrEqual(3);
    }),
  );
});
