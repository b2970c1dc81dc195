/**
 * How a field is entered, normalized and formatted.
 * - `money` is an integer in minor units; `percentOrMoney` follows the record's `type` field.
 * - `code` is unique per entity type; `suggestedText` offers the values that are already in use.
 * - `fileKey` and `fileSize` are written by the file services, never typed.
 * @typedef {'text' | 'suggestedText' | 'multiline' | 'code' | 'email' | 'phone' | 'hex'
 *   | 'integer' | 'percent' | 'money' | 'percentOrMoney' | 'date' | 'time'
 *   | 'reference' | 'enum' | 'switch' | 'fileKey' | 'fileSize'} FieldKind
 */

/**
 * @typedef {object} FieldDefinition
 * @property {string} name
 * @property {FieldKind} kind
 * @property {string} [target] The entity type that a `reference` points to.
 * @property {Array<string | number | null>} [options] The values of an `enum`.
 * @property {string | boolean} [defaultValue] The value in a new record's form.
 * @property {string} [defaultSetting] The settings field that holds a new record's value.
 * @property {string} [section] The editor section that starts at this field.
 * @property {boolean} [isHalfWidth] Whether the field shares an editor row with its neighbor.
 * @property {'words' | 'characters'} [autoCapitalize] The keyboard's capitalization.
 */

/** @typedef {Record<string, string | number | boolean | null>} RecordValues */
/** @typedef {RecordValues & { entityType: string, id: string }} EntityRecord */
/** @typedef {{ code: string, params?: Record<string, string | number> }} FieldError */
/** @typedef {Record<string, FieldError>} FieldErrors */

/**
 * What turns stored values into text.
 * @typedef {object} FormatContext
 * @property {(key: string | string[], options?: object) => string} t
 * @property {import('../utils/formatters').Formatters} formatters
 * @property {(entityType: string, id: string) => string | undefined} getReferenceLabel
 */

/**
 * @typedef {FormatContext & { today: string, getReferenceCount: (record: EntityRecord) => number }}
 *   SummaryContext
 */

/**
 * @typedef {object} EntityDefinition
 * @property {string} entityType
 * @property {string} icon
 * @property {string} tint
 * @property {FieldDefinition[]} fields In editor order.
 * @property {string[]} searchFields
 * @property {string[]} [matchFields] What identifies an imported row without a code, if not `name`.
 * @property {(record: RecordValues) => string | null | undefined} getLabel
 * @property {(record: EntityRecord, context: SummaryContext) => Array<string | null | false>}
 *   [getSummaryParts] The second line of a row; empty parts are dropped.
 * @property {(record: EntityRecord, today: string) => string | number} [getSortValue] The list's
 *   initial order, where it is not the label's.
 * @property {(record: RecordValues) => FieldErrors} [validateRules] The cross-field rules.
 * @property {string} [rowValueField] The field shown at a row's trailing edge.
 * @property {(record: EntityRecord, t: FormatContext['t']) => object | null} [getRowTag] The
 *   `Tag` props of a marker at a row's trailing edge.
 * @property {boolean} [hasInitials] Whether a row shows initials instead of the icon.
 * @property {string} [firstCode] The code offered to the first record; later ones count up.
 */

export {};
