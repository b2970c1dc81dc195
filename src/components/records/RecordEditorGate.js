import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { getEntityName } from '../../entities/labels';
import { useAreRecordsLoaded, useRecord } from '../../hooks/useRecords';
import { AppHeader } from '../AppHeader';
import { EmptyState } from '../EmptyState';
import { FormScrollView } from '../FormScrollView';
import { LoadingState } from '../LoadingState';
import { Screen } from '../Screen';

/**
 * Renders an editor once the records have loaded and the record `id` exists, and remounts it when
 * the route's params name another record.
 * @param {{ entityType: string, id?: string, helpTopic?: string, children: import('react').ReactNode }} props
 */
export function RecordEditorGate({ entityType, id, helpTopic, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLoaded = useAreRecordsLoaded();
  const record = useRecord(entityType, id);
  if (isLoaded && (!id || record)) return <Fragment key={id ?? entityType}>{children}</Fragment>;

  return (
    <Screen
      header={
        <AppHeader
          navigationIcon="close"
          title={getEntityName(entityType, t)}
          helpTopic={helpTopic ?? `${entityType}.editor`}
        />
      }
    >
      <FormScrollView>
        {isLoaded ? (
          <EmptyState
            icon="file-question-outline"
            title={t('records.editor.missingTitle')}
            message={t('records.editor.missingMessage')}
            action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
          />
        ) : (
          <LoadingState />
        )}
      </FormScrollView>
    </Screen>
  );
}
