import { getRecordLabel } from '../src/entities';
import { createTranslator } from '../src/locales/i18n';
import { getRecord, getSettings } from '../src/services/queryRecords';
import { createFormatters } from '../src/utils/formatters';
import { DEVICE_LOCALES } from './fakes/createFakeAdapters';

/** By default: English text, British formats, pounds and UTC. */
export function createTextContext({
  languageTag = 'en-GB',
  language = 'en',
  currencyCode = 'GBP',
} = {}) {
  const deviceLocale = DEVICE_LOCALES[languageTag];
  return {
    language,
    t: createTranslator(language),
    formatters: createFormatters({ deviceLocale, language, currencyCode }),
  };
}

/** Adds the currency and the record names of `client`. The result is also a `PrintContext`. */
export function createFormatContext(client, localeOptions) {
  return {
    ...createTextContext({ ...localeOptions, currencyCode: getSettings(client).currencyCode }),
    getReferenceLabel: (entityType, id) => getRecordLabel(getRecord(client, entityType, id)),
  };
}
