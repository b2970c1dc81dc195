import escapeHtml from 'escape-html';

import { lightColors as colors, opacity } from '../styles/tokens';
import { renderHeading } from './heading';
import { RULE_WIDTH } from './pageMetrics';
import { renderPages } from './pages';

const MAX_COLUMN_HEIGHT = 56;

// Every section has a bounded number of single-line rows, so the dashboard fits one page.
const DASHBOARD_CSS = `
h2 { display: flex; justify-content: space-between; margin-top: 18pt; padding-bottom: 6pt; border-bottom: ${RULE_WIDTH}pt solid ${colors.textPrimary}; font-size: 11pt; line-height: 14pt; }
h2 .muted { font-size: 9pt; font-weight: 400; }
.metrics, .halves, .columns, .row { display: flex; }
.metrics > *, .halves > *, .columns > *, .grow { flex: 1; min-width: 0; }
.metrics { gap: 10pt; }
.metric { padding: 10pt 12pt; border-radius: 8pt; background: ${colors.background}; }
.metric b { margin-right: 6pt; font-size: 20pt; line-height: 26pt; }
.added { color: ${colors.success}; }
.halves { gap: 28pt; }
.columns { align-items: flex-end; padding-top: 8pt; font-size: 8pt; text-align: center; white-space: nowrap; }
.column { width: 60%; max-width: 24pt; min-height: 1.5pt; margin: 1pt auto 3pt; border-radius: 3pt; background: ${colors.primary}; }
.columns > :not(:last-child) .column { opacity: ${opacity.disabled}; }
.row { height: 20pt; align-items: center; gap: 8pt; border-bottom: ${RULE_WIDTH}pt solid ${colors.divider}; white-space: nowrap; }
.category { width: 76pt; }
.bar { min-width: 2pt; height: 8pt; border: ${RULE_WIDTH}pt solid ${colors.textPrimary}26; border-radius: 3pt; }
.count { width: 36pt; font-weight: 700; text-align: right; }
.empty { padding-top: 6pt; color: ${colors.textSecondary}; }`;

function renderText(text, className) {
  return `<p class="${className}">${escapeHtml(text)}</p>`;
}

function renderMetric({ label, countText, addedCount, addedText }) {
  return `<div class="metric">${renderText(label, 'muted single-line')}
<p class="single-line"><b>${escapeHtml(countText)}</b> <span class="${addedCount > 0 ? 'added' : 'muted'}">${escapeHtml(addedText)}</span></p></div>`;
}

function renderChanges({ title, summary, columns }) {
  const columnsHtml = columns.map(
    ({ shortLabel, countText, ratio }) =>
      `<div>${renderText(countText, 'strong')}<div class="column" style="height:${ratio * MAX_COLUMN_HEIGHT}pt"></div>${renderText(shortLabel, 'muted')}</div>`,
  );
  return `<h2>${escapeHtml(title)}<span class="muted">${escapeHtml(summary)}</span></h2>
<div class="columns">${columnsHtml.join('')}</div>`;
}

function renderCategory({ label, countText, ratio, hex }) {
  const style = `width:${ratio * 100}%;background:${escapeHtml(hex ?? colors.outline)}`;
  return `${renderText(label, 'category single-line')}<div class="grow"><div class="bar" style="${style}"></div></div>${renderText(countText, 'count')}`;
}

function renderHoliday({ record, dateText }) {
  return renderText(record.name, 'grow single-line') + renderText(dateText, 'strong');
}

function renderListCount({ label, countText, addedCount, addedText }) {
  return [
    renderText(label, 'grow single-line'),
    addedCount > 0 ? renderText(addedText, 'added') : '',
    renderText(countText, 'count'),
  ].join('');
}

function renderSection({ title, items, emptyText }, renderItem) {
  const rows = items.map((item) => `<div class="row">${renderItem(item)}</div>`);
  const body = items.length > 0 ? rows.join('') : renderText(emptyText, 'empty');
  return `<h2>${escapeHtml(title)}</h2>${body}`;
}

/**
 * @param {import('./types').PageFrame} frame
 * @param {import('../services/dashboard/describeDashboard').Dashboard} dashboard
 * @returns {string} HTML.
 */
export function renderDashboardDocument(frame, { metrics, changes, categories, holidays, lists }) {
  const content = `${renderHeading(frame).html}
<div class="metrics">${metrics.map(renderMetric).join('')}</div>
${renderChanges(changes)}
<div class="halves">
<div>${renderSection(categories, renderCategory)}${renderSection(holidays, renderHoliday)}</div>
<div>${renderSection(lists, renderListCount)}</div>
</div>`;
  return renderPages(frame, [content], DASHBOARD_CSS);
}
