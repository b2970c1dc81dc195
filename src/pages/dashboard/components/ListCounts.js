import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { FittedText } from '../../../components/FittedText';
import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { Touchable } from '../../../components/Touchable';
import { getEntityDefinition } from '../../../entities';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { spacing } from '../../../styles/tokens';
import { DashboardCard } from './DashboardCard';

const ICON_SIZE = 32;
const DIVIDER_INSET = spacing.lg + ICON_SIZE + spacing.md;

/**
 * The number of records in each master list. A row opens its list.
 * @param {{ lists: import('../hooks/useDashboard').Dashboard['lists'], onLayout: Function }} props
 */
export function ListCounts({ lists: { title, items }, onLayout }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isNarrow } = useWindowLayout();
  const { openList } = useRecordNavigation();

  return (
    <DashboardCard title={title} helpTopic="dashboard.counts" onLayout={onLayout}>
      {items.map(({ entityType, label, countText, addedCount, addedText }, index) => {
        const { icon, tint } = getEntityDefinition(entityType);
        return (
          <Fragment key={entityType}>
            {index > 0 && <Divider inset={DIVIDER_INSET} />}
            <Touchable
              aria-label={t('dashboard.countLabel', { label, countText, addedText })}
              feedback="highlight"
              onPress={() => openList(entityType)}
              style={styles.row}
            >
              <IconCircle icon={icon} tint={tint} size={ICON_SIZE} />
              <View style={[styles.texts, !isNarrow && styles.textsInRow]}>
                <FittedText weight="medium" style={styles.label}>
                  {label}
                </FittedText>
                {addedCount > 0 && (
                  <AppText variant="caption" color="success">
                    {addedText}
                  </AppText>
                )}
              </View>
              <AppText variant="label" align="right" tabular style={!isNarrow && styles.count}>
                {countText}
              </AppText>
              <Icon name="chevron-right" size={18} color="outline" style={styles.chevron} />
            </Touchable>
          </Fragment>
        );
      })}
    </DashboardCard>
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
  textsInRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  count: { minWidth: 28 },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
}));
