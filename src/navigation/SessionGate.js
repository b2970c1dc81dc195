import { useEffect, useState } from 'react';

import { ServerDataProvider } from '../components/ServerDataProvider';
import { useAdapters } from '../hooks/useAdapters';
import { useSettings } from '../hooks/useRecords';
import { SessionContext, useSessionState } from '../hooks/useSession';
import { useSyncState } from '../hooks/useSync';
import { WorkspaceClientContext } from '../hooks/useWorkspaceClient';
import { useSignInLinks } from '../hooks/useSignInLinks';
import { restoreSession } from '../services/session/restoreSession';
import { closeOpenWorkspace, createSessionClient } from '../services/session/sessionClient';
import { selectSessionPhase } from '../stores/sessionStore';
import { MEMBERSHIP_ERROR_CODES } from '../sync/syncCycle';
import { AUTH_ROUTES, WORKSPACE_ROUTES } from './routes';
import { StackNavigator } from './StackNavigator';

/**
 * Restores the session, and shows the screens of its phase. A failed restore is thrown to the error
 * boundary.
 * @param {{ onRestoreEnd?: () => void }} props `onRestoreEnd` is a stable function.
 */
export function SessionGate({ onRestoreEnd }) {
  const adapters = useAdapters();
  const [session] = useState(() => createSessionClient(adapters));
  const [restoreError, setRestoreError] = useState(null);

  useEffect(() => {
    const restoration = restoreSession(session).catch(setRestoreError).finally(onRestoreEnd);
    return () => void restoration.then(() => closeOpenWorkspace(session));
  }, [onRestoreEnd, session]);

  if (restoreError) throw restoreError;
  return (
    <SessionContext value={session}>
      <SessionNavigator />
    </SessionContext>
  );
}

function SessionNavigator() {
  const phase = useSessionState(selectSessionPhase);
  const client = useSessionState((state) =>
    phase === 'inWorkspace' ? state.workspaceClient : null,
  );
  useSignInLinks();

  if (phase === 'restoring') return null;
  // The key discards the navigation state and the cached server data of the previous phase or workspace.
  return (
    <WorkspaceClientContext key={client?.session.workspace.id ?? phase} value={client}>
      <ServerDataProvider>
        {client ? <WorkspaceNavigator /> : <StackNavigator routes={getPhaseRoutes(phase)} />}
      </ServerDataProvider>
    </WorkspaceClientContext>
  );
}

function WorkspaceNavigator() {
  const phase = useSyncState(selectWorkspacePhase);
  const language = useSettings()?.language;
  return <StackNavigator key={phase} routes={getPhaseRoutes(phase)} language={language} />;
}

function selectWorkspacePhase({ accessError, checkpoint }) {
  if (MEMBERSHIP_ERROR_CODES.includes(accessError)) return 'accessLost';
  return checkpoint.hasRecords ? 'ready' : 'firstSync';
}

function getPhaseRoutes(phase) {
  if (phase === 'ready') return WORKSPACE_ROUTES;
  return AUTH_ROUTES.filter((route) => route.phases.includes(phase));
}
