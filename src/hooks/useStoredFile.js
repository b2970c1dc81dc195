import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { getFileId, loadRecordFile } from '../services/files/recordFiles';
import { useWorkspaceClient } from './useWorkspaceClient';

/**
 * Returns the local copy of a record's file, which it downloads if needed. A failed download is
 * repeated on foreground and when the connection changes.
 *
 * @param {import('../services/files/recordFiles').FileRecord} record
 * @returns {{ uri?: string, error: import('../services/files/FileError').FileError | null, reload: () => void }} Neither is set while it loads.
 */
export function useStoredFile(record) {
  const client = useWorkspaceClient();
  const fileId = useStore(client.filesStore, (state) => getFileId(state.uploads, record));
  const { data, error, refetch } = useQuery({
    queryKey: ['file', client.session.workspace.id, fileId],
    queryFn: () => loadRecordFile(client, record),
  });
  return { uri: data, error, reload: () => refetch() };
}
