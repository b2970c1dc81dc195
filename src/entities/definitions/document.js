import { TINTS } from '../tints';

/** @type {import('../types').EntityDefinition} */
export const document = {
  entityType: 'document',
  icon: 'file-document-outline',
  tint: TINTS.tools,
  fields: [
    { name: 'title', kind: 'text' },
    { name: 'kind', kind: 'enum', options: ['report', 'dashboard', 'upload'] },
    { name: 'customerId', kind: 'reference', target: 'customer' },
    { name: 'mimeType', kind: 'text' },
    { name: 'fileKey', kind: 'fileKey' },
    { name: 'sizeBytes', kind: 'fileSize' },
    { name: 'uploadState', kind: 'enum', options: ['pending', 'uploaded', 'failed'] },
  ],
  searchFields: ['title'],
  getLabel: (record) => record.title,
  getSummaryParts: ({ sizeBytes, customerId }, { formatters, getReferenceLabel }) => [
    sizeBytes && formatters.formatFileSize(sizeBytes),
    customerId && getReferenceLabel('customer', customerId),
  ],
};
