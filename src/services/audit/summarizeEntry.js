import { getFieldDefinition } from '../../entities';

/** A create's summary has no field label, and these values mean nothing without one. */
const LABEL_DEPENDENT_KINDS = ['integer', 'switch', 'fileKey'];
const LABEL_DEPENDENT_ENTITY_TYPES = ['settings', 'document'];

function findCreateField(entityType, { title, fields }) {
  if (LABEL_DEPENDENT_ENTITY_TYPES.includes(entityType)) return undefined;
  return fields.find(({ name, newValue }) => {
    const kind = getFieldDefinition(entityType, name)?.kind;
    return !LABEL_DEPENDENT_KINDS.includes(kind) && !title.includes(newValue.text);
  });
}

/**
 * Chooses the one field that stands for an entry in a row.
 *
 * @param {import('../auditEntries').TrailEntry} entry
 * @param {import('./describeEntry').DescribedEntry} description
 * @returns {{ field: import('./describeEntry').DescribedField | undefined, otherCount: number }}
 *   Without a `field`, the event's label says all.
 */
export function summarizeEntry({ action, entityType }, description) {
  if (action === 'create')
    return { field: findCreateField(entityType, description), otherCount: 0 };
  if (description.event === 'deleted') return { field: undefined, otherCount: 0 };

  const { event, fields } = description;
  const otherCount = Math.max(fields.length - 1, 0);
  if (event !== 'updated') return { field: undefined, otherCount };
  const colorField = fields.find(({ oldValue, newValue }) => oldValue.hex && newValue.hex);
  return { field: colorField ?? fields[0], otherCount };
}
