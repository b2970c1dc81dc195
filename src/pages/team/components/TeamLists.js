import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { useMembership } from '../../../hooks/useSync';
import { useTeamStyles } from '../styles/TeamStyles';
import { InvitationSection } from './InvitationSection';
import { MemberSection } from './MemberSection';

/** @param {{ members: object[], invitations: object[] }} props */
export function TeamLists({ members, invitations }) {
  const { t } = useTranslation();
  const styles = useTeamStyles();
  const { isAdmin } = useMembership();
  const hasColleagues = members.length > 1 || invitations.length > 0;

  return (
    <>
      <MemberSection members={members} />
      {invitations.length > 0 && <InvitationSection invitations={invitations} />}
      {hasColleagues ? (
        <AppText variant="bodySmall" color="textSecondary" style={styles.footnote}>
          {t(isAdmin ? 'team.members.adminNote' : 'team.members.userNote')}
        </AppText>
      ) : (
        <EmptyState
          icon="account-multiple-plus-outline"
          title={t('team.members.emptyTitle')}
          message={t('team.members.emptyMessage')}
          help={{ label: t('team.members.howItWorks'), topic: 'team.invitations' }}
        />
      )}
    </>
  );
}
