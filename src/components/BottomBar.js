import { View } from 'react-native';

import { useBottomPadding } from '../hooks/useBottomPadding';
import { createThemedStyles } from '../styles/createThemedStyles';
import { AppText } from './AppText';
import { ContentColumn } from './ContentColumn';

/**
 * Holds a screen's main action. Pass it as the `footer` of `Screen`.
 * @param {{ note?: string, children: import('react').ReactNode }} props `note` is shown above.
 */
export function BottomBar({ note, children }) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <ContentColumn style={styles.content}>
        {Boolean(note) && (
          <AppText variant="bodySmall" color="textSecondary" align="center">
            {note}
          </AppText>
        )}
        {children}
      </ContentColumn>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  content: { maxWidth: sizes.maxContentWidth - 2 * spacing.lg, gap: 10 },
}));
