import { useTranslation } from 'react-i18next';

import { useCsvExport } from '../../../hooks/useCsvExport';
import { useToday } from '../../../hooks/useToday';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { createAuditFilter } from '../../../services/audit/auditSelection';
import { waitForHistory } from '../../../services/audit/waitForHistory';
import { createAuditRows } from '../../../services/export/auditRows';
import { ExportSheet } from './ExportSheet';

/** @param {{ visible: boolean, selection: import('../hooks/useAuditSelection').AuditSelection, onDismiss: () => void }} props */
export function CsvExportSheet(props) {
  const { t } = useTranslation();
  const client = useWorkspaceClient();
  const today = useToday();
  const exportTask = useCsvExport(t('audit.title'), async (context, signal) => {
    await waitForHistory(client, signal);
    if (signal.aborted) return [];
    const filter = createAuditFilter(props.selection, today, context);
    const rows = await createAuditRows(client, filter, context);
    if (!signal.aborted) props.onDismiss();
    return rows;
  });

  return (
    <ExportSheet
      {...props}
      exportTask={exportTask}
      icon="file-delimited-outline"
      title={t('import.export.action')}
      subtitle={t('import.export.auditDestination')}
      helpTopic="import.auditExport"
      button={{
        icon: 'share-variant-outline',
        label: t('import.export.share'),
        busyLabel: t('import.export.preparing'),
      }}
    />
  );
}
