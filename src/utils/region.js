const MILE_REGIONS = ['US', 'GB', 'LR', 'MM'];
const LETTER_REGIONS = ['US', 'CA'];

/**
 * @param {string | null} regionCode ISO 3166-1 alpha-2
 * @returns {'miles' | 'kilometers'}
 */
export function getDistanceUnit(regionCode) {
  return MILE_REGIONS.includes(regionCode) ? 'miles' : 'kilometers';
}

/**
 * @param {string | null} regionCode ISO 3166-1 alpha-2
 * @returns {'Letter' | 'A4'}
 */
export function getDefaultPaperSize(regionCode) {
  return LETTER_REGIONS.includes(regionCode) ? 'Letter' : 'A4';
}
