import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppHeader } from '../../../components/AppHeader';
import { AppMark } from '../../../components/AppMark';
import { AppText } from '../../../components/AppText';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/** The header of Sign-in: the app's mark, name and tagline. */
export function BrandHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShort } = useWindowLayout();

  // The full header would push the Sign in button out of view.
  if (isShort) {
    return (
      <AppHeader navigationIcon="none" title={t('common.appName')} helpTopic="auth.signIn">
        <View style={styles.compactBrand}>
          <AppMark onBlue size={48} />
          <AppText variant="input" color="onHeaderSecondary" style={styles.compactTagline}>
            {t('auth.signIn.tagline')}
          </AppText>
        </View>
      </AppHeader>
    );
  }
  return (
    <AppHeader navigationIcon="none" helpTopic="auth.signIn">
      <View style={styles.brand}>
        <AppMark onBlue />
        <AppText role="heading" variant="display" color="onHeader" style={styles.name}>
          {t('common.appName')}
        </AppText>
        <AppText variant="input" color="onHeaderSecondary" align="center" style={styles.tagline}>
          {t('auth.signIn.tagline')}
        </AppText>
      </View>
    </AppHeader>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  brand: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xxl },
  name: { marginTop: spacing.lg },
  tagline: { maxWidth: 220, marginTop: 6 },
  compactBrand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  compactTagline: { flex: 1 },
}));
