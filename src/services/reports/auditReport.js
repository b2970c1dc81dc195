import { renderTableDocument } from '../../templates/tableTemplate';
import { toCalendarDate } from '../../utils/dates';
import { createAuditFilter, describePeriodDates, describeSelection } from '../audit/auditSelection';
import { waitForHistory } from '../audit/waitForHistory';
import { iterateAuditEntries } from '../auditEntries';
import { createPdfDocument } from '../files/createPdfDocument';
import { createAuditColumns, createAuditRow } from './auditRows';
import { createGeneratedFact, createPageFrame } from './pageFrame';

/** @typedef {import('../audit/auditSelection').AuditSelection} AuditSelection */
/** @typedef {import('./pageFrame').PrintContext} PrintContext */

/** A page holds five to ten entries, and the printer keeps the whole document in memory. */
export const MAX_EXPORT_ENTRY_COUNT = 10_000;

class TooManyEntriesError extends Error {
  name = 'TooManyEntriesError';
  code = 'too_many_entries';
  params = { maximum: MAX_EXPORT_ENTRY_COUNT };
}

async function collectEntries(client, filter, signal) {
  const entries = [];
  for await (const batch of iterateAuditEntries(client, { filter })) {
    if (signal.aborted) break;
    entries.push(...batch);
    if (entries.length > MAX_EXPORT_ENTRY_COUNT) {
      throw new TooManyEntriesError(`filter matches more than ${MAX_EXPORT_ENTRY_COUNT} entries`);
    }
  }
  return entries;
}

/**
 * @param {AuditSelection} selection
 * @param {string} today
 * @param {import('../audit/describeValue').TextContext} context
 * @returns {import('../../templates/types').Fact[]} The dates, filters and time zone of an export.
 */
export function describeExportScope(selection, today, context) {
  const { t, formatters } = context;
  const { list, user, warnings } = describeSelection(selection, context);
  const query = selection.query.trim();
  const filterLabels = [
    list,
    user,
    (selection.isFlagged || selection.hasConflicts) && warnings,
    query && t('reports.audit.search', { query }),
  ];
  return [
    {
      label: t('audit.filters.period'),
      value: describePeriodDates(selection.period, today, context),
    },
    { label: t('reports.pdf.filters'), value: filterLabels.filter(Boolean).join(' · ') },
    { label: t('reports.audit.timeZone'), value: formatters.getTimeZone() },
  ];
}

function describeCoverage(entryCount, { auditSequence, serverTime }, { t, formatters }) {
  return [
    { label: t('reports.audit.entries'), value: t('reports.audit.newestFirst', { entryCount }) },
    {
      label: t('reports.audit.syncedUpTo'),
      value: t('reports.audit.syncPosition', {
        sequence: auditSequence,
        time: formatters.formatInstant(serverTime),
      }),
    },
  ];
}

/**
 * Saves the entries that match `selection` to Documents as a PDF, once all history has downloaded.
 *
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @param {AuditSelection} selection
 * @param {PrintContext} context
 * @param {AbortSignal} signal Has no effect once printing has started.
 * @returns {Promise<import('../../entities/types').EntityRecord | null>} Null when it was aborted.
 */
export async function exportAuditReport(client, selection, context, signal) {
  const { t } = context;
  await waitForHistory(client, signal);
  const today = toCalendarDate(client.adapters.clock.now());
  // Read before the entries, so that the heading never claims one that arrived during the scan.
  const { checkpoint } = client.syncStore.getState();
  const entries = await collectEntries(
    client,
    createAuditFilter(selection, today, context),
    signal,
  );
  if (signal.aborted) return null;

  const title = t('audit.title');
  const factRows = [
    describeExportScope(selection, today, context),
    [
      ...describeCoverage(entries.length, checkpoint, context),
      createGeneratedFact(client, context),
    ],
  ];
  const frame = createPageFrame(client, { title, factRows }, context);
  const html = renderTableDocument(frame, {
    columns: createAuditColumns(t),
    rows: entries.map((entry) => createAuditRow(entry, context)),
    emptyText: t('audit.trail.noMatchTitle'),
  });
  return createPdfDocument(client, { html, paperSize: frame.paperSize, title, kind: 'report' });
}
