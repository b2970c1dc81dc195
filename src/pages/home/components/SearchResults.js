import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CardItem } from '../../../components/CardItem';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';
import { RecordRow } from '../../../components/records/RecordRow';
import { ScrollFade } from '../../../components/ScrollFade';
import { SectionHeader } from '../../../components/SectionHeader';
import { getEntityTitle } from '../../../entities/labels';
import { useBottomPadding } from '../../../hooks/useBottomPadding';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { useAreRecordsLoaded } from '../../../hooks/useRecords';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { sizes } from '../../../styles/tokens';
import { useSearchSections } from '../hooks/useSearchSections';
import { ShowMoreRow } from './ShowMoreRow';

/**
 * The matches of `query` in every list, grouped by type.
 * @param {{ query: string }} props
 */
export function SearchResults({ query }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomPadding(sizes.scrollFadeHeight);
  const { openRecord } = useRecordNavigation();
  const isLoaded = useAreRecordsLoaded();
  const sections = useSearchSections(query);

  const renderHeader = ({ section }) => (
    <SectionHeader
      title={getEntityTitle(section.key, t)}
      trailing={
        <AppText variant="bodySmall" color="textSecondary" style={styles.matchCount}>
          {t('home.search.matchCount', { count: section.matchCount })}
        </AppText>
      }
    />
  );
  const renderRecord = ({ item: record, index, section }) => (
    <CardItem isFirst={index === 0} isLast={index === section.matchCount - 1}>
      <RecordRow record={record} onPress={() => openRecord(record)} />
    </CardItem>
  );
  const renderFooter = ({ section }) =>
    section.nextPageCount > 0 ? (
      <ShowMoreRow count={section.nextPageCount} onPress={section.showNextPage} />
    ) : null;

  if (!isLoaded) return <LoadingState style={styles.loading} />;
  return (
    <>
      <SectionList
        sections={sections}
        renderSectionHeader={renderHeader}
        renderItem={renderRecord}
        renderSectionFooter={renderFooter}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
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
      <ScrollFade />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  loading: { margin: spacing.lg },
  matchCount: { marginRight: spacing.xs },
}));
