/** The counter has at most 15 digits, so that it is an exact integer. */
const NUMBERED_CODE_PATTERN = /^(.*?)(\d{1,15})$/;

/**
 * Continues the most used series of `codes`: C001, C002 and X9 give C003.
 * @param {string[]} codes
 * @returns {string | null} Null when no code ends in a digit.
 */
export function getNextCode(codes) {
  const seriesByPrefix = new Map();
  let largestSeries = null;
  for (const code of codes) {
    const match = NUMBERED_CODE_PATTERN.exec(code);
    if (!match) continue;
    const key = match[1].toLowerCase();
    const series = seriesByPrefix.get(key) ?? { codeCount: 0, highestMatch: match };
    seriesByPrefix.set(key, series);
    series.codeCount += 1;
    if (Number(match[2]) > Number(series.highestMatch[2])) series.highestMatch = match;
    if (series.codeCount > (largestSeries?.codeCount ?? 0)) largestSeries = series;
  }
  if (!largestSeries) return null;
  const [, prefix, digits] = largestSeries.highestMatch;
  return prefix + String(Number(digits) + 1).padStart(digits.length, '0');
}
