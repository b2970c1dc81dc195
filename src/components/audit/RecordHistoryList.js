import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecordHistory } from '../../hooks/useAuditQuery';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { sizes } from '../../styles/tokens';
import { Divider } from '../Divider';
import { SettingRow } from '../SettingRow';
import { AuditRow } from './AuditRow';
import { HistoryDownloadNotice } from './HistoryDownloadNotice';
import { HistoryPlaceholder } from './HistoryPlaceholder';

const MAX_ROW_COUNT = 10;

/**
 * A record's newest entries and a link to its full history, for use inside a `Card`.
 * @param {{ entityType: string, id: string }} props
 */
export function RecordHistoryList({ entityType, id }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openHistory } = useRecordNavigation();
  const history = useRecordHistory(entityType, id);
  const { entries = [], isComplete } = history.data ?? {};

  return (
    <View>
      {isComplete === false && <HistoryDownloadNotice style={styles.notice} />}
      {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
        <Fragment key={entry.id}>
          <AuditRow entry={entry} hidesRecord timeStyle="medium" />
          <Divider inset={sizes.rowDividerInset} />
        </Fragment>
      ))}
      {entries.length === 0 ? (
        <HistoryPlaceholder history={history} compact />
      ) : (
        <SettingRow
          label={t('audit.history.open')}
          value={isComplete ? t('audit.entryCount', { count: entries.length }) : undefined}
          chevron
          onPress={() => openHistory({ entityType, id })}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  notice: { margin: spacing.lg, marginBottom: 0 },
}));
