import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormScrollView } from '../../components/FormScrollView';
import { InvitationList } from '../../components/InvitationList';
import { Screen } from '../../components/Screen';
import { SignOutDialog } from '../../components/SignOutDialog';
import { OrDivider } from './components/OrDivider';
import { StepHeader } from './components/StepHeader';
import { useStepStyles } from './styles/StepStyles';

/** Replaces Workspace setup for a user who has an invitation and no workspace. */
export function InvitationsScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStepStyles();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Screen
      header={
        <StepHeader
          title={t('auth.invitations.title')}
          subtitle={t('auth.invitations.subtitle')}
          helpTopic="auth.invitations"
          onBack={() => setIsSignOutOpen(true)}
        />
      }
    >
      <FormScrollView contentContainerStyle={styles.content}>
        <InvitationList />
        <OrDivider />
        <Button
          variant="outlined"
          icon="plus"
          label={t('auth.invitations.createInstead')}
          onPress={() => navigation.navigate('WorkspaceSetup')}
        />
      </FormScrollView>
      <SignOutDialog visible={isSignOutOpen} onDismiss={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}
