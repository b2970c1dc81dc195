import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { SectionHeader } from '../../../components/SectionHeader';
import { usePagedList } from '../../../hooks/usePagedList';
import { countRowsToSave } from '../../../services/import/planImport';
import { useImportStyles } from '../styles/ImportStyles';
import { PreviewOptions } from './PreviewOptions';
import { PreviewRow } from './PreviewRow';
import { RejectedRowsCard } from './RejectedRowsCard';
import { STATUS_APPEARANCES } from './statusAppearances';
import { StatusTabs } from './StatusTabs';
import { StepFooter } from './StepFooter';

/** @typedef {import('./FileStep').StepProps} StepProps */

/** The preview opens on the rows that most need a look. */
const STATUSES_BY_PRIORITY = ['rejected', 'changed', 'new', 'unchanged'];

/** @param {StepProps} props */
export function PreviewStep({ flow }) {
  const { t } = useTranslation();
  const styles = useImportStyles();
  const { plan } = flow;
  const [chosenStatus, setChosenStatus] = useState(null);
  const status =
    chosenStatus ?? STATUSES_BY_PRIORITY.find((name) => plan.rowsByStatus[name].length > 0);
  const plannedRows = plan.rowsByStatus[status];
  const listProps = usePagedList(plannedRows, status);

  return (
    <CardList
      {...listProps}
      contentContainerStyle={styles.previewContent}
      keyExtractor={({ row }) => String(row.line)}
      renderItem={({ item }) => <PreviewRow plan={plan} plannedRow={item} />}
      ListHeaderComponent={
        <>
          <StatusTabs plan={plan} value={status} onChange={setChosenStatus} />
          <PreviewOptions flow={flow} />
          <SectionHeader
            title={t(`import.statuses.${status}.section`)}
            helpTopic={status === 'rejected' ? 'import.rejected' : 'import.matching'}
          />
          {status === 'rejected' && plannedRows.length > 0 && (
            <RejectedRowsCard flow={flow} style={styles.cardAboveList} />
          )}
        </>
      }
      ListEmptyComponent={
        <Card>
          <EmptyState
            compact
            icon={STATUS_APPEARANCES[status].icon}
            tone="neutral"
            title={t(`import.statuses.${status}.empty`)}
          />
        </Card>
      }
    />
  );
}

/** @param {StepProps & { disableGuard: () => void }} props */
export function PreviewFooter({ flow, disableGuard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = countRowsToSave(flow.plan);
  const rejectedCount = flow.plan.rowsByStatus.rejected.length;
  const sharedProps = { loading: flow.isBusy, onBack: () => flow.returnToStep('columns') };

  const closeScreen = () => {
    disableGuard();
    navigation.goBack();
  };

  if (count === 0) {
    return (
      <StepFooter
        {...sharedProps}
        note={t(rejectedCount > 0 ? 'import.preview.nothingValid' : 'import.preview.nothingToDo')}
        label={t('common.done')}
        onPress={closeScreen}
      />
    );
  }
  return (
    <StepFooter
      {...sharedProps}
      note={t(rejectedCount > 0 ? 'import.preview.rejectedNote' : 'import.preview.note', {
        count: rejectedCount,
      })}
      icon="tray-arrow-down"
      label={t('import.preview.confirm', { count })}
      onPress={flow.startImport}
    />
  );
}
