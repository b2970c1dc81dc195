import { normalizeValues } from './normalizeValues';

test('text is trimmed, and blank text becomes null', () => {
  expect(normalizeValues('customer', { name: ' Acorn ', phone: '  ' })).toEqual({
    name: 'Acorn',
    phone: null,
  });
});

test('NUL and lone surrogates are removed, and surrogate pairs are kept', () => {
  expect(normalizeValues('customer', { name: 'A\0\ud83d B 😀' })).toEqual({ name: 'A B 😀' });
});

test('shared fields pass through', () => {
  expect(normalizeValues('customer', { active: false })).toEqual({ active: false });
});

test('an empty switch is false', () => {
  expect(normalizeValues('breakTime', { paid: null })).toEqual({ paid: false });
});

test.each([
  [' 1a237e ', '#1A237E'],
  ['#f0a', '#FF00AA'],
  ['#FFFFF', '#FFFFF'],
])('the hex "%s" becomes %s', (hex, expectedHex) => {
  expect(normalizeValues('color', { hex })).toEqual({ hex: expectedHex });
});
