import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordHistoryList } from '../../../components/audit/RecordHistoryList';
import { Card } from '../../../components/Card';
import { Tabs } from '../../../components/Tabs';
import { useDocuments } from '../../../hooks/useDocuments';
import { useRecordsQuery } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { listRelatedRecords } from '../../../services/relatedRecords';
import { DocumentsTab } from './DocumentsTab';
import { RelatedTab } from './RelatedTab';

/** @param {{ customer: import('../../../entities/types').EntityRecord }} props */
export function CustomerTabs({ customer }) {
  const { t } = useTranslation();
  const today = useToday();
  const [selectedTab, setSelectedTab] = useState('documents');
  const documents = useDocuments({ customerId: customer.id });
  const related = useRecordsQuery(
    useCallback((client) => listRelatedRecords(client, customer.id, today), [customer.id, today]),
  );
  const tabs = [
    { value: 'documents', label: t('customers.tabs.documents'), count: documents.length },
    { value: 'related', label: t('customers.tabs.related'), count: related.shownCount },
    { value: 'history', label: t('customers.tabs.history') },
  ];

  return (
    <Card>
      <Tabs tabs={tabs} value={selectedTab} onChange={setSelectedTab} />
      {selectedTab === 'documents' && <DocumentsTab customer={customer} documents={documents} />}
      {selectedTab === 'related' && <RelatedTab related={related} />}
      {selectedTab === 'history' && <RecordHistoryList entityType="customer" id={customer.id} />}
    </Card>
  );
}
