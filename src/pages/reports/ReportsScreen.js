import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppHeader } from '../../components/AppHeader';
import { Card } from '../../components/Card';
import { FormScrollView } from '../../components/FormScrollView';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { MASTER_LIST_DEFINITIONS } from '../../entities';
import { getOptionLabel } from '../../entities/labels';
import { TINTS } from '../../entities/tints';
import { useAreRecordsLoaded, useSettings } from '../../hooks/useRecords';
import { sizes } from '../../styles/tokens';
import { ReportItem } from './components/ReportItem';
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
          SECTIONS.map(({ name, definitions }) => (
            <View key={name}>
              <SectionHeader title={t(`reports.sections.${name}`)} />
              <Card dividerInset={sizes.rowDividerInset}>
                {definitions.map((definition) => (
                  <ReportItem
                    key={definition.entityType}
                    definition={definition}
                    isInitiallyExpanded={definition === MASTER_LIST_DEFINITIONS[0]}
                    onExpanded={scrollIntoView}
                  />
                ))}
              </Card>
            </View>
          ))
        ) : (
          <LoadingState style={styles.loading} />
        )}
      </FormScrollView>
    </Screen>
  );
}
