import { createContext, useContext } from 'react';

export const WorkspaceClientContext = createContext(null);

/** @returns {import('../services/workspaceClient').WorkspaceClient} `null` before sign-in. */
export function useWorkspaceClient() {
  return useContext(WorkspaceClientContext);
}
