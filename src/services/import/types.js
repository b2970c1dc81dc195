/** @typedef {{ name: string | null, bytes: Uint8Array }} ImportFile */

/**
 * @typedef {object} Row
 * @property {number} line The line of the file on which the row starts, from 1.
 * @property {string[]} cells Trimmed and unescaped.
 */

/**
 * @typedef {object} Column
 * @property {number[]} indexes Its cells in a row: several when it joins, say, first and last name.
 * @property {string} header Empty for a column without a name.
 * @property {string} headerKey The normalized name by which it is matched to a field.
 * @property {string[]} samples Its first distinct values.
 * @property {string | null} fieldName Null for an unused column.
 */

/**
 * @typedef {object} Table
 * @property {string} entityType
 * @property {Row[]} rows Every row of the file that is not empty.
 * @property {number} headerIndex The header's index in `rows`, or -1 for a file without one.
 * @property {Row[]} dataRows The rows below the header.
 * @property {Column[]} columns
 */

/** @typedef {Column & { field: import('../../entities/types').FieldDefinition }} MappedColumn */

/**
 * How the file's ambiguous cells are read.
 * @typedef {object} Answers
 * @property {'dayFirst' | 'monthFirst' | 'yearFirst'} [dateOrder]
 * @property {'point' | 'comma'} [decimalMark]
 * @property {'percent' | 'fraction'} [percentScale]
 * @property {'empty' | 'text'} [nullCells]
 */

/**
 * @typedef {object} Question
 * @property {keyof Answers} id
 * @property {{ line: number, column: Column, text: string }} example
 * @property {{ answer: string, reading?: string }[]} options `reading` is the example's value.
 * @property {string} [inferredAnswer] Set when the file's other cells allow only one answer.
 */

/**
 * Why a row is rejected. Without `fieldName`, it concerns the whole row.
 * @typedef {import('../../entities/types').FieldError
 *   & { fieldName?: string, column?: Column, text?: string }} Problem
 */

/** @typedef {'new' | 'changed' | 'unchanged' | 'rejected'} RowStatus */

/**
 * @typedef {object} PlannedRow
 * @property {RowStatus} status
 * @property {Row} row
 * @property {import('../../entities/types').EntityRecord} [record] The existing record it matches.
 * @property {import('../../entities/types').RecordValues} values What to save; when rejected, what was readable.
 * @property {Problem[]} [problems] Set when rejected.
 */

/**
 * @typedef {object} ImportPlan
 * @property {string} entityType
 * @property {Record<RowStatus, PlannedRow[]>} rowsByStatus
 * @property {string[]} missingCategoryNames Named in the file, whether or not they are created.
 * @property {import('../saveRecord').Draft[]} categoryDrafts The categories to create first.
 */

export {};
