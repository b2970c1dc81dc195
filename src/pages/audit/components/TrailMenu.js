import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ActionSheet';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { verifyAuditTrail } from '../../../services/audit/verifyAuditTrail';
import { VerifySheet } from './VerifySheet';

/**
 * The Audit trail's menu, and the sheets that its actions open.
 * @param {{ visible: boolean, onDismiss: () => void }} props
 */
export function TrailMenu({ visible, onDismiss }) {
  const { t } = useTranslation();
  const client = useWorkspaceClient();
  const verification = useMutation({ mutationFn: () => verifyAuditTrail(client) });
  const actions = [
    {
      icon: 'shield-check-outline',
      label: t('audit.verify.action'),
      description: t('audit.verify.description'),
      onPress: () => verification.mutate(),
    },
  ];

  return (
    <>
      <ActionSheet
        visible={visible}
        onDismiss={onDismiss}
        title={t('audit.title')}
        actions={actions}
      />
      <VerifySheet verification={verification} />
    </>
  );
}
