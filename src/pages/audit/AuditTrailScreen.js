import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppHeader } from '../../components/AppHeader';
import { EmptyState } from '../../components/EmptyState';
import { FormScrollView } from '../../components/FormScrollView';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useMembership, useOutbox, useSyncState } from '../../hooks/useSync';
import { TrailFilters } from './components/TrailFilters';
import { TrailList } from './components/TrailList';
import { TrailMenu } from './components/TrailMenu';
import { useAuditFeed } from './hooks/useAuditFeed';
import { useAuditSelection } from './hooks/useAuditSelection';

/** The workspace's whole audit trail, which only admins open. */
export function AuditTrailScreen() {
  const { t } = useTranslation();
  if (useMembership().isAdmin) return <AuditTrail />;

  return (
    <Screen header={<AppHeader title={t('audit.title')} helpTopic="audit.trail" />}>
      <FormScrollView>
        <EmptyState
          icon="shield-account-outline"
          title={t('audit.trail.adminTitle')}
          message={t('audit.trail.adminMessage')}
          help={{ label: t('audit.trail.howItWorks'), topic: 'audit.trail' }}
        />
      </FormScrollView>
    </Screen>
  );
}

function AuditTrail() {
  const { t } = useTranslation();
  const selectionState = useAuditSelection();
  const { selection, filter, updateSelection } = selectionState;
  const trail = useAuditFeed(filter);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const count = useSyncState((state) => state.checkpoint.latestSequence) + useOutbox().length;
  // The number of matches is known only once the search has reached the oldest entry.
  const matchCount = trail.status === 'complete' ? trail.entries.length : count;

  return (
    <Screen
      header={
        <AppHeader
          title={t('audit.title')}
          subtitle={t(matchCount < count ? 'audit.matchCount' : 'audit.entryCount', {
            count,
            matchCount,
          })}
          helpTopic="audit.trail"
          actions={[
            {
              icon: 'dots-vertical',
              label: t('common.moreActions'),
              onPress: () => setIsMenuOpen(true),
            },
          ]}
          search={
            <SearchField
              placeholder={t('audit.search')}
              value={selection.query}
              onChangeText={(query) => updateSelection({ query })}
            />
          }
        />
      }
    >
      <TrailFilters selectionState={selectionState} />
      <TrailList trail={trail} selectionState={selectionState} />
      <TrailMenu
        visible={isMenuOpen}
        selection={selection}
        onDismiss={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}
