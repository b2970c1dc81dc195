import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/**
 * Steps through a record's versions.
 * @param {{ index: number, count: number, caption: string, onChangeIndex: (index: number) => void }} props
 *   `index` 0 is the newest version.
 */
export function VersionStepper({ index, count, caption, onChangeIndex }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        color="primary"
        label={t('audit.version.older')}
        disabled={index === count - 1}
        onPress={() => onChangeIndex(index + 1)}
        style={styles.button}
      />
      <View accessible aria-live="polite" style={styles.texts}>
        <AppText variant="label" align="center">
          {t('audit.version.position', { position: count - index, total: count })}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary" align="center" numberOfLines={1}>
          {caption}
        </AppText>
      </View>
      <IconButton
        icon="chevron-right"
        color="primary"
        label={t('audit.version.newer')}
        disabled={index === 0}
        onPress={() => onChangeIndex(index - 1)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  button: { borderWidth: 1, borderColor: colors.fieldBorder },
}));
