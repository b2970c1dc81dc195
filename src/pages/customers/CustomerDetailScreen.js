import { useTranslation } from 'react-i18next';

import { FormScrollView } from '../../components/FormScrollView';
import { Notice } from '../../components/Notice';
import { RecordEditorGate } from '../../components/records/RecordEditorGate';
import { RecordNotices } from '../../components/records/RecordNotices';
import { Screen } from '../../components/Screen';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useFailedItem, useRecord } from '../../hooks/useRecords';
import { ContactCard } from './components/ContactCard';
import { CustomerHeader } from './components/CustomerHeader';
import { CustomerTabs } from './components/CustomerTabs';
import { useCustomerDetailStyles } from './styles/CustomerDetailStyles';

export function CustomerDetailScreen({ route: { params } }) {
  return (
    <RecordEditorGate entityType="customer" id={params.id} helpTopic="customers.detail">
      <CustomerDetail id={params.id} />
    </RecordEditorGate>
  );
}

function CustomerDetail({ id }) {
  const { t } = useTranslation();
  const styles = useCustomerDetailStyles();
  const customer = useRecord('customer', id);
  const failedItem = useFailedItem('customer', id);
  const { restoreRecord } = useRecordActions().actions;

  return (
    <Screen header={<CustomerHeader customer={customer} />}>
      <FormScrollView>
        {customer.deleted ? (
          <Notice
            tone="warning"
            icon="trash-can-outline"
            title={t('customers.deletedTitle')}
            action={{ label: t('records.actions.restore'), onPress: () => restoreRecord(customer) }}
            style={styles.stacked}
          />
        ) : (
          <RecordNotices record={customer} failedItem={failedItem} />
        )}
        <ContactCard customer={customer} style={styles.stacked} />
        <CustomerTabs customer={customer} />
      </FormScrollView>
    </Screen>
  );
}
