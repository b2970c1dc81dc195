import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Tag } from '../../../components/Tag';
import { useMembership } from '../../../hooks/useSync';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { isLastAdmin, removeMember } from '../../../services/team/members';
import { sizes } from '../../../styles/tokens';
import { useOverlay } from '../hooks/useOverlay';
import { useTeamMutation } from '../hooks/useTeamMutation';
import { MemberSheet } from './MemberSheet';

const ROLE_TONES = { admin: 'primary', user: 'neutral' };

/** @param {{ members: import('../../../api/generated/types').components['schemas']['Member'][] }} props */
export function MemberSection({ members }) {
  const { t } = useTranslation();
  const client = useWorkspaceClient();
  const { isAdmin } = useMembership();
  const { item: selectedMember, openOverlay, getOverlayProps } = useOverlay();
  const removeDialogProps = getOverlayProps('remove');

  const removeMutation = useTeamMutation({
    sendRequest: (member) => removeMember(client, member.userId),
    getSuccessMessage: (member) => t('team.members.removed', { name: member.displayName }),
    onSettled: removeDialogProps.onDismiss,
  });

  return (
    <>
      <SectionHeader
        title={t('team.members.count', { count: members.length })}
        helpTopic="team.members"
      />
      <Card dividerInset={sizes.rowDividerInset}>
        {members.map((member) => (
          <ListRow
            key={member.userId}
            leading={<Avatar name={member.displayName} tone={ROLE_TONES[member.role]} />}
            title={member.displayName}
            subtitle={member.email}
            chevron={isAdmin}
            onPress={isAdmin ? () => openOverlay('member', member) : undefined}
          >
            <View style={styles.tags}>
              <Tag tone={ROLE_TONES[member.role]} label={t(`team.roles.${member.role}.name`)} />
              {member.userId === client.session.user.id && <Tag label={t('team.members.you')} />}
            </View>
          </ListRow>
        ))}
      </Card>
      {selectedMember && (
        <>
          <MemberSheet
            {...getOverlayProps('member')}
            member={selectedMember}
            isLastAdmin={isLastAdmin(members, selectedMember.userId)}
            onRemove={() => openOverlay('remove')}
          />
          <ConfirmDialog
            {...removeDialogProps}
            destructive
            icon="account-remove-outline"
            title={t('team.members.removeTitle', { name: selectedMember.displayName })}
            message={t('team.members.removeMessage')}
            confirmLabel={t('team.members.removeConfirm')}
            loading={removeMutation.isPending}
            onConfirm={() => removeMutation.mutate(selectedMember)}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginVertical: 2 },
});
