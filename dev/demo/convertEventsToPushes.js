const getSyncTime = (event) => event.syncTimeMs ?? event.timeMs;

function getOldValues({ action, newValues, oldValues }, record) {
  if (action === 'create') return {};
  if (action === 'delete') return record;
  const storedValues = Object.keys(newValues).map((field) => [field, record[field] ?? null]);
  return { ...Object.fromEntries(storedValues), ...oldValues };
}

/**
 * Orders events as they reached the server, derives each change's `oldValues` by replaying them, and
 * joins consecutive changes of one author.
 * @param {import('./events').DemoEvent[]} events
 * @returns {{ author: string, changes: object[] }[]}
 */
function convertEventsToPushes(events) {
  const recordsById = new Map();
  const pushes = [];

  for (const event of events.toSorted(
    (first, second) => getSyncTime(first) - getSyncTime(second),
  )) {
    const { author, action, entityType, entityId, newValues, sourceApp = 'registra' } = event;
    const record = recordsById.get(entityId) ?? { active: true };
    recordsById.set(entityId, { ...record, ...newValues });

    if (pushes.at(-1)?.author !== author) pushes.push({ author, changes: [] });
    pushes.at(-1).changes.push({
      action,
      entityType,
      entityId,
      oldValues: getOldValues(event, record),
      newValues,
      at: new Date(event.timeMs).toISOString(),
      sourceApp,
    });
  }
  return pushes;
}

module.exports = { convertEventsToPushes };
