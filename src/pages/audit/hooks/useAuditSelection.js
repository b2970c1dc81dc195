import { useMemo, useState } from 'react';

import { useFormatContext } from '../../../hooks/useFormatContext';
import { useSettings } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import {
  createAuditFilter,
  describeSelection,
  getHistoryWindowPeriod,
  UNFILTERED_SELECTION,
} from '../../../services/audit/auditSelection';

/** @typedef {import('../../../services/audit/auditSelection').AuditSelection} AuditSelection */

/**
 * @typedef {object} AuditSelectionState
 * @property {AuditSelection} selection
 * @property {import('../../../services/auditEntries').AuditFilter} filter Stable until `selection` changes.
 * @property {ReturnType<typeof describeSelection>} labels
 * @property {boolean} isHistoryWindow Whether the period is the one from Settings.
 * @property {(values: Partial<AuditSelection>) => void} updateSelection
 */

/**
 * Holds the trail's search and filters. The period follows the history window until one is chosen.
 * @returns {AuditSelectionState}
 */
export function useAuditSelection() {
  const context = useFormatContext();
  const today = useToday();
  const { historyMonths } = useSettings();
  const [choices, setChoices] = useState({});

  return useMemo(() => {
    const defaultPeriod = getHistoryWindowPeriod(historyMonths);
    const selection = { ...UNFILTERED_SELECTION, period: defaultPeriod, ...choices };
    return {
      selection,
      filter: createAuditFilter(selection, today, context),
      labels: describeSelection(selection, context),
      isHistoryWindow:
        selection.period.type === 'months' && selection.period.count === historyMonths,
      updateSelection: (values) => setChoices((previous) => ({ ...previous, ...values })),
    };
  }, [choices, context, historyMonths, today]);
}
