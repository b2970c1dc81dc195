import { useTranslation } from 'react-i18next';

import { AppHeader } from '../../components/AppHeader';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { REFERRER_DIVIDER_INSET, ReferrerRow } from '../../components/records/ReferrerRow';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { getRecordLabel } from '../../entities';
import { getUsedByText } from '../../entities/labels';
import { usePagedList } from '../../hooks/usePagedList';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRecord } from '../../hooks/useRecords';
import { useReferences } from '../../hooks/useReferences';

export function ReferrersScreen({ route }) {
  const { entityType, id } = route.params;
  const { t } = useTranslation();
  const { openRecord } = useRecordNavigation();
  const record = useRecord(entityType, id);
  const name = record && getRecordLabel(record);
  const { settingReferences, recordReferences } = useReferences(entityType, id);
  const references = settingReferences.concat(recordReferences);
  const listProps = usePagedList(references);

  return (
    <Screen
      header={
        <AppHeader
          title={t('records.referrers.title')}
          subtitle={name}
          helpTopic="records.referrers"
        />
      }
    >
      <CardList
        {...listProps}
        dividerInset={REFERRER_DIVIDER_INSET}
        initialNumToRender={16}
        keyExtractor={(reference) => `${reference.record.id}.${reference.fieldName}`}
        renderItem={({ item }) => <ReferrerRow reference={item} onOpen={openRecord} />}
        ListHeaderComponent={
          references.length > 0 && <SectionHeader title={getUsedByText(recordReferences, t)} />
        }
        ListEmptyComponent={
          <EmptyState
            icon="link-variant-off"
            tone="success"
            title={t('records.referrers.emptyTitle')}
            message={t('records.referrers.emptyMessage', { name })}
          />
        }
      />
    </Screen>
  );
}
