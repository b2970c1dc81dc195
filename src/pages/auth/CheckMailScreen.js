import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormScrollView } from '../../components/FormScrollView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSession, useSessionState } from '../../hooks/useSession';
import { SIGN_IN_CODE_LENGTH, signInWithCode } from '../../services/session/signIn';
import { CodeField } from './components/CodeField';
import { ExplanationCard } from './components/ExplanationCard';
import { LinkNotice } from './components/LinkNotice';
import { ResendButton } from './components/ResendButton';
import { StepHeader } from './components/StepHeader';
import { useStepStyles } from './styles/StepStyles';

export function CheckMailScreen() {
  const { t } = useTranslation();
  const styles = useStepStyles();
  const session = useSession();
  const email = useSessionState((state) => state.mailRequest?.email);

  const form = useRequestForm({
    defaultValues: { code: '' },
    fieldsByErrorCode: { invalid_token: 'code' },
    onSubmit: ({ code }) => signInWithCode(session, code),
  });
  const openLinkStep = {
    icon: 'email-open-outline',
    title: t('auth.checkMail.openLink'),
    description: t('auth.checkMail.openLinkDescription'),
  };

  return (
    <Screen
      header={
        <StepHeader
          title={t('auth.checkMail.title')}
          subtitle={t('auth.checkMail.subtitle', { email })}
          helpTopic="auth.checkMail"
        />
      }
    >
      <FormScrollView contentContainerStyle={styles.content}>
        <LinkNotice />
        <View>
          <ExplanationCard items={[openLinkStep]} />
          <SectionHeader
            title={t('auth.checkMail.codeTitle', { length: SIGN_IN_CODE_LENGTH })}
            helpTopic="auth.code"
          />
          <CodeField control={form.control} onComplete={form.submit} />
        </View>
        <ErrorNotice message={form.requestError} />
        <Button
          label={t('auth.checkMail.submit')}
          loading={form.isSubmitting}
          onPress={form.submit}
          style={styles.submit}
        />
        <ResendButton onSent={() => form.reset()} onError={form.showError} />
      </FormScrollView>
    </Screen>
  );
}
