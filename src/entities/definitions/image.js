import { TINTS } from '../tints';

/** @type {import('../types').EntityDefinition} */
export const image = {
  entityType: 'image',
  icon: 'image-outline',
  tint: TINTS.appearance,
  fields: [
    { name: 'name', kind: 'text' },
    { name: 'fileKey', kind: 'fileKey' },
    { name: 'width', kind: 'integer' },
    { name: 'height', kind: 'integer' },
    { name: 'sizeBytes', kind: 'fileSize' },
  ],
  searchFields: ['name'],
  getLabel: (record) => record.name,
  getSummaryParts: ({ width, height, sizeBytes }, { formatters }) => [
    width && height && `${width} × ${height}`,
    sizeBytes && formatters.formatFileSize(sizeBytes),
  ],
};
