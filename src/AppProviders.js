import { useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Icon } from './components/Icon';
import { ToastProvider } from './components/ToastProvider';
import { AdaptersContext } from './hooks/useAdapters';
import { DeviceLocaleContext } from './hooks/useDeviceLocale';
import { createI18n, resolveLanguage } from './locales/i18n';
import { createPaperTheme } from './styles/libraryThemes';
import { darkTheme, lightTheme } from './styles/theme';
import { ThemeContext } from './styles/useTheme';

const PAPER_SETTINGS = { icon: (iconProps) => <Icon {...iconProps} /> };

/**
 * Provides everything that does not depend on a session.
 * @param {{ adapters: object, children: import('react').ReactNode }} props
 */
export function AppProviders({ adapters, children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const deviceLocale = adapters.locale.useDeviceLocale();
  const [i18n] = useState(() => createI18n(resolveLanguage(null, deviceLocale.languageCode)));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <DeviceLocaleContext value={deviceLocale}>
              <I18nextProvider i18n={i18n}>
                <ThemeContext value={theme}>
                  <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
                    <ToastProvider>{children}</ToastProvider>
                  </PaperProvider>
                </ThemeContext>
              </I18nextProvider>
            </DeviceLocaleContext>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
