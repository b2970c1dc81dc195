import { describeEntry } from '../audit/describeEntry';

/** @typedef {import('../audit/describeValue').TextContext} TextContext */

const COLUMN_NAMES = ['number', 'made', 'received', 'author', 'record', 'changes'];
const LINE_BREAK = { text: '\n' };
const CHANGE_ARROW = { text: ' → ', style: 'muted' };

/** Joins `lines`, each a list of spans, into one cell. Falsy lines are dropped. */
function joinLines(lines) {
  return lines.filter(Boolean).flatMap((line, index) => (index > 0 ? [LINE_BREAK, ...line] : line));
}

function createInstantCell(instant, { formatInstant }) {
  return joinLines([
    [{ text: formatInstant(instant, 'medium') }],
    [{ text: formatInstant(instant, 'timeWithSeconds'), style: 'muted' }],
  ]);
}

function createFieldLines({ label, oldValue, newValue, isApplied, conflictText }, t) {
  const spans = [
    { text: `${t('audit.summaryLabel', { label })} `, style: 'muted' },
    oldValue && { text: oldValue.text, hex: oldValue.hex },
    oldValue && newValue && CHANGE_ARROW,
    newValue && { text: newValue.text, hex: newValue.hex, style: isApplied ? undefined : 'struck' },
    !isApplied && { text: ` ${t('reports.audit.notAppliedNote')}`, style: 'warning' },
  ];
  return [spans.filter(Boolean), conflictText && [{ text: conflictText, style: 'warning' }]];
}

/**
 * @param {TextContext['t']} t
 * @returns {{ label: string }[]}
 */
export function createAuditColumns(t) {
  return COLUMN_NAMES.map((name) => ({ label: t(`reports.audit.columns.${name}`) }));
}

/**
 * @param {import('../auditEntries').TrailEntry} entry
 * @param {TextContext} context
 * @returns {import('../../templates/types').Cell[]} One cell for each of `createAuditColumns`.
 */
export function createAuditRow(entry, context) {
  const { t, formatters } = context;
  const { title, code, typeName, eventLabel, fields, userName, appName, status, flagText } =
    describeEntry(entry, context);
  const isSynced = status === 'synced';

  return [
    isSynced ? [{ text: formatters.formatNumber(entry.sequence), style: 'muted' }] : [],
    createInstantCell(entry.at, formatters),
    isSynced
      ? createInstantCell(entry.receivedAt, formatters)
      : [{ text: t(`audit.statuses.${status}`), style: 'warning' }],
    joinLines([[{ text: userName }], [{ text: appName, style: 'muted' }]]),
    joinLines([
      [{ text: title, style: 'strong' }],
      [{ text: [typeName, code].filter(Boolean).join(' · '), style: 'muted' }],
    ]),
    joinLines([
      [{ text: eventLabel, style: 'strong' }],
      ...fields.flatMap((field) => createFieldLines(field, t)),
      flagText && [{ text: t('reports.audit.flagged', { reason: flagText }), style: 'warning' }],
    ]),
  ];
}
