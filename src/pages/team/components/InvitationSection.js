import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ActionSheet';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatters } from '../../../hooks/useFormatters';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { sendInvitation, withdrawInvitation } from '../../../services/team/invitations';
import { sizes } from '../../../styles/tokens';
import { useOverlay } from '../hooks/useOverlay';
import { useTeamMutation } from '../hooks/useTeamMutation';

/** @param {{ invitations: import('../../../api/generated/types').components['schemas']['Invitation'][] }} props */
export function InvitationSection({ invitations }) {
  const { t, i18n } = useTranslation();
  const { formatInstant } = useFormatters();
  const client = useWorkspaceClient();
  const { item: selectedInvitation, openOverlay, getOverlayProps } = useOverlay();

  const resendMutation = useTeamMutation({
    sendRequest: (invitation) => sendInvitation(client, { ...invitation, language: i18n.language }),
    getSuccessMessage: ({ email }) => t('team.invitations.sent', { email }),
  });
  const withdrawMutation = useTeamMutation({
    sendRequest: ({ id }) => withdrawInvitation(client, id),
    getSuccessMessage: () => t('team.invitations.withdrawn'),
  });
  const actions = [
    {
      icon: 'email-fast-outline',
      label: t('team.invitations.resend'),
      description: t('team.invitations.resendDescription'),
      onPress: () => resendMutation.mutate(selectedInvitation),
    },
    {
      icon: 'email-remove-outline',
      tone: 'error',
      label: t('team.invitations.withdraw'),
      description: t('team.invitations.withdrawDescription'),
      onPress: () => withdrawMutation.mutate(selectedInvitation),
    },
  ];

  return (
    <>
      <SectionHeader title={t('team.invitations.title')} helpTopic="team.invitations" />
      <Card dividerInset={sizes.rowDividerInset}>
        {invitations.map((invitation) => (
          <ListRow
            key={invitation.id}
            leading={<IconCircle icon="email-outline" tone="neutral" />}
            title={invitation.email}
            subtitle={t('team.invitations.summary', {
              role: t(`team.roles.${invitation.role}.name`),
              date: formatInstant(invitation.expiresAt, 'monthDay'),
            })}
            numberOfLines={2}
            chevron
            onPress={() => openOverlay('menu', invitation)}
          />
        ))}
      </Card>
      {selectedInvitation && (
        <ActionSheet
          {...getOverlayProps('menu')}
          overline={t('team.invitations.invitedBy', { name: selectedInvitation.invitedByName })}
          title={t('team.invitations.menuTitle')}
          subtitle={selectedInvitation.email}
          helpTopic="team.invitations"
          actions={actions}
        />
      )}
    </>
  );
}
