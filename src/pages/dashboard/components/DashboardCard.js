import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { HelpButton } from '../../../components/HelpButton';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/**
 * A card with a title and a "?". Other props go to `Card`.
 * @param {{ title: string, helpTopic: string, trailing?: import('react').ReactNode }} props
 */
export function DashboardCard({ title, helpTopic, trailing, children, ...cardProps }) {
  const styles = useStyles();

  return (
    <Card {...cardProps} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="rowTitle" style={styles.title}>
            {title}
          </AppText>
          {trailing}
        </View>
        <HelpButton topic={helpTopic} />
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { paddingBottom: spacing.xs },
  header: { flexDirection: 'row', paddingLeft: spacing.lg, marginBottom: -spacing.xs },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: 14,
  },
  title: { flexShrink: 1 },
}));
