import { AppHeader } from '../../components/AppHeader';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SyncBadge } from '../../components/SyncBadge';
import { useMembership } from '../../hooks/useSync';
import { HomeTiles } from './components/HomeTiles';

export function HomeScreen() {
  const { name } = useMembership();

  return (
    <Screen
      header={
        <>
          <AppHeader
            navigationIcon="none"
            title={name}
            accessory={<SyncBadge />}
            helpTopic="home.screen"
          />
          <OfflineBanner />
        </>
      }
    >
      <HomeTiles />
    </Screen>
  );
}
