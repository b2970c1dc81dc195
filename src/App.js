import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';

import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/ErrorBoundary';
import { SessionGate } from './navigation/SessionGate';
import { FONT_ASSETS } from './styles/fontAssets';

SplashScreen.preventAutoHideAsync();

/** @param {{ adapters: import('./platform/createPhoneAdapters').Adapters }} props */
export function App({ adapters }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <AppProviders adapters={adapters}>
      <StatusBar style="light" />
      <ErrorBoundary>
        <SessionGate onRestoreEnd={SplashScreen.hide} />
      </ErrorBoundary>
    </AppProviders>
  );
}
