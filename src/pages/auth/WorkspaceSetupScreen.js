import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { CompanyNameField } from '../../components/CompanyNameField';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DisplayNameField } from '../../components/DisplayNameField';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormScrollView } from '../../components/FormScrollView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SignOutDialog } from '../../components/SignOutDialog';
import { useAccountRefresh } from '../../hooks/useAccountRefresh';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { ModeOptions } from './components/ModeOptions';
import { RegionOptions } from './components/RegionOptions';
import { StepHeader } from './components/StepHeader';
import { useWorkspaceForm } from './hooks/useWorkspaceForm';
import { useStepStyles } from './styles/StepStyles';

export function WorkspaceSetupScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStepStyles();
  const form = useWorkspaceForm();
  const { dialogProps: discardDialogProps } = useDiscardGuard(form.formState.isDirty);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  useAccountRefresh();

  // Shown above the button, because the currency row may be scrolled out of view.
  const currencyError = form.formState.errors.currencyCode?.message;
  // As the first screen of a new account, the step before this one is Sign-in.
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : setIsSignOutOpen(true));

  return (
    <Screen
      header={
        <StepHeader
          title={t('auth.setup.title')}
          subtitle={t('auth.setup.subtitle')}
          helpTopic="auth.workspaceSetup"
          onBack={goBack}
        />
      }
      footer={
        <BottomBar>
          <ErrorNotice message={form.requestError ?? currencyError} />
          <Button
            label={t('auth.setup.submit')}
            loading={form.isSubmitting}
            onPress={form.submit}
          />
        </BottomBar>
      }
    >
      <FormScrollView>
        <View style={styles.fields}>
          <CompanyNameField
            control={form.control}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('displayName')}
          />
          <DisplayNameField control={form.control} />
        </View>
        <SectionHeader title={t('auth.setup.modeTitle')} helpTopic="settings.mode" />
        <ModeOptions control={form.control} />
        <SectionHeader title={t('auth.setup.regionTitle')} />
        <RegionOptions control={form.control} />
      </FormScrollView>
      <ConfirmDialog {...discardDialogProps} />
      <SignOutDialog visible={isSignOutOpen} onDismiss={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}
