import { useDeferredValue, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { AppHeader } from '../../components/AppHeader';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormScrollView } from '../../components/FormScrollView';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { useFormatContext } from '../../hooks/useFormatContext';
import { usePdfExport } from '../../hooks/usePdfExport';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSettings } from '../../hooks/useRecords';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { describePeriod, getHistoryWindowPeriod } from '../../services/audit/auditSelection';
import { exportDashboard } from '../../services/dashboard/exportDashboard';
import { spacing } from '../../styles/tokens';
import { CategoryChart } from './components/CategoryChart';
import { ChangeChart } from './components/ChangeChart';
import { ListCounts } from './components/ListCounts';
import { MetricCards } from './components/MetricCards';
import { UpcomingHolidays } from './components/UpcomingHolidays';
import { useDashboard } from './hooks/useDashboard';
import { useDashboardStyles } from './styles/DashboardStyles';

export function DashboardScreen() {
  const { t } = useTranslation();
  const styles = useDashboardStyles();
  const { isNarrow } = useWindowLayout();
  const dashboard = useDashboard();
  const period = getHistoryWindowPeriod(useSettings().historyMonths);
  const subtitle = describePeriod(period, useFormatContext());
  const { isExporting, errorMessage, startExport } = usePdfExport(exportDashboard);
  const hasFigures = dashboard !== null && !dashboard.isEmpty;
  const exportButton = {
    label: t(isNarrow ? 'dashboard.exportShort' : 'dashboard.export'),
    'aria-label': t('dashboard.export'),
    loading: isExporting,
    onPress: startExport,
  };

  return (
    <Screen
      header={
        <AppHeader
          title={t('dashboard.title')}
          subtitle={subtitle}
          helpTopic="dashboard.screen"
          button={hasFigures ? exportButton : undefined}
        />
      }
    >
      <ErrorNotice message={errorMessage} style={styles.error} />
      {hasFigures ? (
        <DashboardCards dashboard={dashboard} />
      ) : (
        <FormScrollView>{dashboard ? <EmptyDashboard /> : <LoadingState />}</FormScrollView>
      )}
    </Screen>
  );
}

function DashboardCards({ dashboard }) {
  const styles = useDashboardStyles();
  const scrollViewRef = useRef(null);
  const listCountsOffsetRef = useRef(0);
  // The longest card starts below the first screenful, so it renders after the others.
  const lists = useDeferredValue(dashboard.lists, null);

  return (
    <FormScrollView ref={scrollViewRef} contentContainerStyle={styles.cards}>
      <MetricCards
        metrics={dashboard.metrics}
        onShowAllLists={() => scrollViewRef.current.scrollTo({ y: listCountsOffsetRef.current })}
      />
      <CategoryChart categories={dashboard.categories} />
      <ChangeChart changes={dashboard.changes} />
      <UpcomingHolidays holidays={dashboard.holidays} />
      {lists && (
        <ListCounts
          lists={lists}
          onLayout={({ nativeEvent }) => {
            listCountsOffsetRef.current = nativeEvent.layout.y - spacing.sm;
          }}
        />
      )}
    </FormScrollView>
  );
}

function EmptyDashboard() {
  const { t } = useTranslation();
  const { openNewRecord } = useRecordNavigation();

  return (
    <EmptyState
      icon="view-dashboard-outline"
      title={t('dashboard.empty.title')}
      message={t('dashboard.empty.message')}
      action={{
        icon: 'plus',
        label: t('entities.customer.add'),
        onPress: () => openNewRecord('customer'),
      }}
      help={{ label: t('dashboard.empty.howItWorks'), topic: 'dashboard.screen' }}
    />
  );
}
