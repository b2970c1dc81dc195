import { useTranslation } from 'react-i18next';

import { getEntityDefinition } from '../../entities';
import { EmptyState } from '../EmptyState';

/**
 * Says that a list has no records yet, or that none matches its search and filters.
 * @param {object} props
 * @param {import('../../hooks/useRecordList').RecordList} props.list
 * @param {() => void} props.onAdd
 * @param {object} [props.secondaryAction] `Button` props.
 * @param {object} [props.tertiaryAction] `Button` props.
 */
export function RecordListEmptyState({ list, onAdd, secondaryAction, tertiaryAction }) {
  const { t } = useTranslation();
  const { entityType, appliedQuery, hasFilters } = list;
  const { icon, tint } = getEntityDefinition(entityType);

  if (appliedQuery || hasFilters) {
    return (
      <EmptyState
        icon={hasFilters ? 'filter-outline' : 'magnify'}
        tint={tint}
        title={t('records.noMatches.title')}
        message={
          hasFilters
            ? t('records.noMatches.filtered')
            : t('common.noMatches', { query: appliedQuery })
        }
        action={{
          variant: 'tonal',
          label: t('records.noMatches.action'),
          onPress: list.clearCriteria,
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={icon}
      tint={tint}
      title={t('records.emptyTitle')}
      message={t(`entities.${entityType}.empty`)}
      action={{ icon: 'plus', label: t(`entities.${entityType}.add`), onPress: onAdd }}
      secondaryAction={secondaryAction}
      tertiaryAction={tertiaryAction}
      help={{ label: t(`entities.${entityType}.howItWorks`), topic: `${entityType}.list` }}
    />
  );
}
