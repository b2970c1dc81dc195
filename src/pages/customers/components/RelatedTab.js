import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { EmptyState } from '../../../components/EmptyState';
import { HelpButton } from '../../../components/HelpButton';
import { useSettings } from '../../../hooks/useRecords';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { RelatedGroup } from './RelatedGroup';

/** @param {{ related: ReturnType<typeof import('../../../services/relatedRecords').listRelatedRecords> }} props */
export function RelatedTab({ related: { groups, hiddenCount } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { historyMonths } = useSettings();
  const notes = [
    historyMonths === null
      ? t('customers.related.allHistory')
      : t('customers.related.window', { count: historyMonths }),
    hiddenCount > 0 && t('customers.related.hidden', { count: hiddenCount }),
  ];

  return (
    <View>
      {groups.map((group) => (
        <RelatedGroup key={group.entityType} group={group} />
      ))}
      {groups.length === 0 && (
        <>
          <EmptyState
            compact
            icon="receipt-text-outline"
            title={t('customers.related.emptyTitle')}
            message={t('customers.related.emptyMessage')}
          />
          <Divider />
        </>
      )}
      <View style={styles.footer}>
        <AppText variant="bodySmall" color="textSecondary" style={styles.notes}>
          {notes.filter(Boolean).join('\n')}
        </AppText>
        <HelpButton topic="customers.related" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  footer: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  notes: { flex: 1, paddingVertical: spacing.md },
}));
