import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { ColorChip } from '../../../components/ColorChip';
import { useMembership } from '../../../hooks/useSync';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { darkTheme, lightTheme } from '../../../styles/theme';
import { ThemeContext } from '../../../styles/useTheme';

/** In a narrower window, or with larger text, the chip needs the whole pane. */
const MIN_WIDTH_WITH_AVATAR = 350;

/**
 * The color as an avatar and a chip in both themes.
 * @param {{ control: import('react-hook-form').Control, hex: string }} props
 */
export function ColorPreview({ control, hex }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = useWatch({ control, name: 'name' }).trim() || t('colors.editor.unnamed');

  return (
    <Card style={styles.card}>
      <ThemeContext value={lightTheme}>
        <PreviewPane label={t('colors.editor.onLight')} name={name} hex={hex} />
      </ThemeContext>
      <ThemeContext value={darkTheme}>
        <PreviewPane label={t('colors.editor.onDark')} name={name} hex={hex} />
      </ThemeContext>
    </Card>
  );
}

function PreviewPane({ label, name, hex }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { displayName } = useMembership();
  const { width, fontScale } = useWindowDimensions();
  const hasAvatar = width / fontScale >= MIN_WIDTH_WITH_AVATAR;

  return (
    <View
      accessible
      role="img"
      aria-label={t('colors.editor.previewLabel', { background: label, name, hex })}
      style={styles.pane}
    >
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.samples}>
        {hasAvatar && <Avatar name={displayName} tint={hex} size={32} />}
        <ColorChip name={name} hex={hex} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { flexDirection: 'row', marginBottom: spacing.md },
  pane: {
    flex: 1,
    gap: 6,
    paddingTop: spacing.md,
    paddingRight: spacing.sm,
    paddingBottom: spacing.lg,
    paddingLeft: spacing.lg,
    backgroundColor: colors.surface,
  },
  samples: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
