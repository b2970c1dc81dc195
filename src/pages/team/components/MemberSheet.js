import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { FormSheet } from '../../../components/FormSheet';
import { Notice } from '../../../components/Notice';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRequestForm } from '../../../hooks/useRequestForm';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { updateMember } from '../../../services/team/members';
import { useConfirmChange } from '../hooks/useTeamMutation';
import { RoleField } from './RoleField';

/**
 * Changes a member's role, and offers to remove any member but the user.
 * @param {object} props
 * @param {import('../../../api/generated/types').components['schemas']['Member']} props.member
 * @param {boolean} props.isLastAdmin
 * @param {() => void} props.onRemove
 * @param {boolean} props.visible
 * @param {() => void} props.onDismiss
 */
export function MemberSheet({ member, isLastAdmin, onRemove, visible, onDismiss }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { isNarrow } = useWindowLayout();
  const client = useWorkspaceClient();
  const confirmChange = useConfirmChange();
  const isCurrentUser = member.userId === client.session.user.id;

  const form = useRequestForm({
    defaultValues: { role: member.role },
    resetKey: visible,
    async onSubmit({ role }) {
      if (role !== member.role) {
        await updateMember(client, member.userId, { role });
        confirmChange(t(`team.roles.${role}.assigned`, { name: member.displayName }));
      }
      onDismiss();
    },
  });

  return (
    <FormSheet
      visible={visible}
      onDismiss={onDismiss}
      leading={!isNarrow && <Avatar name={member.displayName} tone="primary" size={48} />}
      overline={t('team.members.joined', { date: formatInstant(member.joinedAt, 'medium') })}
      title={member.displayName}
      subtitle={member.email}
      form={form}
      submitLabel={t('common.save')}
      secondaryAction={
        isCurrentUser
          ? undefined
          : { variant: 'dangerText', label: t('team.members.remove'), onPress: onRemove }
      }
    >
      <RoleField control={form.control} mustStayAdmin={isLastAdmin} />
      {isLastAdmin && (
        <Notice tone="neutral" icon="lock-outline" message={t('team.members.lastAdmin')} />
      )}
    </FormSheet>
  );
}
