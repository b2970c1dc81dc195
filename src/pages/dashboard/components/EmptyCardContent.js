import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/**
 * Says that a card has nothing to show, and offers to add a record of `entityType`.
 * @param {{ entityType: string, message: string }} props
 */
export function EmptyCardContent({ entityType, message }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openNewRecord } = useRecordNavigation();

  return (
    <View style={styles.content}>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      <Button
        variant="tonal"
        compact
        icon="plus"
        label={t(`entities.${entityType}.add`)}
        onPress={() => openNewRecord(entityType)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  message: { flexGrow: 1, flexBasis: '40%' },
}));
