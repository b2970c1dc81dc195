import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { CardSectionList } from '../../../components/CardSectionList';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';
import { RecordRow } from '../../../components/records/RecordRow';
import { getEntityTitle } from '../../../entities/labels';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { useAreRecordsLoaded } from '../../../hooks/useRecords';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { useSearchSections } from '../hooks/useSearchSections';
import { ShowMoreRow } from './ShowMoreRow';

/**
 * The matches of `query` in every list, grouped by type.
 * @param {{ query: string }} props
 */
export function SearchResults({ query }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openRecord } = useRecordNavigation();
  const isLoaded = useAreRecordsLoaded();
  const sections = useSearchSections(query).map((section) => ({
    ...section,
    title: getEntityTitle(section.key, t),
    trailing: (
      <AppText variant="bodySmall" color="textSecondary" style={styles.matchCount}>
        {t('home.search.matchCount', { count: section.matchCount })}
      </AppText>
    ),
    hasFooterRow: section.nextPageCount > 0,
  }));

  const renderFooter = ({ section }) =>
    section.hasFooterRow ? (
      <ShowMoreRow count={section.nextPageCount} onPress={section.showNextPage} />
    ) : null;

  if (!isLoaded) return <LoadingState style={styles.loading} />;
  return (
    <CardSectionList
      sections={sections}
      renderItem={({ item }) => <RecordRow record={item} onPress={() => openRecord(item)} />}
      renderSectionFooter={renderFooter}
      initialNumToRender={20}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          tone="neutral"
          title={t('records.noMatches.title')}
          message={t('common.noMatches', { query })}
          help={{ label: t('home.search.howItWorks'), topic: 'home.search' }}
        />
      }
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { paddingTop: spacing.xs },
  loading: { margin: spacing.lg },
  matchCount: { marginRight: spacing.xs },
}));
