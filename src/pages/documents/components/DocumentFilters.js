import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterBar } from '../../../components/FilterBar';
import { FilterChip } from '../../../components/FilterChip';
import { DropdownChip } from '../../../components/records/RecordFilters';
import { RecordPickerSheet } from '../../../components/records/RecordPickerSheet';
import { useRecord } from '../../../hooks/useRecords';
import { ANY_REFERENCE } from '../../../services/findRecords';

const ORIGINS = ['all', 'generated', 'uploaded'];

/** @param {{ list: import('../hooks/useDocumentList').DocumentList }} props */
export function DocumentFilters({ list: { filters, updateFilters, hasDeletedDocuments } }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const customer = useRecord('customer', filters.customerId);
  const hasCustomerFilter = filters.customerId !== undefined;
  const showsDeleted = filters.status === 'deleted';

  return (
    <FilterBar helpTopic="documents.filters">
      {ORIGINS.map((origin) => (
        <FilterChip
          key={origin}
          label={t(`documents.filters.${origin}`)}
          selected={filters.origin === origin}
          onPress={() => updateFilters({ origin })}
        />
      ))}
      <DropdownChip
        label={t('entities.customer.name')}
        valueLabel={hasCustomerFilter && (customer?.name ?? t('entities.customer.none'))}
        onPress={() => setIsPickerOpen(true)}
      />
      {(hasDeletedDocuments || showsDeleted) && (
        <FilterChip
          label={t('records.status.deleted')}
          selected={showsDeleted}
          onPress={() => updateFilters({ status: showsDeleted ? 'all' : 'deleted' })}
        />
      )}
      <RecordPickerSheet
        visible={isPickerOpen}
        title={t('entities.customer.name')}
        helpTopic="documents.customerFilter"
        entityType="customer"
        includesInactive
        fixedOptions={[{ value: ANY_REFERENCE, label: t('documents.filters.anyCustomer') }]}
        value={hasCustomerFilter ? filters.customerId : ANY_REFERENCE}
        onSelect={(id) => updateFilters({ customerId: id === ANY_REFERENCE ? undefined : id })}
        onDismiss={() => setIsPickerOpen(false)}
      />
    </FilterBar>
  );
}
