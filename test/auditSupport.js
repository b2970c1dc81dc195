import { createTranslator } from '../src/locales/i18n';
import { listAuditEntries } from '../src/services/auditEntries';
import { createFormatters } from '../src/utils/formatters';
import { DEVICE_LOCALES } from './fakes/createFakeAdapters';

/** English text, British formats and pounds. */
export const TEXT_CONTEXT = {
  t: createTranslator('en'),
  formatters: createFormatters({
    deviceLocale: DEVICE_LOCALES['en-GB'],
    language: 'en',
    currencyCode: 'GBP',
  }),
};

/** Returns a partial entry, for `receiveAuditEntries`, about a record called `name`. */
export function createNamedEntry(name, values) {
  const entityId = values?.entityId ?? `id of ${name}`;
  return { entityId, recordLabels: { [entityId]: { name } }, ...values };
}

export async function getNewestEntry(client) {
  const [entry] = await listAuditEntries(client, { limit: 1 });
  return entry;
}

/** Returns `[label, old text, new text]` for each described field. */
export function listFieldTexts(fields) {
  return fields.map(({ label, oldValue, newValue }) => [label, oldValue?.text, newValue?.text]);
}
