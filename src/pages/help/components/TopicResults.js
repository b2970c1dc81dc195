import { useTranslation } from 'react-i18next';

import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Tag } from '../../../components/Tag';
import { useHelp } from '../../../hooks/useHelp';

/**
 * The topics that match `query`.
 * @param {object} props
 * @param {import('../hooks/useTopicCatalog').CatalogTopic[]} props.topics
 * @param {string} props.query
 * @param {() => void} props.onClearQuery
 */
export function TopicResults({ topics, query, onClearQuery }) {
  const { t } = useTranslation();
  const { openHelp } = useHelp();

  return (
    <CardList
      data={topics}
      ListHeaderComponent={
        topics.length > 0 ? (
          <SectionHeader title={t('help.resultCount', { count: topics.length })} />
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title={t('help.noMatchesTitle')}
          message={t('common.noMatches', { query })}
          secondaryAction={{ label: t('help.allTopics'), onPress: onClearQuery }}
        />
      }
      renderItem={({ item: topic }) => (
        <ListRow
          title={topic.title}
          tag={topic.groupTitle !== topic.title && <Tag label={topic.groupTitle} />}
          subtitle={topic.description}
          leading={<IconCircle icon={topic.group.icon} tint={topic.group.tint} />}
          numberOfLines={2}
          chevron
          onPress={() => openHelp(topic.id)}
        />
      )}
    />
  );
}
