import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { AppText } from '../AppText';

/**
 * A centered remark below a list.
 * @param {{ leading: import('react').ReactNode, text: string }} props
 */
export function Footnote({ leading, text }) {
  const styles = useStyles();

  return (
    <View style={styles.footnote}>
      {leading}
      <AppText variant="bodySmall" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  footnote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.md,
  },
  text: { flexShrink: 1 },
}));
