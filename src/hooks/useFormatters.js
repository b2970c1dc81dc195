import { useTranslation } from 'react-i18next';

import { createFormatters } from '../utils/formatters';
import { useDeviceLocale } from './useDeviceLocale';
import { useSettings } from './useRecords';

/** For help examples before sign-in, on a device whose locale has no currency. */
const FALLBACK_CURRENCY_CODE = 'EUR';

// Shared by all components, so that a list builds its Intl formatters once instead of once per row.
const formattersByOptions = new Map();

/** @returns {import('../utils/formatters').Formatters} Stable until the locale or currency changes. */
export function useFormatters() {
  const deviceLocale = useDeviceLocale();
  const { language } = useTranslation().i18n;
  const currencyCode =
    useSettings()?.currencyCode ?? deviceLocale.currencyCode ?? FALLBACK_CURRENCY_CODE;
  return getFormatters({ deviceLocale, language, currencyCode });
}

function getFormatters(options) {
  const key = JSON.stringify(options);
  if (!formattersByOptions.has(key)) formattersByOptions.set(key, createFormatters(options));
  return formattersByOptions.get(key);
}
