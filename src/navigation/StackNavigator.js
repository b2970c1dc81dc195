import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { ModalHost } from '../components/ModalHost';
import { useAppLanguage } from '../hooks/useAppLanguage';
import { HelpProvider } from '../components/HelpProvider';
import { HelpSheet } from '../pages/help/HelpSheet';
import { createNavigationTheme } from '../styles/libraryThemes';
import { useTheme } from '../styles/useTheme';

const Stack = createNativeStackNavigator();
// From iOS 26 the back swipe starts anywhere by default, and competes with sliders, rows and zoom.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function ScreenLayout({ routes, children }) {
  return (
    <HelpProvider>
      <ModalHost>
        {children}
        <HelpSheet routes={routes} />
      </ModalHost>
    </HelpProvider>
  );
}

/**
 * A navigation container with one native stack. Each screen draws its own `AppHeader` and gets a
 * modal host and a help sheet. Other props, such as `ref`, go to `NavigationContainer`.
 * @param {object} props
 * @param {import('./routes').RouteDefinition[]} props.routes
 * @param {string} [props.initialRouteName] Defaults to the first route.
 * @param {string | null} [props.language] Overrides the device's language.
 */
export function StackNavigator({ routes, initialRouteName, language, ...containerProps }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  useAppLanguage(language);

  return (
    <NavigationContainer theme={navigationTheme} {...containerProps}>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenLayout={({ children }) => <ScreenLayout routes={routes}>{children}</ScreenLayout>}
        screenOptions={SCREEN_OPTIONS}
      >
        {routes.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
