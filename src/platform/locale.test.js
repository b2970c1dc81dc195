import { renderHook } from '@testing-library/react-native';
import { useCalendars, useLocales } from 'expo-localization';

import { locale } from './locale';

jest.mock('expo-localization', () => ({ useCalendars: jest.fn(), useLocales: jest.fn() }));

const DUTCH_LOCALE = {
  languageTag: 'nl-NL',
  languageCode: 'nl',
  regionCode: 'NL',
  currencyCode: 'EUR',
  decimalSeparator: ',',
  digitGroupingSeparator: '.',
};
const CALENDAR = { timeZone: 'US/Pacific', uses24hourClock: true };

beforeEach(() => {
  useLocales.mockReturnValue([DUTCH_LOCALE, { languageTag: 'en-US', currencyCode: 'USD' }]);
  useCalendars.mockReturnValue([CALENDAR]);
});

test('the device locale is the first preferred locale with its calendar', () => {
  const { result } = renderHook(locale.useDeviceLocale);

  expect(result.current).toMatchObject({ ...DUTCH_LOCALE, uses24hourClock: true });
});

test('the time zone is the one that Intl reports', () => {
  const { result } = renderHook(locale.useDeviceLocale);

  expect(result.current.timeZone).toBe(new Intl.DateTimeFormat().resolvedOptions().timeZone);
});

test('the device locale keeps its identity between renders', () => {
  const { result, rerender } = renderHook(locale.useDeviceLocale);
  const firstResult = result.current;

  rerender();

  expect(result.current).toBe(firstResult);
});

test('the device locale follows a change of the system settings', () => {
  const { result, rerender } = renderHook(locale.useDeviceLocale);

  useLocales.mockReturnValue([{ ...DUTCH_LOCALE, regionCode: 'GB', currencyCode: 'GBP' }]);
  rerender();

  expect(result.current.currencyCode).toBe('GBP');
});
