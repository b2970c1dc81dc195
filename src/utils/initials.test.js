import { getInitials } from './initials';

test.each([
  ['Alder Street Dental', 'AS'],
  ['Birch & Barley', 'BB'],
  ['úklid (Novák)', 'ÚN'],
  ['3M', '3'],
  ['𠮷田 商店', '𠮷商'],
  ['***', ''],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
