import { AppHeader } from '../../../components/AppHeader';
import { AppText } from '../../../components/AppText';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { sizes } from '../../../styles/tokens';

/**
 * The header of a step between Sign-in and Home. Other props go to `AppHeader`.
 * @param {{ title: string, subtitle: string }} props
 */
export function StepHeader({ title, subtitle, ...headerProps }) {
  const styles = useStyles();
  const { isShort } = useWindowLayout();

  // The full header and the keyboard would leave no room for a field.
  if (isShort) {
    return (
      <AppHeader title={title} {...headerProps}>
        <AppText
          color="onHeaderSecondary"
          numberOfLines={3}
          maxFontSizeMultiplier={sizes.maxHeaderFontScale}
        >
          {subtitle}
        </AppText>
      </AppHeader>
    );
  }
  return (
    <AppHeader {...headerProps}>
      <AppText role="heading" variant="display" color="onHeader" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="input" color="onHeaderSecondary" numberOfLines={3} style={styles.subtitle}>
        {subtitle}
      </AppText>
    </AppHeader>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  title: { marginTop: spacing.xs },
  subtitle: { marginTop: 6, marginBottom: spacing.xs },
}));
