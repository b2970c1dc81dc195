import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/**
 * @typedef {object} DetailRowProps
 * @property {{ label: string, value: string }[]} details Shown side by side where they fit.
 * @property {{ icon: string, label: string, onPress: () => void }} [action]
 */

/** @param {DetailRowProps} props */
export function DetailRow({ details, action }) {
  const styles = useStyles();
  const { isNarrow, columnCount } = useWindowLayout();
  const isStacked = columnCount < details.length;

  return (
    <View style={[styles.row, !isStacked && styles.inlineRow]}>
      {details.map(({ label, value }) => (
        <View key={label} accessible style={[styles.detail, !isStacked && styles.inlineDetail]}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText selectable weight="medium">
            {value}
          </AppText>
        </View>
      ))}
      {action && isNarrow && <IconButton color="primary" {...action} style={styles.iconButton} />}
      {action && !isNarrow && <Button variant="tonal" compact {...action} style={styles.button} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 11 },
  inlineRow: { flexDirection: 'row' },
  detail: { gap: 2 },
  inlineDetail: { flex: 1 },
  iconButton: { alignSelf: 'center', margin: -spacing.sm },
  button: { maxWidth: '45%', alignSelf: 'center' },
}));
