import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterBar } from '../../../components/FilterBar';
import { Icon } from '../../../components/Icon';
import { DropdownChip } from '../../../components/records/RecordFilters';
import { ListFilterSheet } from './ListFilterSheet';
import { PeriodFilterSheet } from './PeriodFilterSheet';
import { UserFilterSheet } from './UserFilterSheet';
import { WarningsFilterSheet } from './WarningsFilterSheet';

/**
 * @typedef {object} FilterSheetProps
 * @property {boolean} visible
 * @property {() => void} onDismiss
 * @property {import('../../../services/audit/auditSelection').AuditSelection} selection
 * @property {import('../hooks/useAuditSelection').AuditSelectionState['updateSelection']} onChange
 */

const FILTERS = [
  { name: 'list', Sheet: ListFilterSheet, isApplied: ({ entityType }) => entityType !== null },
  { name: 'user', Sheet: UserFilterSheet, isApplied: ({ author }) => author !== null },
  { name: 'period', Sheet: PeriodFilterSheet, isApplied: ({ period }) => period.type !== 'all' },
  {
    name: 'warnings',
    leading: <Icon name="alert-outline" size={16} color="warning" />,
    Sheet: WarningsFilterSheet,
    isApplied: ({ isFlagged, hasConflicts }) => isFlagged || hasConflicts,
  },
];

/** @param {{ selectionState: import('../hooks/useAuditSelection').AuditSelectionState }} props */
export function TrailFilters({ selectionState: { selection, labels, updateSelection } }) {
  const { t } = useTranslation();
  const [openFilterName, setOpenFilterName] = useState(null);

  return (
    <>
      <FilterBar helpTopic="audit.filters">
        {FILTERS.map(({ name, leading, isApplied }) => (
          <DropdownChip
            key={name}
            label={t(`audit.filters.${name}`)}
            valueLabel={isApplied(selection) && labels[name]}
            leading={leading}
            onPress={() => setOpenFilterName(name)}
          />
        ))}
      </FilterBar>
      {FILTERS.map(({ name, Sheet }) => (
        <Sheet
          key={name}
          visible={openFilterName === name}
          onDismiss={() => setOpenFilterName(null)}
          selection={selection}
          onChange={updateSelection}
        />
      ))}
    </>
  );
}
