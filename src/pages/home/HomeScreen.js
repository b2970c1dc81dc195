import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppHeader } from '../../components/AppHeader';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SyncBadge } from '../../components/SyncBadge';
import { usePendingPhotoRecovery } from '../../hooks/useDocumentUpload';
import { useMembership } from '../../hooks/useSync';
import { HomeTiles } from './components/HomeTiles';
import { SearchResults } from './components/SearchResults';

export function HomeScreen() {
  const { t } = useTranslation();
  const { name } = useMembership();
  usePendingPhotoRecovery();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());

  return (
    <Screen
      header={
        <>
          <AppHeader
            navigationIcon="none"
            title={name}
            accessory={<SyncBadge />}
            helpTopic="home.screen"
            search={
              <SearchField
                placeholder={t('home.search.placeholder')}
                value={searchText}
                onChangeText={setSearchText}
              />
            }
          />
          <OfflineBanner />
        </>
      }
    >
      {query ? <SearchResults query={query} /> : <HomeTiles />}
    </Screen>
  );
}
