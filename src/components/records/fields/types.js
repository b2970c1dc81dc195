/**
 * The props that `RecordField` passes to the component of a field kind.
 * @typedef {object} FieldComponentProps
 * @property {import('../../../hooks/useRecordForm').RecordForm} form
 * @property {import('../../../entities/types').FieldDefinition} field
 * @property {string | boolean | null} value
 * @property {(value: string | boolean | null) => void} onChange
 * @property {string} label
 * @property {string} helpTopic
 * @property {string} [error]
 * @property {{ label: string, onPress: () => void }} [errorAction]
 */

export {};
