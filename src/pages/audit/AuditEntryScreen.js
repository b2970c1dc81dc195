import { useTranslation } from 'react-i18next';

import { AppHeader } from '../../components/AppHeader';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FormScrollView } from '../../components/FormScrollView';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { EntryDetails } from './components/EntryDetails';
import { RestoreBar } from './components/RestoreBar';
import { useAuditEntry } from './hooks/useAuditEntry';

/** One entry, field by field. The route's params are its `EntryKey`. */
export function AuditEntryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { status, data, reload } = useAuditEntry(route.params);
  const sequence = data?.entry.sequence;

  return (
    <Screen
      header={
        <AppHeader
          title={t('audit.entry.title')}
          subtitle={sequence ? t('audit.entry.number', { sequence }) : undefined}
          helpTopic="audit.entry"
        />
      }
      footer={data && <RestoreBar entry={data.entry} />}
    >
      <FormScrollView>
        {status === 'loading' && <LoadingState rowCount={3} />}
        {status === 'failed' && <ErrorState message={t('audit.readFailed')} onRetry={reload} />}
        {data && <EntryDetails entry={data.entry} history={data.history} />}
        {data === null && (
          <EmptyState
            icon="file-question-outline"
            title={t('audit.entry.missingTitle')}
            message={t(
              route.params.sequence ? 'audit.entry.missingMessage' : 'audit.entry.replacedMessage',
            )}
            action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
          />
        )}
      </FormScrollView>
    </Screen>
  );
}
