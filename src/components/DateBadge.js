import { View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { useTintColors } from '../hooks/useTintColors';
import { createThemedStyles } from '../styles/createThemedStyles';
import { parseCalendarDate } from '../utils/dates';
import { AppText } from './AppText';

/**
 * The month and day of a calendar date in a rounded square, which is grey without a `tint`.
 * @param {{ date: string, tint?: string }} props
 */
export function DateBadge({ date, tint }) {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { label, fill } = useTintColors(tint);

  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <AppText
        variant="caption"
        color={label}
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.month}
      >
        {formatDate(date, 'month')}
      </AppText>
      <AppText
        variant="rowTitle"
        weight="bold"
        color={label}
        allowFontScaling={false}
        style={styles.day}
      >
        {parseCalendarDate(date).getDate()}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  badge: {
    width: 40,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  month: { lineHeight: 14 },
  day: { lineHeight: 18 },
}));
