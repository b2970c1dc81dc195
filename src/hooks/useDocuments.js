import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getFileType } from '../services/files/fileType';
import { listDocuments } from '../services/files/listDocuments';
import { getRecentInstantStyle } from '../utils/dateGroups';
import { useFormatters } from './useFormatters';
import { useRecordsQuery } from './useRecords';
import { useToday } from './useToday';

/** @typedef {import('../entities/types').EntityRecord} EntityRecord */

/**
 * @param {import('../services/files/listDocuments').DocumentCriteria} criteria
 * @returns {EntityRecord[]} Newest first.
 */
export function useDocuments({ query, origin, customerId, status }) {
  return useRecordsQuery(
    useCallback(
      (client) => listDocuments(client, { query, origin, customerId, status }),
      [query, origin, customerId, status],
    ),
  );
}

/**
 * @param {EntityRecord} document
 * @param {{ includesOrigin?: boolean }} [options]
 * @returns {string} Its type, size and date, such as "PDF upload · 412 KB · Jan 7".
 */
export function useDocumentSummary(document, { includesOrigin = true } = {}) {
  const { t } = useTranslation();
  const { formatFileSize, formatInstant } = useFormatters();
  const { kind, sizeBytes, createdAt } = document;
  const type = kind === 'upload' ? getFileType(document) : 'generated';
  return [
    t(`documents.${includesOrigin ? 'typesWithOrigin' : 'types'}.${type}`),
    formatFileSize(sizeBytes),
    formatInstant(createdAt, getRecentInstantStyle(createdAt, useToday())),
  ].join(' · ');
}
