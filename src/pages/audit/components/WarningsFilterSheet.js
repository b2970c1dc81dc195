import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/SwitchRow';
import { spacing } from '../../../styles/tokens';

/** @param {import('./TrailFilters').FilterSheetProps} props */
export function WarningsFilterSheet({ visible, onDismiss, selection, onChange }) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      visible={visible}
      onDismiss={onDismiss}
      title={t('audit.filters.warnings')}
      footer={<Button label={t('common.done')} onPress={onDismiss} />}
    >
      <Card outlined dividerInset={spacing.lg}>
        <SwitchRow
          label={t('audit.filters.onlyFlagged')}
          description={t('audit.filters.onlyFlaggedDescription')}
          helpTopic="audit.flaggedFilter"
          checked={selection.isFlagged}
          onChange={(isFlagged) => onChange({ isFlagged })}
        />
        <SwitchRow
          label={t('audit.filters.onlyConflicts')}
          description={t('audit.filters.onlyConflictsDescription')}
          helpTopic="audit.conflictsFilter"
          checked={selection.hasConflicts}
          onChange={(hasConflicts) => onChange({ hasConflicts })}
        />
      </Card>
    </BottomSheet>
  );
}
