import { formatAddressLines } from './address';

const ADDRESS = {
  street: '14 Millpond Road',
  postalCode: '03909',
  city: 'York',
  state: 'ME',
  country: 'United States',
};

test.each([
  ['streetFirst', ['14 Millpond Road', 'York 03909', 'United States']],
  ['streetFirstWithState', ['14 Millpond Road', 'York, ME 03909', 'United States']],
  ['postalCodeFirst', ['14 Millpond Road', '03909 York', 'United States']],
  ['postalCodeFirstWithState', ['14 Millpond Road', '03909 York', 'ME', 'United States']],
])('formats an address as %s', (addressFormat, expectedLines) => {
  expect(formatAddressLines(ADDRESS, addressFormat)).toEqual(expectedLines);
});

test('a missing part leaves no separator or empty line', () => {
  const address = { street: null, city: null, state: 'ME', postalCode: '03909' };

  expect(formatAddressLines(address, 'streetFirstWithState')).toEqual(['ME 03909']);
});

test('an unknown format reads as street first', () => {
  expect(formatAddressLines(ADDRESS, 'countryFirst')[1]).toBe('York 03909');
});
