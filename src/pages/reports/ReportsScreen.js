import { useTranslation } from 'react-i18next';

import { AppHeader } from '../../components/AppHeader';
import { FormScrollView } from '../../components/FormScrollView';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { MASTER_LIST_DEFINITIONS } from '../../entities';
import { getOptionLabel } from '../../entities/labels';
import { TINTS } from '../../entities/tints';
import { useAreRecordsLoaded, useSettings } from '../../hooks/useRecords';
import { ReportSection } from './components/ReportSection';
import { useScrollIntoView } from './hooks/useScrollIntoView';
import { useReportsStyles } from './styles/ReportsStyles';

/** One section for each family of lists. */
const SECTIONS = Object.entries(TINTS)
  .map(([name, tint]) => ({
    name,
    definitions: MASTER_LIST_DEFINITIONS.filter((definition) => definition.tint === tint),
  }))
  .filter(({ definitions }) => definitions.length > 0);

export function ReportsScreen() {
  const { t, i18n } = useTranslation();
  const styles = useReportsStyles();
  const isLoaded = useAreRecordsLoaded();
  const { scrollViewProps, scrollIntoView } = useScrollIntoView();
  const subtitle = t('reports.subtitle', {
    paperSize: getOptionLabel('settings', 'paperSize', useSettings().paperSize, t),
    language: getOptionLabel('settings', 'language', i18n.language, t),
  });

  return (
    <Screen
      header={
        <AppHeader title={t('reports.title')} subtitle={subtitle} helpTopic="reports.screen" />
      }
    >
      <FormScrollView {...scrollViewProps} contentContainerStyle={styles.content}>
        {isLoaded ? (
          SECTIONS.map((section) => (
            <ReportSection key={section.name} {...section} onExpanded={scrollIntoView} />
          ))
        ) : (
          <LoadingState style={styles.loading} />
        )}
      </FormScrollView>
    </Screen>
  );
}
