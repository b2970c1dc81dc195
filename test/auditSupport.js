import { listAuditEntries } from '../src/services/auditEntries';
import { createTextContext } from './createFormatContext';

export const TEXT_CONTEXT = createTextContext();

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
