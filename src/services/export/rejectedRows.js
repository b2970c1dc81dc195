import { forEachInSlices } from '../../utils/timeSlices';
import { describeProblem } from '../import/describePlan';

/**
 * Returns an import's rejected rows behind their line and reasons, to be corrected and imported.
 * @param {import('../import/types').Table} table
 * @param {import('../import/types').ImportPlan} plan
 * @param {import('i18next').TFunction} t
 * @returns {Promise<string[][]>}
 */
export async function createRejectedRows({ entityType, rows, headerIndex }, plan, t) {
  const formatProblem = (problem) => {
    const { reason, location } = describeProblem(entityType, problem, t);
    return location ? `${reason} (${location})` : reason;
  };
  const headers = rows[headerIndex]?.cells ?? [];

  const rejectedRows = [
    [t('import.rejectedFile.line'), t('import.rejectedFile.reason'), ...headers],
  ];
  await forEachInSlices(plan.rowsByStatus.rejected, ({ row, problems }) => {
    rejectedRows.push([String(row.line), problems.map(formatProblem).join('\n'), ...row.cells]);
  });
  return rejectedRows;
}
