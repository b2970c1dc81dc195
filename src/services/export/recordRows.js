import { getFieldKind } from '../../entities';
import { formatFieldValue } from '../../entities/formatFieldValue';
import { getFieldLabel } from '../../entities/labels';
import { formatMoneyInput } from '../../utils/money';
import { formatNumberInput } from '../../utils/numbers';
import { forEachInSlices } from '../../utils/timeSlices';
import { listCsvFields } from '../import/importFields';
import { getCsvDialect } from './csvFile';

/** Adds a fourth decimal to `9.975`, which other regions would read as 9975. */
const disambiguateDecimals = (text) => text.replace(/[.,]\d{3}$/, (decimals) => `${decimals}0`);

function createCellFormatter(context) {
  const { t, formatters } = context;
  const { currencyCode } = formatters;
  const { decimalSeparator } = getCsvDialect(formatters);
  const [yesText, noText] = [t('common.yes'), t('common.no')];

  return (record, field) => {
    const value = record[field.name] ?? null;
    if (value === null) return '';
    switch (getFieldKind(field, record)) {
      case 'switch':
        return value ? yesText : noText;
      case 'enum':
      case 'reference':
        return formatFieldValue(record, field.name, context);
      case 'money':
        return disambiguateDecimals(formatMoneyInput(value, { decimalSeparator, currencyCode }));
      case 'percent': {
        const text = disambiguateDecimals(formatNumberInput(value, decimalSeparator));
        // Excel rounds a cell with a percent sign, so only a possible fraction gets one.
        return value > 0 && value <= 1 ? `${text}%` : text;
      }
      default:
        return String(value);
    }
  };
}

/**
 * Returns a header and one row for each record, in a form that imports back without a question.
 * @param {string} entityType
 * @param {import('../../entities/types').EntityRecord[]} records
 * @param {import('../../entities/types').FormatContext} context
 * @returns {Promise<string[][]>}
 */
export async function createRecordRows(entityType, records, context) {
  const hasDeletedRecords = records.some((record) => record.deleted);
  const fields = listCsvFields(entityType).filter(
    ({ name }) => name !== 'deleted' || hasDeletedRecords,
  );
  const formatCell = createCellFormatter(context);

  const rows = [fields.map(({ name }) => getFieldLabel(entityType, name, context.t))];
  await forEachInSlices(records, (record) => {
    rows.push(fields.map((field) => formatCell(record, field)));
  });
  return rows;
}
