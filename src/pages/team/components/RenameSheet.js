import { useTranslation } from 'react-i18next';

import { CompanyNameField } from '../../../components/CompanyNameField';
import { FormSheet } from '../../../components/FormSheet';
import { useRequestForm } from '../../../hooks/useRequestForm';
import { useMembership } from '../../../hooks/useSync';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { renameWorkspace } from '../../../services/team/workspace';
import { useConfirmChange } from '../hooks/useTeamMutation';

/** @param {{ visible: boolean, onDismiss: () => void }} props */
export function RenameSheet({ visible, onDismiss }) {
  const { t } = useTranslation();
  const client = useWorkspaceClient();
  const membership = useMembership();
  const confirmChange = useConfirmChange();

  const form = useRequestForm({
    defaultValues: { name: membership.name },
    resetKey: visible,
    async onSubmit({ name }) {
      await renameWorkspace(client, name.trim());
      confirmChange(t('team.workspaces.renamed'));
      onDismiss();
    },
  });

  return (
    <FormSheet
      visible={visible}
      onDismiss={onDismiss}
      title={t('team.workspaces.rename')}
      subtitle={t('team.workspaces.renameSubtitle')}
      form={form}
      submitLabel={t('common.save')}
    >
      <CompanyNameField control={form.control} enterKeyHint="done" onSubmitEditing={form.submit} />
    </FormSheet>
  );
}
