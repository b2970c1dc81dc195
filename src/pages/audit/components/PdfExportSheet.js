import { useTranslation } from 'react-i18next';

import { usePdfExport } from '../../../hooks/usePdfExport';
import { exportAuditReport } from '../../../services/reports/auditReport';
import { ExportSheet } from './ExportSheet';

/** @param {{ visible: boolean, selection: import('../hooks/useAuditSelection').AuditSelection, onDismiss: () => void }} props */
export function PdfExportSheet(props) {
  const { t } = useTranslation();
  const exportTask = usePdfExport(async (client, context, signal) => {
    const pdf = await exportAuditReport(client, props.selection, context, signal);
    if (!signal.aborted) props.onDismiss();
    return pdf;
  });

  return (
    <ExportSheet
      {...props}
      exportTask={exportTask}
      icon="file-export-outline"
      title={t('reports.audit.action')}
      subtitle={t('reports.audit.destination')}
      helpTopic="audit.export"
      button={{
        icon: 'file-document-outline',
        label: t('reports.generate'),
        busyLabel: t('reports.generating'),
      }}
    />
  );
}
