import { renderDashboardDocument } from '../../templates/dashboardTemplate';
import { toCalendarDate } from '../../utils/dates';
import { describePeriodDates, getHistoryWindowPeriod } from '../audit/auditSelection';
import { createPdfDocument } from '../files/createPdfDocument';
import { createGeneratedFact, createPageFrame } from '../reports/pageFrame';
import { computeDashboardFigures } from './dashboardFigures';
import { describeDashboard } from './describeDashboard';

/**
 * Saves the current dashboard to Documents as a one-page PDF. Needs loaded records.
 *
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @param {import('../reports/pageFrame').PrintContext} context
 * @returns {ReturnType<typeof createPdfDocument>}
 */
export function exportDashboard(client, context) {
  const today = toCalendarDate(client.adapters.clock.now());
  const figures = computeDashboardFigures(client, today);
  const title = context.t('dashboard.title');
  const periodFact = {
    label: context.t('dashboard.period'),
    value: describePeriodDates(getHistoryWindowPeriod(figures.historyMonths), today, context),
  };
  const factRows = [[periodFact, createGeneratedFact(client, context)]];
  const frame = createPageFrame(client, { title, factRows }, context);
  const html = renderDashboardDocument(frame, describeDashboard(figures, context));
  return createPdfDocument(client, { html, paperSize: frame.paperSize, title, kind: 'dashboard' });
}
