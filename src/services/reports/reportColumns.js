import { getEntityDefinition, getFieldDefinition, getRecordLabel } from '../../entities';
import { formatFieldValue } from '../../entities/formatFieldValue';
import { getFieldLabel } from '../../entities/labels';
import { getRecordColor } from '../recordColor';
import { countReferences } from '../references';

/**
 * @typedef {object} ReportColumn
 * @property {string} label
 * @property {boolean} [isNumeric]
 * @property {(record: import('../../entities/types').EntityRecord) => import('../../templates/types').Cell} getCell
 */

const NUMERIC_KINDS = ['integer', 'percent', 'money', 'percentOrMoney', 'fileSize'];

/**
 * The columns of the types whose report is not simply every field in editor order. A name is a key
 * of `COLUMN_FACTORIES` or a field's.
 */
const COLUMN_NAMES_BY_ENTITY_TYPE = {
  customer: ['code', 'name', 'categoryId', 'colorId', 'city', 'phone', 'paymentTermId'],
  customerCategory: ['name', 'colorId', 'usage'],
  employee: ['code', 'name', 'categoryId', 'colorId', 'phone', 'startDate', 'hourlyCost'],
  employeeCategory: ['name', 'colorId', 'usage'],
  holiday: ['date', 'weekday', 'name', 'recurringYearly'],
  color: ['name', 'hex', 'usage'],
  image: ['name', 'width', 'height', 'sizeBytes', 'usage'],
};

function createFieldColumn(fieldName, { entityType, context }) {
  const { kind } = getFieldDefinition(entityType, fieldName);
  const style = kind === 'code' ? 'muted' : undefined;
  return {
    label: getFieldLabel(entityType, fieldName, context.t),
    isNumeric: NUMERIC_KINDS.includes(kind),
    getCell: (record) => [{ text: formatFieldValue(record, fieldName, context), style }],
  };
}

/** The column that identifies a record: its label in bold, and a note when it is inactive. */
function createLabelColumn(label, t) {
  const inactiveNote = { text: ` ${t('reports.pdf.inactiveNote')}`, style: 'muted' };
  return {
    label,
    getCell(record) {
      const span = { text: getRecordLabel(record), style: 'strong', hex: record.hex };
      return record.active ? [span] : [span, inactiveNote];
    },
  };
}

const COLUMN_FACTORIES = {
  name: ({ context: { t } }) => createLabelColumn(t('reports.columns.name'), t),
  code(report) {
    const column = createFieldColumn('code', report);
    const isLabel = !report.columnNames.includes('name');
    return isLabel ? createLabelColumn(column.label, report.context.t) : column;
  },
  colorId: (report) => ({
    ...createFieldColumn('colorId', report),
    getCell(record) {
      const color = getRecordColor(report.client, record);
      return color ? [{ text: color.name, hex: color.hex }] : [];
    },
  }),
  city: (report) => ({
    ...createFieldColumn('city', report),
    getCell: ({ city, state }) => [{ text: [city, state].filter(Boolean).join(', ') }],
  }),
  weekday: ({ context: { t, formatters } }) => ({
    label: t('reports.columns.weekday'),
    getCell: ({ date }) => [{ text: formatters.formatDate(date, 'weekday') }],
  }),
  usage({ client, entityType, context: { t, formatters } }) {
    const countsById = countReferences(client, entityType, { includeSettings: false });
    return {
      label: t('reports.columns.usage'),
      isNumeric: true,
      getCell: ({ id }) => [{ text: formatters.formatNumber(countsById.get(id) ?? 0) }],
    };
  },
};

/**
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @param {string} entityType
 * @param {import('../../entities/types').FormatContext} context
 * @returns {ReportColumn[]} Numeric columns come last, so that none adjoins left-aligned text.
 */
export function createReportColumns(client, entityType, context) {
  const columnNames =
    COLUMN_NAMES_BY_ENTITY_TYPE[entityType] ??
    getEntityDefinition(entityType).fields.map((field) => field.name);
  const report = { client, entityType, columnNames, context };
  const columns = columnNames.map(
    (name) => COLUMN_FACTORIES[name]?.(report) ?? createFieldColumn(name, report),
  );
  return [
    ...columns.filter((column) => !column.isNumeric),
    ...columns.filter((column) => column.isNumeric),
  ];
}
