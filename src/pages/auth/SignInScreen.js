import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/EmailField';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormScrollView } from '../../components/FormScrollView';
import { PasswordField } from '../../components/PasswordField';
import { useSessionState } from '../../hooks/useSession';
import { BrandHeader } from './components/BrandHeader';
import { EndedSessionNotice } from './components/EndedSessionNotice';
import { LinkNotice } from './components/LinkNotice';
import { OrDivider } from './components/OrDivider';
import { ServerSheet } from './components/ServerSheet';
import { SignInFooter } from './components/SignInFooter';
import { useSignInForm } from './hooks/useSignInForm';
import { useSignInStyles } from './styles/SignInStyles';

export function SignInScreen() {
  const { t } = useTranslation();
  const styles = useSignInStyles();
  const insets = useSafeAreaInsets();
  const serverUrl = useSessionState((state) => state.serverUrl);
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(false);
  const { form, sendMagicLink, isSendingMagicLink, openMailRequest } = useSignInForm();

  const openServerSheet = () => setIsServerSheetOpen(true);
  // A build without a default server asks for the address before any request.
  const requireServer = (action) => (serverUrl ? action : openServerSheet);

  return (
    <View style={styles.screen}>
      <FormScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <BrandHeader />
        <View style={styles.form}>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="headline">
              {t('auth.signIn.title')}
            </AppText>
            <Button
              variant="text"
              compact
              label={t('auth.signIn.forgotPassword')}
              onPress={requireServer(() => openMailRequest('resetPassword'))}
              style={styles.forgotPassword}
            />
          </View>
          <EndedSessionNotice />
          <LinkNotice />
          <EmailField
            control={form.control}
            helpTopic="auth.email"
            autoComplete="username"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <PasswordField
            control={form.control}
            name="password"
            label={t('auth.password')}
            enterKeyHint="go"
            onSubmitEditing={requireServer(form.submit)}
          />
          <ErrorNotice message={form.requestError} />
          <Button
            label={t('auth.signIn.submit')}
            loading={form.isSubmitting}
            onPress={requireServer(form.submit)}
            style={styles.submit}
          />
          <OrDivider />
          <Button
            variant="outlined"
            icon="email-fast-outline"
            label={t('auth.signIn.magicLink')}
            loading={isSendingMagicLink}
            onPress={requireServer(sendMagicLink)}
          />
          <SignInFooter
            serverUrl={serverUrl}
            onCreateAccount={requireServer(() => openMailRequest('createAccount'))}
            onChangeServer={openServerSheet}
          />
        </View>
      </FormScrollView>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ServerSheet visible={isServerSheetOpen} onDismiss={() => setIsServerSheetOpen(false)} />
    </View>
  );
}
