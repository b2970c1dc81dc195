import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PAGE_SIZE } from '../../../hooks/usePagedList';
import { useOutbox, useSyncState } from '../../../hooks/useSync';
import { useUnfinishedUploads } from '../../../hooks/useUploads';
import { isFailed, isPending } from '../../../sync/outbox';
import { sortByValue } from '../../../utils/sorting';
import { FailedChangeRow } from '../components/FailedChangeRow';
import { FailedUploadRow } from '../components/FailedUploadRow';
import { HistoryChangedRow } from '../components/HistoryChangedRow';
import { LostEditRow } from '../components/LostEditRow';
import { MissingChangeRow } from '../components/MissingChangeRow';
import { PendingChangeRow } from '../components/PendingChangeRow';
import { PendingUploadRow } from '../components/PendingUploadRow';

/**
 * @typedef {object} SyncRow
 * @property {string} key
 * @property {import('react').ComponentType<{ item: any, actions: import('./useSyncActions').SyncActions }>} Row
 * @property {object} item
 */

/** @returns {SyncRow[]} An outbox item is keyed by `order`, since a retry changes its id. */
function createRows(Row, items) {
  return items.map((item) => ({ key: String(item.id ?? item.order), Row, item }));
}

function listNotices(notices, type) {
  const getTime = (notice) => Date.parse(notice.entry?.receivedAt ?? notice.at);
  return sortByValue(
    notices.filter((notice) => notice.type === type),
    (notice) => -getTime(notice),
  );
}

/**
 * Returns the sections of the Sync screen that have rows, each a page at a time. Failed changes are
 * oldest first, since a later one may follow from an earlier one. Uploads are in the order in which
 * they are sent, and all else is newest first.
 *
 * @param {import('./useSyncActions').SyncActions} actions
 */
export function useSyncSections(actions) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const uploads = useUnfinishedUploads();
  const notices = useSyncState((state) => state.notices);
  const [rowLimits, setRowLimits] = useState({});
  const getRowLimit = (key) => rowLimits[key] ?? PAGE_SIZE;

  const failedItems = outbox.filter(isFailed);
  const failedRows = [
    ...createRows(FailedChangeRow, failedItems),
    ...createRows(FailedUploadRow, uploads.filter(isFailed)),
  ];
  const pendingRows = [
    ...createRows(PendingUploadRow, uploads.filter(isPending)),
    ...createRows(PendingChangeRow, outbox.filter(isPending).reverse()),
  ];

  const createNoticeSection = (type, Row) => {
    const items = listNotices(notices, type);
    const bulkAction = {
      label: t('sync.dismissAll'),
      onPress: () => actions.dismissNotices(items),
    };
    return { key: type, rows: createRows(Row, items), bulkAction: items.length > 1 && bulkAction };
  };
  const discardAllAction = {
    label: t('sync.discard.all'),
    onPress: () => actions.confirmDiscard(failedItems),
  };
  const sections = [
    { key: 'failed', rows: failedRows, bulkAction: failedItems.length > 1 && discardAllAction },
    createNoticeSection('historyChanged', HistoryChangedRow),
    createNoticeSection('missingChange', MissingChangeRow),
    createNoticeSection('lostEdit', LostEditRow),
    { key: 'pending', rows: pendingRows },
  ];

  return {
    sections: sections
      .filter(({ rows }) => rows.length > 0)
      .map(({ key, rows, bulkAction }) => ({
        key,
        title: t(`sync.sections.${key}`),
        helpTopic: `sync.${key}`,
        bulkAction,
        data: rows.slice(0, getRowLimit(key)),
        hiddenCount: rows.length - getRowLimit(key),
      })),
    pendingCount: pendingRows.length,
    failedCount: failedRows.length,
    showMore: (key) => setRowLimits({ ...rowLimits, [key]: getRowLimit(key) + PAGE_SIZE }),
  };
}
