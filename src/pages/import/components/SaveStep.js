import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../../../components/audit/Footnote';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormScrollView } from '../../../components/FormScrollView';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { SettingRow } from '../../../components/SettingRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { countRowsToSave } from '../../../services/import/planImport';
import { ValidationError } from '../../../services/saveRecord';
import { spacing } from '../../../styles/tokens';
import { useImportStyles } from '../styles/ImportStyles';
import { RejectedRowsCard } from './RejectedRowsCard';
import { RunStatusCard } from './RunStatusCard';

/** @typedef {import('./FileStep').StepProps} StepProps */

/** @param {StepProps} props */
export function SaveStep({ flow }) {
  const { t } = useTranslation();
  const styles = useImportStyles();
  const { run, plan } = flow;
  const isComplete = run.status === 'complete';

  return (
    <FormScrollView contentContainerStyle={[styles.stack, !isComplete && styles.centered]}>
      <RunStatusCard run={run} rowCount={countRowsToSave(plan)} />
      {run.error && (
        <Notice
          tone="error"
          message={t(
            run.error instanceof ValidationError ? 'import.run.outdated' : 'errors.storage_failed',
          )}
        />
      )}
      {isComplete && <Totals plan={plan} />}
      {isComplete && plan.rowsByStatus.rejected.length > 0 && <RejectedRowsCard flow={flow} />}
      <Footnote leading={<Icon name="history" size={16} />} text={t('import.run.audited')} />
    </FormScrollView>
  );
}

function Totals({ plan }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const itemsByTotal = { ...plan.rowsByStatus, categories: plan.categoryDrafts };

  return (
    <Card dividerInset={spacing.lg}>
      {Object.entries(itemsByTotal)
        .filter(([, items]) => items.length > 0)
        .map(([name, items]) => (
          <SettingRow
            key={name}
            label={t(`import.run.totals.${name}`)}
            value={formatNumber(items.length)}
            valueColor={name === 'rejected' ? 'error' : 'textPrimary'}
          />
        ))}
    </Card>
  );
}

/** @param {StepProps} props */
export function SaveFooter({ flow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  switch (flow.run.status) {
    case 'running':
      return (
        <BottomBar note={t('import.run.keepOpen')}>
          <Button
            variant="tonal"
            icon="pause"
            label={t('import.run.stop')}
            onPress={flow.run.stopRun}
          />
        </BottomBar>
      );
    case 'complete':
      return (
        <BottomBar note={t('import.run.syncNote')}>
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </BottomBar>
      );
    default:
      return (
        <BottomBar note={t('import.run.resumeNote')}>
          <Button
            label={t('import.run.resume')}
            loading={flow.isBusy}
            onPress={() => flow.showPreview()}
          />
        </BottomBar>
      );
  }
}
