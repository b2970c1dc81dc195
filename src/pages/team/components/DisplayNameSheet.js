import { useTranslation } from 'react-i18next';

import { DisplayNameField } from '../../../components/DisplayNameField';
import { FormSheet } from '../../../components/FormSheet';
import { useRequestForm } from '../../../hooks/useRequestForm';
import { useMembership } from '../../../hooks/useSync';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { updateMember } from '../../../services/team/members';
import { useConfirmChange } from '../hooks/useTeamMutation';

/** @param {{ visible: boolean, onDismiss: () => void }} props */
export function DisplayNameSheet({ visible, onDismiss }) {
  const { t } = useTranslation();
  const client = useWorkspaceClient();
  const membership = useMembership();
  const confirmChange = useConfirmChange();

  const form = useRequestForm({
    defaultValues: { displayName: membership.displayName },
    resetKey: visible,
    async onSubmit({ displayName }) {
      await updateMember(client, client.session.user.id, { displayName: displayName.trim() });
      confirmChange(t('team.account.nameChanged'));
      onDismiss();
    },
  });

  return (
    <FormSheet
      visible={visible}
      onDismiss={onDismiss}
      title={t('team.account.changeName')}
      subtitle={t('team.account.changeNameSubtitle')}
      form={form}
      submitLabel={t('common.save')}
    >
      <DisplayNameField control={form.control} onSubmitEditing={form.submit} />
    </FormSheet>
  );
}
