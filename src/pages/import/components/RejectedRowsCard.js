import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { HelpButton } from '../../../components/HelpButton';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { useCsvExport } from '../../../hooks/useCsvExport';
import { createRejectedRows } from '../../../services/export/rejectedRows';

/**
 * Shares the rejected rows as a file. Other props go to `Card`.
 * @param {{ flow: import('../hooks/useImportFlow').ImportFlow }} props
 */
export function RejectedRowsCard({ flow, ...cardProps }) {
  const { t } = useTranslation();
  const { isExporting, startExport } = useCsvExport(t('import.rejectedFile.title'), () =>
    createRejectedRows(flow.table, flow.plan, t),
  );

  return (
    <Card {...cardProps}>
      <ListRow
        leading={<IconCircle icon="share-variant-outline" />}
        title={t('import.rejectedFile.action')}
        subtitle={t(isExporting ? 'import.export.preparing' : 'import.rejectedFile.description')}
        numberOfLines={2}
        control={<HelpButton topic="import.rejectedFile" />}
        onPress={startExport}
      />
    </Card>
  );
}
