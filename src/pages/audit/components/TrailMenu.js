import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ActionSheet';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { verifyAuditTrail } from '../../../services/audit/verifyAuditTrail';
import { CsvExportSheet } from './CsvExportSheet';
import { PdfExportSheet } from './PdfExportSheet';
import { VerifySheet } from './VerifySheet';

/**
 * The Audit trail's menu, and the sheets that its actions open.
 * @param {{ visible: boolean, selection: import('../hooks/useAuditSelection').AuditSelection, onDismiss: () => void }} props
 */
export function TrailMenu({ visible, selection, onDismiss }) {
  const { t } = useTranslation();
  const client = useWorkspaceClient();
  const verification = useMutation({ mutationFn: () => verifyAuditTrail(client) });
  const [exportFormat, setExportFormat] = useState(null);
  const exportProps = { selection, onDismiss: () => setExportFormat(null) };
  const actions = [
    {
      icon: 'shield-check-outline',
      label: t('audit.verify.action'),
      description: t('audit.verify.description'),
      onPress: () => verification.mutate(),
    },
    {
      icon: 'file-export-outline',
      label: t('reports.audit.action'),
      description: t('reports.audit.description'),
      onPress: () => setExportFormat('pdf'),
    },
    {
      icon: 'file-delimited-outline',
      label: t('import.export.action'),
      description: t('import.export.auditDescription'),
      onPress: () => setExportFormat('csv'),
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
      <PdfExportSheet visible={exportFormat === 'pdf'} {...exportProps} />
      <CsvExportSheet visible={exportFormat === 'csv'} {...exportProps} />
      <VerifySheet verification={verification} />
    </>
  );
}
