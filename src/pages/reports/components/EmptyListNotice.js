import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/**
 * Replaces the options of a report whose list has no records.
 * @param {{ entityType: string }} props
 */
export function EmptyListNotice({ entityType }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openNewRecord } = useRecordNavigation();

  return (
    <Notice
      message={t('reports.emptyList')}
      action={{ label: t('common.add'), onPress: () => openNewRecord(entityType) }}
      style={styles.notice}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
}));
