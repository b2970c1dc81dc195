import { lightFormat } from 'date-fns/lightFormat';

import { forEachInSlices } from '../../utils/timeSlices';
import { describeEntry } from '../audit/describeEntry';
import { iterateAuditEntries } from '../auditEntries';

const COLUMN_NAMES = [
  'sequence',
  'at',
  'receivedAt',
  'user',
  'app',
  'type',
  'code',
  'record',
  'event',
  'field',
  'oldValue',
  'newValue',
  'remarks',
  'hash',
];

/** In the device's time zone, and in a form that spreadsheets read as a date and time. */
const formatInstant = (instant) => instant && lightFormat(new Date(instant), 'yyyy-MM-dd HH:mm:ss');

const getValueText = (value) => (value?.isEmpty ? '' : value?.text);

function createEntryRows(entry, context) {
  const { t } = context;
  const description = describeEntry(entry, context);
  const statusText = description.status !== 'synced' && t(`audit.statuses.${description.status}`);
  const entryCells = {
    sequence: entry.sequence?.toString(),
    at: formatInstant(entry.at),
    receivedAt: formatInstant(entry.receivedAt),
    user: description.userName,
    app: description.appName,
    type: description.typeName,
    code: description.code,
    record: description.title,
    event: description.eventLabel,
    hash: entry.hash,
  };

  const fields = description.fields.length > 0 ? description.fields : [{ isApplied: true }];
  return fields.map(({ label, oldValue, newValue, isApplied, conflictText }) => {
    const remarks = [
      statusText,
      description.flagText,
      !isApplied && t('audit.notApplied'),
      conflictText,
    ];
    const cells = {
      ...entryCells,
      field: label,
      oldValue: getValueText(oldValue),
      newValue: getValueText(newValue),
      remarks: remarks.filter(Boolean).join(' · '),
    };
    return COLUMN_NAMES.map((name) => cells[name] ?? '');
  });
}

/**
 * Returns a header and one row for each changed field of the entries on this device, newest first.
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @param {import('../auditEntries').AuditFilter} filter
 * @param {import('../audit/describeValue').TextContext} context
 * @returns {Promise<string[][]>}
 */
export async function createAuditRows(client, filter, context) {
  const entries = [];
  for await (const batch of iterateAuditEntries(client, { filter })) entries.push(...batch);

  const timeZone = context.formatters.getTimeZone();
  const rows = [
    COLUMN_NAMES.map((name) => context.t(`import.export.auditColumns.${name}`, { timeZone })),
  ];
  await forEachInSlices(entries, (entry) => rows.push(...createEntryRows(entry, context)));
  return rows;
}
