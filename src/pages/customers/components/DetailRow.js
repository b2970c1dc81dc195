import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/**
 * @typedef {object} DetailRowProps
 * @property {{ label: string, value: string }[]} details Shown side by side.
 * @property {object} [action] `Button` props.
 */

/** @param {DetailRowProps} props */
export function DetailRow({ details, action }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {details.map(({ label, value }) => (
        <View key={label} accessible style={styles.detail}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText selectable weight="medium">
            {value}
          </AppText>
        </View>
      ))}
      {action && <Button variant="tonal" compact {...action} style={styles.button} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  detail: { flex: 1, gap: 2 },
  button: { maxWidth: '45%', alignSelf: 'center' },
}));
