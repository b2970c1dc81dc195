import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getFieldDefinition, getRecordLabel } from '../../entities';
import { usePagedList } from '../../hooks/usePagedList';
import { useRecordCounts, useRecords } from '../../hooks/useRecords';
import { useRecordSummary } from '../../hooks/useRecordSummary';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ColorChip } from '../ColorChip';
import { FileThumbnail } from '../files/FileThumbnail';
import { RadioRow } from '../RadioRow';
import { SearchField } from '../SearchField';
import { SheetList } from '../SheetList';
import { Swatch } from '../Swatch';

/** With more records, the sheet keeps its full height while a search narrows them. */
const MAX_COMPACT_RECORD_COUNT = 6;

/**
 * A searchable choice of one record. Other props go to `BottomSheet`.
 * @param {import('./referencePickers').PickerProps & { fixedOptions?: { value: string, label: string }[], includesInactive?: boolean }} props
 *   `fixedOptions` precede the option for no record. An inactive record is listed only while it is
 *   selected, unless `includesInactive` is set.
 */
export function RecordPickerSheet({ visible, title, helpTopic, ...optionProps }) {
  const { t } = useTranslation();
  const { entityType, onDismiss } = optionProps;
  const recordCount = useRecordCounts()[entityType] ?? 0;

  return (
    <BottomSheet
      visible={visible}
      title={title ?? t(`entities.${entityType}.choose`)}
      helpTopic={helpTopic}
      scrollable={false}
      tall={recordCount > MAX_COMPACT_RECORD_COUNT}
      onDismiss={onDismiss}
    >
      <RecordOptions {...optionProps} />
    </BottomSheet>
  );
}

function RecordOptions({
  entityType,
  value,
  defaultId,
  fixedOptions = [],
  includesInactive,
  onSelect,
  onCreate,
  onDismiss,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const name = query.trim();
  const records = useRecords(entityType, { query }).filter(
    (record) => includesInactive || record.active || record.id === value,
  );
  const listProps = usePagedList(records, query);
  const headerOptions = name
    ? []
    : [...fixedOptions, { value: null, label: t(`entities.${entityType}.none`) }];
  const labelFieldName = getFieldDefinition(entityType, 'name') ? 'name' : 'code';

  const getRadioProps = (optionValue) => ({
    selected: optionValue === value,
    style: styles.row,
    onPress() {
      onDismiss();
      onSelect(optionValue);
    },
  });

  return (
    <>
      <SearchField
        variant="sheet"
        placeholder={t(`entities.${entityType}.search`)}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <SheetList
        {...listProps}
        role="radiogroup"
        ListHeaderComponent={
          <>
            {headerOptions.map((option) => (
              <RadioRow key={option.label} label={option.label} {...getRadioProps(option.value)} />
            ))}
          </>
        }
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.message}>
            {name ? t('common.noMatches', { query: name }) : t(`entities.${entityType}.empty`)}
          </AppText>
        }
        renderItem={({ item }) => (
          <RecordOption
            record={item}
            isDefault={item.id === defaultId}
            {...getRadioProps(item.id)}
          />
        )}
      />
      {onCreate && (
        <Button
          variant="tonal"
          icon="plus"
          label={name ? t('records.picker.addNamed', { name }) : t(`entities.${entityType}.add`)}
          onPress={() => onCreate({ [labelFieldName]: name })}
          style={styles.createButton}
        />
      )}
    </>
  );
}

function RecordOption({ record, isDefault, ...radioProps }) {
  const { t } = useTranslation();
  const { summary, value, color } = useRecordSummary(record);
  const descriptionParts = [
    isDefault && t('records.tags.default'),
    !record.active && t('records.status.inactive'),
    value,
    summary,
  ];

  return (
    <RadioRow
      label={getRecordLabel(record)}
      description={descriptionParts.filter(Boolean).join(' · ')}
      leading={
        record.hex ? (
          <Swatch hex={record.hex} size={32} />
        ) : (
          'fileKey' in record && <FileThumbnail record={record} />
        )
      }
      trailing={color && <ColorChip name={color.name} hex={color.hex} />}
      {...radioProps}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  search: { marginHorizontal: spacing.xl, marginBottom: spacing.sm },
  row: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  message: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.lg },
  createButton: { marginHorizontal: spacing.xl, marginVertical: spacing.sm },
}));
