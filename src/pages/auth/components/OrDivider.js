import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/** Separates two alternative actions. */
export function OrDivider() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <View style={styles.line} />
      <AppText variant="bodySmall" color="textSecondary">
        {t('auth.or')}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { minHeight: spacing.xxl, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.fieldBorder },
}));
