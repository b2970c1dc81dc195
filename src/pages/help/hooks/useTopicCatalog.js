import { useMemo } from 'react';

import { useFormatContext } from '../../../hooks/useFormatContext';
import { createTopicSearch } from '../topics/searchTopics';
import { TOPIC_GROUPS } from '../topics/topicGroups';
import { listTopics } from '../topics/topics';

/**
 * @typedef {import('../topics/topics').Topic
 *   & { group: import('../topics/topicGroups').TopicGroup, groupTitle: string }} CatalogTopic
 */

/** @returns {{ topics: CatalogTopic[], searchTopics: (query: string) => CatalogTopic[] }} */
export function useTopicCatalog() {
  const context = useFormatContext();

  return useMemo(() => {
    const topics = TOPIC_GROUPS.flatMap((group) =>
      group.prefixes
        .flatMap((prefix) => listTopics(prefix, context))
        .map((topic) => ({ ...topic, group, groupTitle: context.t(group.titleKey) })),
    );
    return { topics, searchTopics: createTopicSearch(topics) };
  }, [context]);
}
