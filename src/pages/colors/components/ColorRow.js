import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { RecordRow } from '../../../components/records/RecordRow';
import { Tag } from '../../../components/Tag';
import { Touchable } from '../../../components/Touchable';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { useSettings } from '../../../hooks/useRecords';
import { findDefaultSettings } from '../../../services/colors/colorDefaults';
import { formatUsageCount } from '../../../services/colors/colorUsage';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/** No slop at the top, where a tap is meant for the row. */
const USAGE_HIT_SLOP = { bottom: 12, left: 8, right: 8 };

/** Gives every row the result of one `useUsageCounts` call. */
export const UsageCountsContext = createContext(null);

/** A `RecordRow` with the color's hex, usage link and default badges. It takes the same props. */
export function ColorRow({ record, accessibilityActions, onAccessibilityAction, ...rowProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openReferrers } = useRecordNavigation();
  const usageCount = useContext(UsageCountsContext).get(record.id);
  const defaultSettings = findDefaultSettings(useSettings(), record.id);
  // A screen reader treats the row as one element, so the link is also one of its actions.
  const usageActions =
    usageCount !== undefined ? [{ name: 'showUses', label: t('records.referrers.title') }] : [];

  return (
    <RecordRow
      {...rowProps}
      record={record}
      accessibilityActions={[...usageActions, ...accessibilityActions]}
      onAccessibilityAction={(event) =>
        event.nativeEvent.actionName === 'showUses'
          ? openReferrers(record)
          : onAccessibilityAction(event)
      }
      subtitle={
        <View style={styles.details}>
          <AppText variant="bodySmall" color="textSecondary" tabular style={styles.hex}>
            {record.hex}
          </AppText>
          <UsageLink count={usageCount} onPress={() => openReferrers(record)} />
        </View>
      }
      trailing={
        defaultSettings.length > 0 && (
          <View style={styles.badges}>
            {defaultSettings.map((settingName) => (
              <Tag
                key={settingName}
                icon={record.active ? 'star' : 'star-off'}
                tone={record.active ? 'primary' : 'neutral'}
                label={t(`colors.defaultBadges.${settingName}`)}
              />
            ))}
          </View>
        )
      }
    />
  );
}

function UsageLink({ count, onPress }) {
  const { t } = useTranslation();
  const text = formatUsageCount(count, t);

  if (count === undefined) {
    return (
      <AppText variant="bodySmall" color="textSecondary">
        {text}
      </AppText>
    );
  }
  return (
    <Touchable role="link" hitSlop={USAGE_HIT_SLOP} onPress={onPress}>
      <AppText variant="bodySmall" weight="medium" color="primary">
        {text}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  hex: { minWidth: 68 },
  badges: { maxWidth: '100%', alignItems: 'flex-end', gap: spacing.xs },
}));
