import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/ErrorBoundary';
import { WORKSPACE_ROUTES } from './navigation/routes';
import { StackNavigator } from './navigation/StackNavigator';
import { FONT_ASSETS } from './styles/fontAssets';

SplashScreen.preventAutoHideAsync();

/** @param {{ adapters: import('./platform/createPhoneAdapters').Adapters }} props */
export function App({ adapters }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = areFontsLoaded || Boolean(fontError);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <AppProviders adapters={adapters}>
      <StatusBar style="light" />
      <ErrorBoundary>
        <StackNavigator routes={WORKSPACE_ROUTES} />
      </ErrorBoundary>
    </AppProviders>
  );
}
