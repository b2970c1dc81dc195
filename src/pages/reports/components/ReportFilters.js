import { Fragment, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ColorChip } from '../../../components/ColorChip';
import { Divider } from '../../../components/Divider';
import { OptionSheet } from '../../../components/OptionSheet';
import { RecordPickerSheet } from '../../../components/records/RecordPickerSheet';
import { SettingRow } from '../../../components/SettingRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { getFieldLabel } from '../../../entities/labels';
import { useFormatContext } from '../../../hooks/useFormatContext';
import { useRecord, useRecordsQuery } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { ANY_REFERENCE } from '../../../services/findRecords';
import { describeReferenceFilters, listReportYears } from '../../../services/reports/reportRecords';
import { spacing } from '../../../styles/tokens';

const HELP_TOPICS_BY_FIELD_NAME = { categoryId: 'reports.category', colorId: 'reports.color' };

/** @param {{ report: import('../hooks/useReport').Report }} props */
export function ReportFilters({ report }) {
  const { options, updateOptions } = report;
  const { t } = useTranslation();
  const referenceFilters = describeReferenceFilters(options, useFormatContext());

  return (
    <>
      {referenceFilters.map((filter) => (
        <Fragment key={filter.field.name}>
          <Divider inset={spacing.lg} />
          <ReferenceFilterRow report={report} {...filter} />
        </Fragment>
      ))}
      {options.year !== null && (
        <>
          <Divider inset={spacing.lg} />
          <YearRow value={options.year} onChange={(year) => updateOptions({ year })} />
        </>
      )}
      <Divider inset={spacing.lg} />
      <SwitchRow
        label={t('reports.includeInactive')}
        helpTopic="reports.includeInactive"
        checked={options.includesInactive}
        onChange={(includesInactive) => updateOptions({ includesInactive })}
      />
    </>
  );
}

function ReferenceFilterRow({ report: { options, updateOptions }, field, valueLabel }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const hex = useRecord(field.target, options[field.name])?.hex;
  const label = getFieldLabel(options.entityType, field.name, t);
  const helpTopic = HELP_TOPICS_BY_FIELD_NAME[field.name];

  return (
    <>
      <SettingRow
        aria-label={t('common.labelWithValue', { label, value: valueLabel })}
        label={label}
        value={hex ? undefined : valueLabel}
        trailing={hex && <ColorChip name={valueLabel} hex={hex} />}
        helpTopic={helpTopic}
        onPress={() => setIsOpen(true)}
      />
      <RecordPickerSheet
        visible={isOpen}
        title={label}
        helpTopic={helpTopic}
        entityType={field.target}
        includesInactive
        fixedOptions={[{ value: ANY_REFERENCE, label: t(`entities.${field.target}.all`) }]}
        value={options[field.name]}
        onSelect={(id) => updateOptions({ [field.name]: id })}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}

function YearRow({ value, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const years = useRecordsQuery(useCallback((client) => listReportYears(client, today), [today]));
  const label = t('reports.year');

  return (
    <>
      <SettingRow
        aria-label={t('common.labelWithValue', { label, value })}
        label={label}
        value={String(value)}
        helpTopic="reports.year"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={label}
        helpTopic="reports.year"
        options={years.map((year) => ({ value: year, label: String(year) }))}
        value={value}
        onSelect={onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
