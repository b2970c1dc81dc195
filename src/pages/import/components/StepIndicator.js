import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { createThemedStyles } from '../../../styles/createThemedStyles';

const STAGES = ['file', 'columns', 'check', 'import'];
/** Each stage's name has a quarter of the header's width. */
const MAX_FONT_SCALE = 1.3;

/**
 * The four stages of an import, for the header.
 * @param {{ stage: string }} props
 */
export function StepIndicator({ stage }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = STAGES.indexOf(stage);
  const label = t('import.stageLabel', {
    position: currentIndex + 1,
    total: STAGES.length,
    name: t(`import.stages.${stage}`),
  });
  useAnnouncement(label);

  return (
    <View accessible role="img" aria-label={label} style={styles.stages}>
      {STAGES.map((name, index) => (
        <View key={name} style={styles.stage}>
          <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
          <AppText
            variant="caption"
            weight={index === currentIndex ? 'bold' : 'medium'}
            color={index === currentIndex ? 'onHeader' : 'onHeaderSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t(`import.stages.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  stages: { flexDirection: 'row', gap: 6, marginBottom: -spacing.xs },
  stage: { flex: 1, gap: 6 },
  bar: { height: 4, borderRadius: radii.full, backgroundColor: colors.headerPressed },
  reachedBar: { backgroundColor: colors.onHeader },
}));
