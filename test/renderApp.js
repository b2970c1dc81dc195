import { render } from '@testing-library/react-native';

import { AppProviders } from '../src/AppProviders';
import { SessionGate } from '../src/navigation/SessionGate';
import { closeOpenWorkspace } from '../src/services/session/sessionClient';
import {
  ALDER,
  createTestSessionClient,
  HARBOR,
  installFakeHttp,
  signInTestUser,
} from './createTestSessionClient';
import { createFakeAdapters, INITIAL_TIME } from './fakes/createFakeAdapters';
import { flushUpdates } from './recordScreens';

/** Answers a pull of Harbor & Pine or Alder Street Dental with an empty last page. */
export function respondToPull({ headers }) {
  const workspace = [HARBOR, ALDER].find(({ id }) => id === headers['X-Workspace-Id']);
  return {
    data: {
      records: [],
      auditEntries: [],
      cursor: 'cursor',
      hasMore: false,
      hasMoreRecords: false,
      latestSequence: 0,
      serverTime: INITIAL_TIME,
      workspace,
    },
  };
}

/**
 * Renders the whole app on a device that is signed out.
 * @param {object} [handlers] of `createFakeHttp`. Pulls succeed unless overridden.
 * @param {object} [adapters]
 */
export async function renderApp(handlers, adapters = createFakeAdapters()) {
  const http = installFakeHttp();
  Object.assign(http.handlers, { 'GET /sync/pull': respondToPull }, handlers);
  render(
    <AppProviders adapters={adapters}>
      <SessionGate />
    </AppProviders>,
  );
  await flushUpdates();
  return { adapters, http };
}

/** Returns the adapters of a device that holds a session, after `prepare` has run on it. */
export async function createSignedInAdapters(signInOverrides, prepare) {
  const session = await createTestSessionClient();
  await signInTestUser(session, signInOverrides);
  await prepare?.(session.store.getState().workspaceClient);
  await closeOpenWorkspace(session);
  return session.adapters;
}

/** Returns the body of each request to `route`, such as `'POST /workspaces'`. */
export function getRequestBodies(http, route) {
  return http.requests.filter((request) => request.route === route).map(({ body }) => body);
}
