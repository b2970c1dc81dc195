import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FormScrollView } from '../../../components/FormScrollView';
import { Notice } from '../../../components/Notice';
import { SectionHeader } from '../../../components/SectionHeader';
import { getFieldLabel } from '../../../entities/labels';
import { canIdentifyRows, listMissingFieldNames } from '../../../services/import/importFields';
import { spacing } from '../../../styles/tokens';
import { useImportStyles } from '../styles/ImportStyles';
import { ColumnRow } from './ColumnRow';
import { FieldSheet } from './FieldSheet';
import { FileCard } from './FileCard';
import { StepFooter } from './StepFooter';

/** @typedef {import('./FileStep').StepProps} StepProps */

const isUsed = (column) => column.fieldName !== null;

/** @param {StepProps} props */
export function ColumnsStep({ flow }) {
  const { t } = useTranslation();
  const styles = useImportStyles();
  const { entityType, table } = flow;
  // The column outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState({ column: table.columns[0], isOpen: false });
  const missingLabels = listMissingFieldNames(table).map((name) =>
    getFieldLabel(entityType, name, t),
  );

  const renderSection = (columns, { titleKey, helpTopic }) =>
    columns.length > 0 && (
      <>
        <SectionHeader title={t(titleKey, { total: columns.length })} helpTopic={helpTopic} />
        <Card dividerInset={spacing.lg}>
          {columns.map((column) => (
            <ColumnRow
              key={column.indexes[0]}
              entityType={entityType}
              column={column}
              onPress={() => setSheet({ column, isOpen: true })}
            />
          ))}
        </Card>
      </>
    );

  return (
    <FormScrollView>
      <FileCard flow={flow} />
      {missingLabels.length > 0 && (
        <Notice
          tone="warning"
          title={t('import.columns.missingTitle', { fields: missingLabels.join(', ') })}
          message={t(
            canIdentifyRows(table) ? 'import.columns.updatesOnly' : 'import.columns.missingMessage',
          )}
          style={styles.followingCard}
        />
      )}
      {renderSection(table.columns.filter(isUsed), {
        titleKey: 'import.columns.usedSection',
        helpTopic: 'import.fields',
      })}
      {renderSection(
        table.columns.filter((column) => !isUsed(column)),
        {
          titleKey: 'import.columns.unusedSection',
          helpTopic: 'import.unusedColumns',
        },
      )}
      <AppText variant="bodySmall" color="textSecondary" style={styles.footnote}>
        {t('import.columns.footnote')}
      </AppText>
      <FieldSheet
        visible={sheet.isOpen}
        table={table}
        column={sheet.column}
        onSelect={(fieldName) => flow.chooseField(sheet.column, fieldName)}
        onDismiss={() => setSheet({ ...sheet, isOpen: false })}
      />
    </FormScrollView>
  );
}

/** @param {StepProps} props */
export function ColumnsFooter({ flow }) {
  const { t } = useTranslation();
  const { table, isBusy } = flow;

  return (
    <StepFooter
      note={t('import.columns.summary', {
        usedCount: table.columns.filter(isUsed).length,
        count: table.columns.length,
      })}
      label={t(isBusy ? 'import.checking' : 'import.continue')}
      loading={isBusy}
      disabled={!canIdentifyRows(table)}
      onPress={flow.confirmColumns}
      onBack={() => flow.returnToStep('file')}
    />
  );
}
