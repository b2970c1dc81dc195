import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmailField } from '../../components/EmailField';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormScrollView } from '../../components/FormScrollView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useRequestForm } from '../../hooks/useRequestForm';
import { ExplanationCard } from './components/ExplanationCard';
import { LinkNotice } from './components/LinkNotice';
import { StepHeader } from './components/StepHeader';
import { useSendMail } from './hooks/useSendMail';
import { useStepStyles } from './styles/StepStyles';

const STEP_ICONS = {
  confirm: 'email-check-outline',
  password: 'lock-outline',
  workspace: 'office-building-outline',
};
const STEPS_BY_PURPOSE = {
  createAccount: ['confirm', 'password', 'workspace'],
  resetPassword: ['confirm', 'password'],
};

/** Serves "Create account" and "Forgot password", which both begin by proving the address. */
export function RequestMailScreen({ navigation, route }) {
  const { purpose } = route.params;
  const { t } = useTranslation();
  const styles = useStepStyles();
  const sendMail = useSendMail();

  const form = useRequestForm({
    defaultValues: { email: route.params.email },
    async onSubmit({ email }) {
      await sendMail({ email, purpose });
      navigation.navigate('CheckMail');
    },
  });
  const steps = STEPS_BY_PURPOSE[purpose].map((step) => ({
    icon: STEP_ICONS[step],
    title: t(`auth.requestMail.steps.${step}.title`),
    description: t(`auth.requestMail.steps.${step}.description`),
  }));

  return (
    <Screen
      header={
        <StepHeader
          title={t(`auth.requestMail.${purpose}.title`)}
          subtitle={t(`auth.requestMail.${purpose}.subtitle`)}
          helpTopic={`auth.${purpose}`}
        />
      }
    >
      <FormScrollView contentContainerStyle={styles.content}>
        <LinkNotice />
        <EmailField
          control={form.control}
          helpTopic="auth.email"
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
        <ErrorNotice message={form.requestError} />
        <Button
          icon="email-fast-outline"
          label={t('auth.requestMail.submit')}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
        <View>
          <SectionHeader title={t('auth.requestMail.stepsTitle')} />
          <ExplanationCard items={steps} />
        </View>
      </FormScrollView>
    </Screen>
  );
}
