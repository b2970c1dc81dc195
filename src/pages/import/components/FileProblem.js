import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { OTHER_ENCODINGS } from '../../../services/import/decodeText';
import { IMPORT_LIMITS } from '../../../services/import/limits';
import { sizes } from '../../../styles/tokens';

const ICONS_BY_ERROR_CODE = {
  file_too_large: 'file-alert-outline',
  file_unreadable: 'file-alert-outline',
  no_rows: 'table-off',
  not_csv: 'file-question-outline',
  spreadsheet: 'file-table-outline',
  stray_quote: 'format-quote-open',
  too_many_columns: 'table-large',
  too_many_rows: 'table-large',
  wrong_encoding: 'alphabetical-variant',
};

const ICONS_BY_SPREADSHEET_APP = {
  excel: 'microsoft-excel',
  googleSheets: 'google-spreadsheet',
  numbers: 'apple',
};

/**
 * Says why the chosen file cannot be imported, and what to do about it.
 * @param {{ flow: import('../hooks/useImportFlow').ImportFlow }} props
 */
export function FileProblem({ flow }) {
  const { t } = useTranslation();
  const { fileError, encoding } = flow;
  const code = fileError.code in ICONS_BY_ERROR_CODE ? fileError.code : 'file_unreadable';
  const params = {
    ...IMPORT_LIMITS,
    ...fileError.params,
    encoding: t(`import.encodings.${encoding}.name`),
  };
  const title = t(`import.fileErrors.${code}.title`, params);
  useAnnouncement(title);

  return (
    <>
      <EmptyState
        icon={ICONS_BY_ERROR_CODE[code]}
        tone="warning"
        title={title}
        message={t(`import.fileErrors.${code}.message`, params)}
      />
      {code === 'spreadsheet' && <SaveAsCsvSteps />}
      {code === 'wrong_encoding' && (
        <EncodingChoices failedEncoding={encoding} onSelect={flow.chooseEncoding} />
      )}
    </>
  );
}

function SaveAsCsvSteps() {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('import.saveAsCsv.title')} helpTopic="import.file" />
      <Card dividerInset={sizes.rowDividerInset}>
        {Object.entries(ICONS_BY_SPREADSHEET_APP).map(([app, icon]) => (
          <ListRow
            key={app}
            leading={<IconCircle icon={icon} tone="success" />}
            title={t(`import.saveAsCsv.${app}.name`)}
            subtitle={t(`import.saveAsCsv.${app}.steps`)}
            numberOfLines={3}
          />
        ))}
      </Card>
    </>
  );
}

function EncodingChoices({ failedEncoding, onSelect }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('import.file.readAs')} helpTopic="import.encoding" />
      <Card dividerInset={sizes.rowDividerInset}>
        {OTHER_ENCODINGS.filter((encoding) => encoding !== failedEncoding).map((encoding) => (
          <ListRow
            key={encoding}
            leading={<IconCircle icon="format-letter-case" />}
            title={t(`import.encodings.${encoding}.name`)}
            subtitle={t(`import.encodings.${encoding}.description`)}
            numberOfLines={3}
            chevron
            onPress={() => onSelect(encoding)}
          />
        ))}
      </Card>
    </>
  );
}
