import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FormScrollView } from '../../components/FormScrollView';
import { InvitationList } from '../../components/InvitationList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SignOutDialog } from '../../components/SignOutDialog';
import { ExplanationCard } from './components/ExplanationCard';
import { OrDivider } from './components/OrDivider';
import { StepHeader } from './components/StepHeader';
import { useStepStyles } from './styles/StepStyles';

const BENEFIT_ICONS = {
  lists: 'format-list-bulleted',
  history: 'history',
  offline: 'cloud-sync-outline',
};

/** Replaces Workspace setup for a user who has an invitation and no workspace. */
export function InvitationsScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStepStyles();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const benefits = Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => ({
    icon,
    title: t(`auth.invitations.benefits.${benefit}.title`),
    description: t(`auth.invitations.benefits.${benefit}.description`),
  }));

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
        <View>
          <SectionHeader title={t('auth.invitations.benefitsTitle')} />
          <ExplanationCard items={benefits} />
        </View>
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
