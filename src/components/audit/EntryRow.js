import { View } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

/**
 * The layout of a change in a list: an icon, a title with its time, and lines below.
 * @param {object} props
 * @param {import('react').ReactNode} props.leading
 * @param {string} props.title
 * @param {string} props.time
 * @param {() => void} [props.onPress]
 */
export function EntryRow({ leading, title, time, onPress, style, children }) {
  const styles = useStyles();
  const { columnCount } = useWindowLayout();
  const Root = onPress ? Touchable : View;
  const pressProps = onPress && { onPress, feedback: 'highlight' };

  return (
    <Root {...pressProps} style={[styles.row, style]}>
      {leading}
      <View style={styles.lines}>
        <View style={[styles.titleLine, columnCount > 1 && styles.inlineTitleLine]}>
          <AppText variant="rowTitle" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="right" style={styles.time}>
            {time}
          </AppText>
        </View>
        {children}
      </View>
    </Root>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: 2 },
  titleLine: { alignItems: 'flex-start' },
  inlineTitleLine: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  title: { flexShrink: 1 },
  time: { flexShrink: 0, maxWidth: '60%', marginTop: 2 },
}));
