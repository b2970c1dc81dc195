import { createMailUrl, createPhoneUrl } from './contactLinks';

test.each([
  ['(207) 555-0142', 'tel:2075550142'],
  ['+44 (0)113 496 0000', 'tel:+441134960000'],
  ['207.555.0142 ext. 12', 'tel:2075550142'],
  ['Mobile: +31 6 1234 5678', 'tel:+31612345678'],
  ['unknown', null],
])('the phone number %s dials %s', (phone, expectedUrl) => {
  expect(createPhoneUrl(phone)).toBe(expectedUrl);
});

test('special characters of an e-mail address are escaped', () => {
  expect(createMailUrl('r&d@northwind.example')).toBe('mailto:r%26d@northwind.example');
});
