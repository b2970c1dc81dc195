import { StatusBar } from 'expo-status-bar';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from './EmptyState';
import { FormScrollView } from './FormScrollView';
import { Screen } from './Screen';

/** Shows a recovery screen when `children` throw while rendering, and remounts them on request. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

function RecoveryScreen({ onRestart }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Screen header={<View style={{ height: insets.top }} />}>
      <StatusBar style="auto" />
      <FormScrollView>
        <EmptyState
          icon="alert-outline"
          tone="warning"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.crash.action'), icon: 'refresh', onPress: onRestart }}
        />
      </FormScrollView>
    </Screen>
  );
}
