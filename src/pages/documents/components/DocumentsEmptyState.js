import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';

/** @param {{ list: import('../hooks/useDocumentList').DocumentList, onUpload: () => void }} props */
export function DocumentsEmptyState({
  list: { appliedQuery, hasFilters, clearCriteria },
  onUpload,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportsAction = {
    icon: 'file-chart-outline',
    label: t('documents.openReports'),
    onPress: () => navigation.navigate('Reports'),
  };

  if (appliedQuery || hasFilters) {
    return (
      <EmptyState
        icon={hasFilters ? 'filter-outline' : 'magnify'}
        title={t('records.noMatches.title')}
        message={
          hasFilters ? t('documents.noMatches') : t('common.noMatches', { query: appliedQuery })
        }
        action={{ variant: 'tonal', label: t('documents.showAll'), onPress: clearCriteria }}
      />
    );
  }
  return (
    <EmptyState
      icon="folder-outline"
      title={t('documents.emptyTitle')}
      message={t('entities.document.empty')}
      action={{ icon: 'tray-arrow-up', label: t('documents.actions.upload'), onPress: onUpload }}
      secondaryAction={reportsAction}
      help={{ label: t('entities.document.howItWorks'), topic: 'documents.list' }}
    />
  );
}
