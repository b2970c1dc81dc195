import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppHeader } from '../../components/AppHeader';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TopicAreas } from './components/TopicAreas';
import { TopicResults } from './components/TopicResults';
import { useTopicCatalog } from './hooks/useTopicCatalog';

export function HelpScreen() {
  const { t } = useTranslation();
  const { topics, searchTopics } = useTopicCatalog();
  const [query, setQuery] = useState('');

  return (
    <Screen
      header={
        <AppHeader
          title={t('help.title')}
          subtitle={t('help.subtitle')}
          helpTopic="help.help"
          search={
            <SearchField
              placeholder={t('help.searchPlaceholder')}
              value={query}
              onChangeText={setQuery}
            />
          }
        />
      }
    >
      {query.trim() ? (
        <TopicResults
          topics={searchTopics(query)}
          query={query}
          onClearQuery={() => setQuery('')}
        />
      ) : (
        <TopicAreas topics={topics} />
      )}
    </Screen>
  );
}
