import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { retryUpload } from '../services/files/failedUploads';
import { findRecordUpload, listUnfinishedUploads } from '../sync/uploads';
import { useToast } from './useToast';
import { useWorkspaceClient } from './useWorkspaceClient';

/** @typedef {import('../stores/filesStore').Upload} Upload */

/** @returns {Upload[]} This device's pending and failed uploads, oldest first. */
export function useUnfinishedUploads() {
  const client = useWorkspaceClient();
  // The result depends on both stores.
  useStore(client.filesStore, (state) => state.uploads);
  return useStore(
    client.recordsStore,
    useShallow(() => listUnfinishedUploads(client)),
  );
}

/**
 * @param {import('../entities/types').EntityRecord} record A document or an image.
 * @returns {{ uploadState: Upload['status'], upload?: Upload }} `upload` is set on the device that added the file.
 */
export function useUploadState(record) {
  const { filesStore } = useWorkspaceClient();
  const upload = useStore(filesStore, (state) => findRecordUpload(state.uploads, record));
  if (upload) return { uploadState: upload.status, upload };
  if (record.fileKey) return { uploadState: 'uploaded' };
  return { uploadState: record.uploadState === 'failed' ? 'failed' : 'pending' };
}

/**
 * @param {string | null | undefined} fileId An upload's id, or a download's `fileKey`.
 * @returns {number | undefined} `undefined` while no bytes are moving.
 */
export function useTransferredBytes(fileId) {
  return useStore(useWorkspaceClient().filesStore, (state) => state.transferredBytes[fileId]);
}

/** @returns {(upload: Upload) => void} "Try again" for a failed upload. */
export function useRetryUpload() {
  const { t } = useTranslation();
  const client = useWorkspaceClient();
  const showToast = useToast();
  return (upload) =>
    retryUpload(client, upload).catch(() => showToast({ message: t('errors.storage_failed') }));
}
