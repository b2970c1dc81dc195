import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getFieldDefinition, getRecordLabel } from '../../entities';
import { getFieldLabel } from '../../entities/labels';
import { useRecord } from '../../hooks/useRecords';
import { ANY_REFERENCE } from '../../services/findRecords';
import { ColorDot } from '../ColorDot';
import { FilterChip } from '../FilterChip';
import { OptionSheet } from '../OptionSheet';
import { RecordPickerSheet } from './RecordPickerSheet';

const STATUSES = ['all', 'active', 'inactive', 'deleted'];
const REFERENCE_FILTERS = [
  { fieldName: 'categoryId', helpTopic: 'records.categoryFilter' },
  { fieldName: 'colorId', helpTopic: 'records.colorFilter' },
];

/** @typedef {{ list: import('../../hooks/useRecordList').RecordList }} FilterProps */

/**
 * The category and color filters, where the type has those fields, and the status filter.
 * @param {FilterProps} props
 */
export function RecordFilters({ list }) {
  return (
    <>
      {REFERENCE_FILTERS.filter(({ fieldName }) =>
        getFieldDefinition(list.entityType, fieldName),
      ).map((filter) => (
        <ReferenceFilter key={filter.fieldName} list={list} {...filter} />
      ))}
      <StatusFilter list={list} />
    </>
  );
}

/** Shows `valueLabel` instead of `label` while the filter is on. */
export function DropdownChip({ label, valueLabel, ...chipProps }) {
  const { t } = useTranslation();
  return (
    <FilterChip
      dropdown
      selected={Boolean(valueLabel)}
      label={valueLabel || label}
      aria-label={valueLabel ? t('common.labelWithValue', { label, value: valueLabel }) : label}
      {...chipProps}
    />
  );
}

function ReferenceFilter({ list, fieldName, helpTopic }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { target } = getFieldDefinition(list.entityType, fieldName);
  const label = getFieldLabel(list.entityType, fieldName, t);
  const value = list.filters[fieldName];
  const record = useRecord(target, value);
  const valueLabel = record ? getRecordLabel(record) : t(`entities.${target}.none`);

  return (
    <>
      <DropdownChip
        label={label}
        valueLabel={value !== ANY_REFERENCE && valueLabel}
        leading={record?.hex && <ColorDot hex={record.hex} size={10} />}
        onPress={() => setIsOpen(true)}
      />
      <RecordPickerSheet
        visible={isOpen}
        title={label}
        helpTopic={helpTopic}
        entityType={target}
        includesInactive
        fixedOptions={[{ value: ANY_REFERENCE, label: t(`entities.${target}.all`) }]}
        value={value}
        onSelect={(id) => list.updateFilters({ [fieldName]: id })}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}

/** @param {FilterProps} props */
export function StatusFilter({ list }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { status } = list.filters;

  return (
    <>
      <DropdownChip
        label={t('records.status.label')}
        valueLabel={status !== 'all' && t(`records.status.${status}`)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('records.status.label')}
        helpTopic="records.statusFilter"
        options={STATUSES.map((value) => ({
          value,
          label: t(`records.status.${value}`),
          description: t(`records.status.descriptions.${value}`),
        }))}
        value={status}
        onSelect={(value) => list.updateFilters({ status: value })}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
