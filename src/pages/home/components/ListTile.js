import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FittedText } from '../../../components/FittedText';
import { IconCircle } from '../../../components/IconCircle';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { useListTile } from '../hooks/useListTile';
import { ColorDots } from './ColorDots';

/** A preview of a list's records, shown in place of the word "records". */
const PREVIEWS_BY_ENTITY_TYPE = { color: <ColorDots /> };

/** @param {{ entityType: string, style?: object }} props */
export function ListTile({ entityType, style }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const { title, icon, tint, count, accessibilityLabel, openList } = useListTile(entityType);
  const preview = count > 0 && PREVIEWS_BY_ENTITY_TYPE[entityType];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      feedback="highlight"
      onPress={openList}
      style={[styles.tile, style]}
    >
      <IconCircle icon={icon} tint={tint} size={36} />
      <View style={styles.texts}>
        <FittedText variant="label" numberOfLines={2}>
          {title}
        </FittedText>
        <View style={styles.countRow}>
          <AppText variant="bodySmall" color="textSecondary">
            {preview ? formatNumber(count) : t('records.count', { count })}
          </AppText>
          {preview}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  tile: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  countRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
