import { createNavigationContainerRef } from '@react-navigation/native';
import { render } from '@testing-library/react-native';

import { AppProviders } from '../src/AppProviders';
import { ServerDataProvider } from '../src/components/ServerDataProvider';
import { useSettings } from '../src/hooks/useRecords';
import { SessionContext } from '../src/hooks/useSession';
import { WorkspaceClientContext } from '../src/hooks/useWorkspaceClient';
import { AUTH_ROUTES, WORKSPACE_ROUTES } from '../src/navigation/routes';
import { StackNavigator } from '../src/navigation/StackNavigator';
import { createSessionForClient } from './createTestSessionClient';
import { createFakeAdapters } from './fakes/createFakeAdapters';

/** An empty screen below the rendered one, so that going back has a target. */
const PREVIOUS_ROUTE = {
  name: 'Previous',
  component: function PreviousScreen() {
    return null;
  },
};

function TestNavigator(props) {
  return <StackNavigator language={useSettings()?.language} {...props} />;
}

/**
 * Renders a screen with the app's providers and all of its routes.
 * @param {string | import('react').ReactElement} target A route name, or an element to use as a screen.
 * @param {object} [options]
 * @param {object} [options.client] From `createTestWorkspace`. Omit it for the state before sign-in.
 * @param {object} [options.params] The route's parameters.
 * @param {object} [options.adapters] Defaults to those of `client`.
 * @param {import('react').ComponentType} [options.wrapper] Provides further contexts.
 * @returns Testing Library's result, with `adapters` and the `navigation` container ref.
 */
export function renderScreen(
  target,
  { client = null, params, adapters = client?.adapters ?? createFakeAdapters(), wrapper } = {},
) {
  const isRouteName = typeof target === 'string';
  const elementRoute = {
    name: 'Element',
    component: function ElementScreen() {
      return target;
    },
  };
  const routes = [PREVIOUS_ROUTE, elementRoute, ...AUTH_ROUTES, ...WORKSPACE_ROUTES];
  const initialState = {
    routes: [
      { name: PREVIOUS_ROUTE.name },
      { name: isRouteName ? target : elementRoute.name, params },
    ],
  };
  const navigation = createNavigationContainerRef();

  const result = render(
    <AppProviders adapters={adapters}>
      <SessionContext value={createSessionForClient(adapters, client)}>
        <WorkspaceClientContext value={client}>
          <ServerDataProvider>
            <TestNavigator ref={navigation} routes={routes} initialState={initialState} />
          </ServerDataProvider>
        </WorkspaceClientContext>
      </SessionContext>
    </AppProviders>,
    { wrapper },
  );
  return { ...result, adapters, navigation };
}
