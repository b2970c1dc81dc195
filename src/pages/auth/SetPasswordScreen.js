import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormScrollView } from '../../components/FormScrollView';
import { Notice } from '../../components/Notice';
import { PasswordField } from '../../components/PasswordField';
import { Screen } from '../../components/Screen';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSession, useSessionState } from '../../hooks/useSession';
import { setPassword, skipPassword } from '../../services/session/account';
import { StepHeader } from './components/StepHeader';
import { useStepStyles } from './styles/StepStyles';

export function SetPasswordScreen() {
  const { t } = useTranslation();
  const styles = useStepStyles();
  const session = useSession();
  const email = useSessionState((state) => state.user?.email);

  const form = useRequestForm({
    defaultValues: { password: '' },
    messagesByErrorCode: { wrong_password: t('auth.setPassword.linkTooOld') },
    onSubmit: (request) => setPassword(session, request),
  });

  return (
    <Screen
      header={
        <StepHeader
          navigationIcon="none"
          title={t('auth.setPassword.title')}
          subtitle={t('auth.setPassword.subtitle')}
          helpTopic="auth.setPassword"
        />
      }
    >
      <FormScrollView contentContainerStyle={styles.content}>
        <Notice tone="success" title={t('auth.setPassword.confirmed')} message={email} />
        <PasswordField
          isNew
          control={form.control}
          name="password"
          label={t('auth.newPassword')}
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
        <ErrorNotice message={form.requestError} />
        <Button
          label={t('auth.setPassword.submit')}
          loading={form.isSubmitting}
          onPress={form.submit}
          style={styles.submit}
        />
        <Button
          variant="text"
          label={t('auth.setPassword.skip')}
          onPress={() => skipPassword(session)}
        />
      </FormScrollView>
    </Screen>
  );
}
