import countryToCurrency from 'country-to-currency';
import { useMemo, useSyncExternalStore } from 'react';

/**
 * A browser reports no currency, so it is derived from the region, as a phone does.
 * @param {string} languageTag
 * @returns {import('../../src/platform/locale').DeviceLocale}
 */
function createDeviceLocale(languageTag) {
  const { language, region } = new Intl.Locale(languageTag);
  const numberParts = new Intl.NumberFormat(languageTag).formatToParts(1234567.5);
  const getSeparator = (type) => numberParts.find((part) => part.type === type).value;
  const timeOptions = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions();

  return {
    languageTag,
    languageCode: language,
    regionCode: region ?? null,
    currencyCode: countryToCurrency[region] ?? null,
    decimalSeparator: getSeparator('decimal'),
    digitGroupingSeparator: getSeparator('group'),
    timeZone: timeOptions.timeZone,
    uses24hourClock: !timeOptions.hour12,
  };
}

function subscribeToLanguage(listener) {
  window.addEventListener('languagechange', listener);
  return () => window.removeEventListener('languagechange', listener);
}

function useDeviceLocale() {
  const languageTag = useSyncExternalStore(subscribeToLanguage, () => navigator.language);
  return useMemo(() => createDeviceLocale(languageTag), [languageTag]);
}

export const locale = { useDeviceLocale };
