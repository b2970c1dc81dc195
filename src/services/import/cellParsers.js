import { getFieldKind } from '../../entities';
import { getOptionLabel } from '../../entities/labels';
import { parseHexInput } from '../../utils/hexInput';
import { foldText } from '../../utils/text';
import { DATE_ORDER, DECIMAL_MARK, resolveReading } from './notations';
import { convertFractionToPercent, splitUnit } from './readNumber';
import { readTime } from './readTime';
import { createTranslators } from './vocabulary';

const TRUE_WORDS = '1 x y yes true active j ja waar actief s sim verdadeiro ativo wahr vrai';
const FALSE_WORDS = '0 n no false inactive nee onwaar inactief nao falso inativo nein falsch faux';

/** What a spreadsheet leaves of a long code or phone number, such as `1.23457E+18`. */
const ROUNDED_NUMBER_PATTERN = /^\d([.,]\d+)?E\+\d\d$/;
const SPREADSHEET_ERROR_PATTERN = /^#(N\/[ABD]|[A-ZÚ/0]{3,}[!?]|#{4,})$/;
/** A day count from 1900 or from 1904: the file does not say which. */
const SERIAL_DATE_PATTERN = /^\d{5}([.,]\d+)?$/;
/** Either shorthand for a color, or six digits whose leading zeros a spreadsheet dropped. */
const THREE_DIGITS_PATTERN = /^\d{3}$/;

/** @typedef {import('../../entities/types').FieldDefinition} FieldDefinition */
/** @typedef {{ value?: string | number | boolean, error?: import('../../entities/types').FieldError }} CellResult */

/**
 * Converts the text of a cell that is not empty. `record` holds the stored values, overlaid with
 * the row's earlier fields.
 * @typedef {(text: string, record: import('../../entities/types').RecordValues) => CellResult} CellParser
 */

/**
 * @typedef {object} ParserContext
 * @property {string} entityType
 * @property {import('./types').Answers} answers
 * @property {import('../../utils/formatters').Formatters} formatters
 * @property {import('./ReferenceResolver').ReferenceResolver} references
 */

const createFailure = (code, params) => ({ error: { code, params } });

function parseText(text) {
  return ROUNDED_NUMBER_PATTERN.test(text) ? createFailure('rounded_number') : { value: text };
}

function parseHex(text) {
  const { hex } = parseHexInput(text);
  return hex && !THREE_DIGITS_PATTERN.test(text) ? { value: hex } : createFailure('invalid_hex');
}

function parseTime(text) {
  const value = readTime(text);
  return value ? { value } : createFailure('unreadable_time');
}

function parseDate(text, answers) {
  const value = resolveReading(DATE_ORDER, text, answers);
  if (value) return { value };
  return createFailure(SERIAL_DATE_PATTERN.test(text) ? 'serial_date' : 'unreadable_date');
}

function createNumberParser(field, { answers, formatters }) {
  const { currencyCode, decimalSeparator } = formatters;
  const symbol = formatters.getCurrencySymbol();
  const formatsByKind = {
    integer: { parseNumber: formatters.parseInteger, units: [] },
    percent: { parseNumber: formatters.parsePercent, units: ['%'] },
    // The device may write US$ where the file writes $.
    money: {
      parseNumber: formatters.parseMoney,
      units: [currencyCode, symbol, symbol.replace(/[A-Z]/g, '')],
    },
  };

  return (text, record) => {
    const kind = getFieldKind(field, record);
    const { parseNumber, units } = formatsByKind[kind];
    const plainNumber = resolveReading(DECIMAL_MARK, text, answers);
    if (plainNumber === null) return createFailure('unreadable_number');

    const { unit } = splitUnit(text);
    if (unit !== '' && !units.includes(unit)) {
      return kind === 'money'
        ? createFailure('wrong_currency', { currencyCode })
        : createFailure('unexpected_unit', { unit });
    }
    const isFraction = kind === 'percent' && unit === '' && answers.percentScale === 'fraction';
    const number = isFraction ? convertFractionToPercent(plainNumber) : plainNumber;
    return parseNumber(number.replace('.', decimalSeparator));
  };
}

function createWordParser(entries, errorCode) {
  const valuesByWord = new Map(entries.map(([word, value]) => [foldText(word), value]));
  return (text) => {
    const value = valuesByWord.get(foldText(text));
    return value === undefined ? createFailure(errorCode) : { value };
  };
}

function createSwitchParser() {
  const entries = [
    ...TRUE_WORDS.split(' ').map((word) => [word, true]),
    ...FALSE_WORDS.split(' ').map((word) => [word, false]),
    ...createTranslators().flatMap((t) => [
      [t('common.yes'), true],
      [t('common.no'), false],
    ]),
  ];
  return createWordParser(entries, 'unreadable_switch');
}

/**
 * @param {string} entityType
 * @param {FieldDefinition} field An enum field.
 * @returns {CellParser} Accepts an option's stored value, and its label in any language.
 */
export function createOptionParser(entityType, { name, options }) {
  const translators = createTranslators();
  const entries = options.flatMap((option) => [
    [String(option), option],
    ...translators.map((t) => [getOptionLabel(entityType, name, option, t), option]),
  ]);
  return createWordParser(entries, 'unknown_option');
}

function createKindParser(field, context) {
  switch (field.kind) {
    case 'integer':
    case 'percent':
    case 'money':
    case 'percentOrMoney':
      return createNumberParser(field, context);
    case 'date':
      return (text) => parseDate(text, context.answers);
    case 'time':
      return parseTime;
    case 'hex':
      return parseHex;
    case 'switch':
      return createSwitchParser();
    case 'enum':
      return createOptionParser(context.entityType, field);
    case 'reference':
      return (text, record) => context.references.resolveName(field, text, record[field.name]);
    default:
      return parseText;
  }
}

/**
 * @param {FieldDefinition} field
 * @param {ParserContext} context
 * @returns {CellParser}
 */
export function createCellParser(field, context) {
  const parseValue = createKindParser(field, context);
  return (text, record) => {
    // A cell that repeats the stored text is intact, however much it looks like a spreadsheet's fault.
    if (text === record[field.name]) return { value: text };
    if (SPREADSHEET_ERROR_PATTERN.test(text)) return createFailure('spreadsheet_error');
    return parseValue(text, record);
  };
}
