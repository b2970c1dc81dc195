import * as fc from 'fast-check';

import { createSelection, getChannelGradient, HSL_CHANNELS, setChannel } from './colorSelection';

const anyHex = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0').toUpperCase()}`);
const anyChannel = fc.constantFrom(...HSL_CHANNELS);
const anyValue = fc.integer({ min: 0, max: 100 });

test('a hex value sets all three channels', () => {
  expect(createSelection('#12A08F').hsl).toEqual({ h: 173, s: 80, l: 35 });
});

test('a channel sets the hex value', () => {
  expect(setChannel(createSelection('#FF0000'), 'h', 240).hex).toBe('#0000FF');
});

test('changing one channel never moves the other two', () => {
  fc.assert(
    fc.property(anyHex, anyChannel, anyValue, (hex, channel, value) => {
      const selection = createSelection(hex);

      const { hsl } = setChannel(selection, channel, value);

      expect(hsl).toEqual({ ...selection.hsl, [channel]: value });
    }),
  );
});

test('moving a channel away and back restores the exact hex value', () => {
  fc.assert(
    fc.property(anyHex, anyChannel, anyValue, (hex, channel, value) => {
      const selection = createSelection(hex);
      const movedSelection = setChannel(selection, channel, value);

      expect(setChannel(movedSelection, channel, selection.hsl[channel]).hex).toBe(hex);
    }),
  );
});

test('the hue is kept at zero saturation', () => {
  const gray = setChannel(createSelection('#1792FE'), 's', 0);

  expect(gray).toMatchObject({ hex: '#8A8A8A', hsl: { h: 208 } });
});

test('a typed gray keeps the previous hue', () => {
  expect(createSelection('#808080', { h: 208, s: 99, l: 54 }).hsl).toEqual({ h: 208, s: 0, l: 50 });
});

test.each(['#000000', '#FFFFFF'])('%s keeps the previous hue and saturation', (hex) => {
  expect(createSelection(hex, { h: 208, s: 99, l: 54 }).hsl).toMatchObject({ h: 208, s: 99 });
});

test('the lightness gradient runs from black through the color to white', () => {
  expect(getChannelGradient({ h: 120, s: 100, l: 10 }, 'l')).toEqual([
    '#000000',
    '#00FF00',
    '#FFFFFF',
  ]);
});

test('the hue gradient of a gray shows six distinct hues', () => {
  expect(new Set(getChannelGradient({ h: 0, s: 0, l: 50 }, 'h')).size).toBe(6);
});
