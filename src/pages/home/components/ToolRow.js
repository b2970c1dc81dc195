import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMembership } from '../../../hooks/useSync';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { ToolButton } from './ToolButton';

/** The screens that work across all lists. It wraps when large text leaves no room for five. */
export function ToolRow() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isAdmin } = useMembership();
  const { isSmallPhone } = useWindowLayout();

  return (
    <View style={[styles.row, isSmallPhone && styles.wideRow]}>
      <ToolButton routeName="Documents" icon="folder-outline" label={t('home.tools.documents')} />
      <ToolButton routeName="Reports" icon="file-chart-outline" label={t('home.tools.reports')} />
      <ToolButton
        routeName="Dashboard"
        icon="view-dashboard-outline"
        label={t('home.tools.dashboard')}
      />
      {isAdmin && (
        <ToolButton routeName="AuditTrail" icon="history" label={t('home.tools.auditTrail')} />
      )}
      <ToolButton routeName="Settings" icon="cog-outline" label={t('home.tools.settings')} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.xs,
    marginBottom: 14,
  },
  wideRow: { marginHorizontal: -spacing.md },
}));
