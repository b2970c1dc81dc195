import { getEntityTitle } from '../../entities/labels';
import { renderTableDocument } from '../../templates/tableTemplate';
import { createPdfDocument } from '../files/createPdfDocument';
import { createGeneratedFact, createPageFrame } from './pageFrame';
import { createReportColumns } from './reportColumns';
import { describeReferenceFilters, listReportRecords } from './reportRecords';

/** @typedef {import('../workspaceClient').WorkspaceClient} WorkspaceClient */
/** @typedef {import('./pageFrame').PrintContext} PrintContext */
/** @typedef {import('./reportRecords').ReportOptions} ReportOptions */

/**
 * @param {string} entityType
 * @param {PrintContext['t']} t
 * @returns {string} The report's name on the Reports screen.
 */
export function getReportName(entityType, t) {
  return t([`reports.names.${entityType}`, `entities.${entityType}.title`]);
}

function describeCount(records, { t, formatters }) {
  const inactiveCount = records.filter((record) => !record.active).length;
  if (inactiveCount === 0) return formatters.formatNumber(records.length);
  return t('reports.pdf.countWithInactive', { total: records.length, count: inactiveCount });
}

function describeFilters(options, context) {
  const labels = describeReferenceFilters(options, context).map((filter) => filter.valueLabel);
  if (options.year !== null) labels.push(String(options.year));
  if (!options.includesInactive) labels.push(context.t('reports.pdf.activeOnly'));
  return labels.join(' · ') || context.t('reports.pdf.noFilters');
}

function createReportFrame(client, options, records, context) {
  const { t } = context;
  const { entityType, year } = options;
  const facts = [
    { label: getEntityTitle(entityType, t), value: describeCount(records, context) },
    { label: t('reports.pdf.filters'), value: describeFilters(options, context) },
    {
      label: t('reports.pdf.sortedBy'),
      value: t([`reports.sortOrders.${entityType}`, 'reports.sortOrders.default']),
    },
    createGeneratedFact(client, context),
  ];
  const title =
    year === null ? getReportName(entityType, t) : t('reports.pdf.holidaysTitle', { year });
  return createPageFrame(client, { title, factRows: [facts] }, context);
}

/**
 * Builds the report of one master list. Needs loaded records.
 *
 * @param {WorkspaceClient} client
 * @param {ReportOptions} options
 * @param {PrintContext} context
 * @returns {{ html: string, title: string, paperSize: 'A4' | 'Letter' }}
 */
export function buildListReport(client, options, context) {
  const records = listReportRecords(client, options);
  const columns = createReportColumns(client, options.entityType, context);
  const frame = createReportFrame(client, options, records, context);
  const html = renderTableDocument(frame, {
    columns,
    rows: records.map((record) => columns.map((column) => column.getCell(record))),
    emptyText: context.t('reports.noMatches'),
  });
  return { html, title: frame.title, paperSize: frame.paperSize };
}

/**
 * @param {WorkspaceClient} client
 * @param {ReportOptions} options
 * @param {PrintContext} context
 * @returns {ReturnType<typeof createPdfDocument>} The PDF, saved to Documents.
 */
export function exportListReport(client, options, context) {
  return createPdfDocument(client, {
    ...buildListReport(client, options, context),
    kind: 'report',
  });
}
