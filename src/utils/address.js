const joinParts = (separator, parts) => parts.filter(Boolean).join(separator);

const LOCALITY_FORMATTERS = {
  streetFirst: ({ city, postalCode }) => [joinParts(' ', [city, postalCode])],
  streetFirstWithState: ({ city, state, postalCode }) => [
    joinParts(' ', [joinParts(', ', [city, state]), postalCode]),
  ],
  postalCodeFirst: ({ city, postalCode }) => [joinParts(' ', [postalCode, city])],
  postalCodeFirstWithState: ({ city, state, postalCode }) => [
    joinParts(' ', [postalCode, city]),
    state,
  ],
};

/**
 * @param {Partial<Record<'street' | 'postalCode' | 'city' | 'state' | 'country', string | null>>} address
 * @param {string} [addressFormat] The setting. A value from a newer server reads as `streetFirst`.
 * @returns {string[]} The lines that are not empty.
 */
export function formatAddressLines(address, addressFormat) {
  const formatLocality = LOCALITY_FORMATTERS[addressFormat] ?? LOCALITY_FORMATTERS.streetFirst;
  return [address.street, ...formatLocality(address), address.country].filter(Boolean);
}
