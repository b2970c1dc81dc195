import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { OptionSheet } from '../../../components/OptionSheet';
import { SettingRow } from '../../../components/SettingRow';
import { NO_HEADER_INDEX } from '../../../services/import/createTable';
import { DEFAULT_ENCODING } from '../../../services/import/decodeText';
import { summarizeCells } from '../../../services/import/describePlan';
import { HEADER_SEARCH_ROW_COUNT } from '../../../services/import/detectLayout';
import { findEncodingSample } from '../../../services/import/readTable';
import { spacing } from '../../../styles/tokens';
import { useImportStyles } from '../styles/ImportStyles';

function listHeaderOptions(rows, t) {
  const candidateRows = rows.slice(0, Math.min(HEADER_SEARCH_ROW_COUNT, rows.length - 1));
  return [
    {
      value: NO_HEADER_INDEX,
      label: t('import.header.none'),
      description: t('import.header.noneDescription'),
    },
    ...candidateRows.map(({ line, cells }, index) => ({
      value: index,
      label: t('import.line', { line }),
      description: summarizeCells(cells),
    })),
  ];
}

/**
 * The chosen file, and how it is being read.
 * @param {{ flow: import('../hooks/useImportFlow').ImportFlow }} props
 */
export function FileCard({ flow }) {
  const { t } = useTranslation();
  const styles = useImportStyles();
  const [isHeaderSheetOpen, setIsHeaderSheetOpen] = useState(false);
  const { file, table, encoding } = flow;
  const headerOptions = listHeaderOptions(table.rows, t);
  const isOtherEncoding = encoding !== DEFAULT_ENCODING;
  const encodingSample = useMemo(
    () => isOtherEncoding && findEncodingSample(table.rows),
    [isOtherEncoding, table.rows],
  );

  return (
    <>
      <Card dividerInset={spacing.lg}>
        <ListRow
          leading={<IconCircle icon="file-delimited-outline" tone="success" />}
          title={file.name ?? t('import.file.unnamed')}
          subtitle={[
            t('import.rowCount', { count: table.dataRows.length }),
            t('import.columnCount', { count: table.columns.length }),
          ].join(' · ')}
        />
        <SettingRow
          label={t('import.header.label')}
          value={headerOptions.find(({ value }) => value === table.headerIndex).label}
          helpTopic="import.header"
          onPress={() => setIsHeaderSheetOpen(true)}
        />
        {isOtherEncoding && (
          <SettingRow
            label={t('import.encoding.label')}
            value={t(`import.encodings.${encoding}.name`)}
            helpTopic="import.encoding"
          />
        )}
      </Card>
      {Boolean(encodingSample) && (
        <Notice
          title={t('import.encoding.checkTitle', { text: summarizeCells([encodingSample]) })}
          message={t('import.encoding.checkMessage')}
          style={styles.followingCard}
        />
      )}
      <OptionSheet
        visible={isHeaderSheetOpen}
        title={t('import.header.label')}
        subtitle={t('import.header.question')}
        helpTopic="import.header"
        options={headerOptions}
        value={table.headerIndex}
        onSelect={(headerIndex) =>
          headerIndex !== table.headerIndex && flow.chooseHeader(headerIndex)
        }
        onDismiss={() => setIsHeaderSheetOpen(false)}
      />
    </>
  );
}
