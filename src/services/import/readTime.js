const TIME_PATTERN = /^(\d\d?)(?:[:.hu]([0-5]\d)(?::00)?|[hu]|(?=\s?[ap]))\s?(?:([ap])\.?m\.?)?$/;
/** A spreadsheet stores a time as a fraction of a day, so 0.50 can be noon. */
const DAY_FRACTION_PATTERN = /^0\.\d+$/;

/**
 * Reads `9:30`, `09:30:00`, `9.30`, `9h30`, `9:30 PM` or `9 pm`.
 * @param {string} text
 * @returns {string | null} `HH:MM`, or null when `text` is no time of day in whole minutes.
 */
export function readTime(text) {
  const match = text.toLowerCase().match(TIME_PATTERN);
  if (!match || DAY_FRACTION_PATTERN.test(text)) return null;

  const [, hourText, minutes = '00', meridiem] = match;
  const writtenHour = Number(hourText);
  if (writtenHour > (meridiem ? 12 : 23)) return null;
  const hour = meridiem ? (writtenHour % 12) + (meridiem === 'p' ? 12 : 0) : writtenHour;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
