import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { RecordRow } from '../../../components/records/RecordRow';
import { Tag } from '../../../components/Tag';
import { Touchable } from '../../../components/Touchable';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { useSettings } from '../../../hooks/useRecords';
import { findDefaultSettings } from '../../../services/colors/colorDefaults';
import { formatUsageCount } from '../../../services/colors/colorUsage';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/** Gives every row the result of one `useUsageCounts` call. */
export const UsageCountsContext = createContext(null);

/** A `RecordRow` with the color's hex, default badges and usage link. It takes the same props. */
export function ColorRow({ record, ...rowProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const usageCount = useContext(UsageCountsContext).get(record.id);
  const defaultSettings = findDefaultSettings(useSettings(), record.id);
  const isUsed = usageCount !== undefined;
  const usageText = formatUsageCount(usageCount, t);

  return (
    <RecordRow
      {...rowProps}
      record={record}
      subtitle={
        <View style={styles.details}>
          <AppText variant="bodySmall" color="textSecondary" tabular>
            {record.hex}
          </AppText>
          {defaultSettings.map((settingName) => (
            <Tag
              key={settingName}
              icon={record.active ? 'star' : 'star-off'}
              tone={record.active ? 'primary' : 'neutral'}
              label={t(`colors.defaultBadges.${settingName}`)}
            />
          ))}
        </View>
      }
      trailing={
        !isUsed && (
          <AppText variant="bodySmall" color="textSecondary">
            {usageText}
          </AppText>
        )
      }
      control={isUsed && <UsageLink color={record} text={usageText} />}
    />
  );
}

function UsageLink({ color, text }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openReferrers } = useRecordNavigation();

  return (
    <Touchable
      role="link"
      aria-label={t('common.labelWithValue', { label: color.name, value: text })}
      feedback="highlight"
      onPress={() => openReferrers(color)}
      style={styles.link}
    >
      <AppText variant="bodySmall" weight="medium" color="primary" style={styles.linkText}>
        {text}
      </AppText>
      <Icon name="chevron-right" size={16} color="primary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  link: {
    maxWidth: '35%',
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingRight: 10,
  },
  linkText: { flexShrink: 1 },
}));
