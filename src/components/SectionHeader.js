import { View } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';
import { AppText } from './AppText';
import { HelpButton } from './HelpButton';

/**
 * The heading above a card or a group of fields. It includes the gap above and below.
 * @param {{ title: string, helpTopic?: string, trailing?: import('react').ReactNode, style?: object }} props
 */
export function SectionHeader({ title, helpTopic, trailing, style }) {
  const styles = useStyles();

  return (
    <View style={[styles.header, helpTopic && styles.headerWithHelp, style]}>
      <AppText
        role="heading"
        variant="bodySmall"
        weight="semibold"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing}
      {helpTopic && <HelpButton topic={helpTopic} style={styles.help} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.xs,
  },
  headerWithHelp: { minHeight: 44, paddingTop: spacing.sm, paddingBottom: 0 },
  title: { flex: 1 },
  help: { marginVertical: -6 },
}));
