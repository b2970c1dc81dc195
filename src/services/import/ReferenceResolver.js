import { getRecordLabel } from '../../entities';
import { validateFields } from '../../entities/validateFields';
import { listRecords } from '../queryRecords';
import { createNameKey, indexRecords } from './recordIndex';

/** @typedef {import('../../entities/types').FieldDefinition} FieldDefinition */

/** Resolves names in a file to record ids, and collects the categories that do not exist yet. */
export class ReferenceResolver {
  indexesByType = new Map();
  /** @type {Map<string, import('../saveRecord').Draft>} */
  categoryDraftsByKey = new Map();

  /**
   * @param {import('../workspaceClient').WorkspaceClient} client
   * @param {boolean} createsCategories Whether a missing category resolves to a new one.
   */
  constructor(client, createsCategories) {
    this.client = client;
    this.createsCategories = createsCategories;
  }

  /**
   * @param {FieldDefinition[]} fields Those that `resolveName` will be called with.
   * @returns {Promise<void>}
   */
  async indexTargets(fields) {
    const getKey = (record) => createNameKey(getRecordLabel(record));
    for (const { target } of fields.filter(({ kind }) => kind === 'reference')) {
      this.indexesByType.set(target, await indexRecords(listRecords(this.client, target), getKey));
    }
  }

  /**
   * Among records with the same name, the current one wins, and else the only active one.
   * @param {FieldDefinition} field
   * @param {string} name
   * @param {string | null | undefined} currentId The field's stored value.
   * @returns {import('./cellParsers').CellResult}
   */
  resolveName(field, name, currentId) {
    const records = this.indexesByType.get(field.target).get(createNameKey(name));
    if (!records) return this.resolveMissingName(field, name);
    if (records.length === 1) return { value: records[0].id };
    if (records.some(({ id }) => id === currentId)) return { value: currentId };

    const activeRecords = records.filter(({ active }) => active);
    if (activeRecords.length === 1) return { value: activeRecords[0].id };
    return { error: { code: 'ambiguous_reference' } };
  }

  resolveMissingName(field, name) {
    const failure = { error: { code: 'unknown_reference' } };
    if (field.name !== 'categoryId') return failure;

    const key = createNameKey(name);
    if (!this.categoryDraftsByKey.has(key)) {
      const error = validateFields(field.target, { name }).name;
      if (error) return { error };
      const id = this.client.adapters.createUuid();
      this.categoryDraftsByKey.set(key, { entityType: field.target, id, values: { name } });
    }
    return this.createsCategories ? { value: this.categoryDraftsByKey.get(key).id } : failure;
  }

  /** @returns {import('../saveRecord').Draft[]} One for each missing category seen so far. */
  listCategoryDrafts() {
    return [...this.categoryDraftsByKey.values()];
  }
}
