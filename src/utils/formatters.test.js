import * as fc from 'fast-check';

import { DEVICE_LOCALES } from '../../test/fakes/createFakeAdapters';
import { createFormatters } from './formatters';

function createLocaleFormatters(languageTag, options) {
  const deviceLocale = DEVICE_LOCALES[languageTag];
  return createFormatters({
    deviceLocale,
    language: deviceLocale.languageCode,
    currencyCode: deviceLocale.currencyCode,
    ...options,
  });
}

describe('amounts', () => {
  test.each([
    ['de-DE', '42,50', 4250],
    ['de-DE', '19,99', 1999],
    ['de-DE', '1.234,50', 123450],
    ['de-DE', '1 234,50', 123450],
    ['de-DE', '1.234', 123400],
    ['de-DE', '42.50', 4250],
    ['en-GB', '42,50', 4250],
    ['en-GB', '.5', 50],
    ['en-GB', '1,23,456', 12345600],
    ['en-GB', ' ', null],
    ['ja-JP', '4500', 4500],
  ])('%s reads "%s" as %s minor units', (languageTag, text, value) => {
    expect(createLocaleFormatters(languageTag).parseMoney(text)).toEqual({ value });
  });

  test.each([
    ['ja-JP', '4500.5', 'not_integer'],
    ['en-GB', '1.005', 'too_many_decimals'],
    ['en-GB', '1.234,50', 'invalid_number'],
    ['en-GB', '42 50', 'invalid_number'],
    ['en-GB', '1e3', 'invalid_number'],
    ['en-GB', '.', 'invalid_number'],
    ['en-GB', '99999999999999', 'too_large'],
  ])('%s rejects "%s" with %s', (languageTag, text, expectedCode) => {
    expect(createLocaleFormatters(languageTag).parseMoney(text).error.code).toBe(expectedCode);
  });

  test.each([
    ['en-US', 'GBP', '£45.00'],
    ['ja-JP', 'GBP', '£45.00'],
    ['en-US', 'JPY', '¥4,500'],
    ['en-US', 'KWD', 'KWD\u00a04.500'],
  ])('%s shows 4500 minor units of %s as %s', (languageTag, currencyCode, expectedText) => {
    expect(createLocaleFormatters(languageTag, { currencyCode }).formatMoney(4500)).toBe(
      expectedText,
    );
  });

  test.each(['JPY', 'EUR', 'KWD', 'CLF'])('any %s amount survives the editor', (currencyCode) => {
    const { formatMoneyInput, parseMoney } = createLocaleFormatters('de-DE', { currencyCode });

    fc.assert(
      fc.property(fc.integer({ min: 0, max: 10 ** 15 - 1 }), (value) => {
        expect(parseMoney(formatMoneyInput(value))).toEqual({ value });
      }),
    );
  });

  test('the currency symbol has no digits or spaces', () => {
    expect(createLocaleFormatters('de-DE').getCurrencySymbol()).toBe('€');
  });
});

describe('percentages', () => {
  test('three decimals are exact', () => {
    expect(createLocaleFormatters('en-GB').parsePercent('9.975')).toEqual({ value: 9.975 });
  });

  test('input with two valid readings is an error that names both', () => {
    expect(createLocaleFormatters('de-DE').parsePercent('9.975').error).toEqual({
      code: 'ambiguous_number',
      params: { whole: '9975', fractional: '9,975' },
    });
  });
});

test('the decimal separator comes from the language tag when the device reports none', () => {
  const deviceLocale = { ...DEVICE_LOCALES['de-DE'], decimalSeparator: null };

  expect(createLocaleFormatters('de-DE', { deviceLocale }).decimalSeparator).toBe(',');
});

describe('dates and times', () => {
  const deviceLocale = { ...DEVICE_LOCALES['en-US'], timeZone: 'America/Los_Angeles' };
  const formatters = createLocaleFormatters('en-US', { deviceLocale });

  test('a calendar date does not shift with the time zone', () => {
    expect(formatters.formatDate('2027-01-01')).toBe('Jan 1, 2027');
  });

  test('an instant is shown in the device’s time zone', () => {
    expect(formatters.formatInstant('2027-01-01T00:00:00.000Z', 'medium')).toBe('Dec 31, 2026');
  });

  test('a time follows the device’s 12-hour clock', () => {
    expect(formatters.formatTime('18:00')).toMatch(/^6:00\sPM$/);
  });

  test('month names follow the app’s language', () => {
    expect(createLocaleFormatters('en-GB', { language: 'nl' }).formatDate('2027-05-05')).toBe(
      '5 mei 2027',
    );
  });
});
