import { getRecordLabel } from '../../entities';
import { listOutboxItems } from '../../sync/outbox';
import { describeEntry } from '../audit/describeEntry';
import { convertOutboxItem } from '../auditEntries';
import { loadImageDataUri } from '../files/recordFiles';
import { shareDocument, shareTextFile } from '../files/shareFile';

/**
 * @typedef {import('../workspaceClient').WorkspaceClient} WorkspaceClient
 * @typedef {import('../audit/describeValue').TextContext} TextContext
 */

function formatOutboxItem(client, item, context) {
  const { t, formatters } = context;
  const entry = describeEntry(convertOutboxItem(client, item), context);
  const details = [
    entry.typeName,
    entry.code,
    entry.eventLabel,
    formatters.formatInstant(item.change.at),
  ];
  const fieldLines = entry.fields
    .filter((field) => field.newValue)
    .map(({ label, oldValue, newValue }) => {
      const value = oldValue ? `${oldValue.text} → ${newValue.text}` : newValue.text;
      return `  ${t('common.labelWithValue', { label, value })}`;
    });
  return [entry.title, details.filter(Boolean).join(' · '), ...fieldLines].join('\n');
}

/**
 * Shares the outbox as a text file from which a member can enter the changes again.
 * @param {WorkspaceClient} client
 * @param {string} title heads and names the file
 * @param {TextContext} context
 * @returns {Promise<void>}
 */
export function shareUnsyncedChanges(client, title, context) {
  const paragraphs = listOutboxItems(client).map((item) => formatOutboxItem(client, item, context));
  const text = `${[title, ...paragraphs].join('\n\n')}\n`;
  return shareTextFile(client.adapters, { text, title, mimeType: 'text/plain' });
}

/** An image record stores no MIME type, so it is read from the file. */
async function loadMimeType(client, record) {
  if (record.mimeType) return record.mimeType;
  const dataUri = await loadImageDataUri(client, record);
  return dataUri.slice('data:'.length, dataUri.indexOf(';'));
}

/**
 * Shares the local file of a document or an image.
 * @param {WorkspaceClient} client
 * @param {import('../../entities/types').EntityRecord} record
 * @returns {Promise<void>}
 */
export async function shareUnsyncedFile(client, record) {
  const mimeType = await loadMimeType(client, record);
  await shareDocument(client, { ...record, title: getRecordLabel(record), mimeType });
}
