import { hasTransparency, limitDimensions } from './images';

function createPng(colorType, chunkTypes) {
  const header = `89504e470d0a1a0a0000000d49484452000000010000000108${colorType}00000000000000`;
  const chunks = chunkTypes.map((type) => Buffer.from(`\0\0\0\0${type}\0\0\0\0`));
  return Buffer.concat([Buffer.from(header, 'hex'), ...chunks]);
}

test.each([
  ['a portrait photo by its height', { width: 3000, height: 4000 }, { width: 768, height: 1024 }],
  ['a small image not at all', { width: 600, height: 150 }, { width: 600, height: 150 }],
  ['a thin strip to at least one pixel', { width: 9000, height: 2 }, { width: 1024, height: 1 }],
])('scales %s', (_description, dimensions, expectedDimensions) => {
  expect(limitDimensions(dimensions, 1024)).toEqual(expectedDimensions);
});

test.each([
  ['a PNG with an alpha channel', true, createPng('06', ['IDAT'])],
  ['a palette PNG with a transparent color', true, createPng('03', ['PLTE', 'tRNS', 'IDAT'])],
  ['an opaque PNG', false, createPng('02', ['IDAT'])],
  ['a WebP with an alpha channel', true, Buffer.from('RIFF\0\0\0\0WEBPVP8X\0\0\0\0\x10')],
  ['a JPEG', false, Buffer.from('ffd8ffe0', 'hex')],
])('transparency of %s is %s', (_description, expected, bytes) => {
  expect(hasTransparency(bytes)).toBe(expected);
});
