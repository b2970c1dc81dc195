import { useCalendars, useLocales } from 'expo-localization';
import { useMemo } from 'react';

/**
 * @typedef {object} DeviceLocale
 * @property {string} languageTag
 * @property {string | null} languageCode
 * @property {string | null} regionCode
 * @property {string | null} currencyCode
 * @property {string | null} decimalSeparator
 * @property {string | null} digitGroupingSeparator
 * @property {string | null} timeZone
 * @property {boolean | null} uses24hourClock
 */

/** @returns {DeviceLocale} the same object until the device's settings change */
function useDeviceLocale() {
  const [preferredLocale] = useLocales();
  const [calendar] = useCalendars();

  return useMemo(
    () => ({
      languageTag: preferredLocale.languageTag,
      languageCode: preferredLocale.languageCode,
      regionCode: preferredLocale.regionCode,
      currencyCode: preferredLocale.currencyCode,
      decimalSeparator: preferredLocale.decimalSeparator,
      digitGroupingSeparator: preferredLocale.digitGroupingSeparator,
      // Hermes on iOS can refuse a system name such as Asia/Kolkata, but accepts the one it reports.
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      uses24hourClock: calendar.uses24hourClock,
    }),
    [preferredLocale, calendar],
  );
}

export const locale = { useDeviceLocale };
