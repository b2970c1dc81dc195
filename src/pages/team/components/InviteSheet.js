import { useTranslation } from 'react-i18next';

import { EmailField } from '../../../components/EmailField';
import { FormSheet } from '../../../components/FormSheet';
import { Notice } from '../../../components/Notice';
import { useRequestForm } from '../../../hooks/useRequestForm';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { sendInvitation } from '../../../services/team/invitations';
import { useConfirmChange } from '../hooks/useTeamMutation';
import { RoleField } from './RoleField';

/** @param {{ visible: boolean, onDismiss: () => void }} props */
export function InviteSheet({ visible, onDismiss }) {
  const { t, i18n } = useTranslation();
  const client = useWorkspaceClient();
  const confirmChange = useConfirmChange();

  const form = useRequestForm({
    defaultValues: { email: '', role: 'user' },
    messagesByErrorCode: { service_unavailable: t('team.invitations.mailFailed') },
    async onSubmit(values) {
      const { email } = await sendInvitation(client, { ...values, language: i18n.language });
      confirmChange(t('team.invitations.sent', { email }));
      onDismiss();
      form.reset();
    },
  });

  return (
    <FormSheet
      visible={visible}
      onDismiss={onDismiss}
      title={t('team.invitations.invite')}
      form={form}
      submitLabel={t('team.invitations.send')}
    >
      <EmailField control={form.control} helpTopic="team.invitations" autoComplete="off" />
      <RoleField control={form.control} />
      <Notice tone="neutral" icon="eye-outline" message={t('team.invitations.dataNotice')} />
    </FormSheet>
  );
}
