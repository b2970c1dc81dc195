import { useTranslation } from 'react-i18next';

import { useDocuments } from '../../../hooks/useDocuments';
import { useFormatters } from '../../../hooks/useFormatters';
import { useListCriteria } from '../../../hooks/useListCriteria';
import { usePagedList } from '../../../hooks/usePagedList';
import { useAreRecordsLoaded, useRecordCounts, useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { groupByCreationPeriod } from '../../../utils/dateGroups';

const DEFAULT_FILTERS = { origin: 'all', customerId: undefined, status: 'all' };

/** @typedef {ReturnType<typeof useDocumentList>} DocumentList */

/** Holds the search and filters of Documents, and returns the matches in sections, a page at a time. */
export function useDocumentList() {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const criteria = useListCriteria(DEFAULT_FILTERS);
  const { appliedQuery, filters, criteriaKey } = criteria;

  const documents = useDocuments({ query: appliedQuery, ...filters });
  const page = usePagedList(documents, criteriaKey);
  const totalCount = useRecordCounts().document ?? 0;
  const hasDeletedDocuments = useRecords('document', { status: 'deleted' }).length > 0;

  return {
    ...criteria,
    isLoaded: useAreRecordsLoaded(),
    sections: groupByCreationPeriod(page.data, useToday()).map((section) => ({
      ...section,
      title: t(`documents.sections.${section.key}`, {
        defaultValue: formatInstant(section.data[0].createdAt, 'monthYear'),
      }),
    })),
    showNextPage: page.onEndReached,
    matchCount: documents.length,
    totalCount,
    hasDeletedDocuments,
  };
}
