const { createHash } = require('node:crypto');

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
/** 9:00 in Maine in winter, where the demo company is. */
const OPENING_HOUR_UTC = 14;
/** The lists were first filled before the default history window of 12 months. */
const SETUP_DAYS_AGO = 420;

/**
 * One step of the demo workspace's history.
 * @typedef {object} DemoEvent
 * @property {string} author a key of `DEMO_MEMBERS`, or `invoicing`
 * @property {number} timeMs when it was made
 * @property {number} [syncTimeMs] when it reached the server, if that was later
 * @property {string} [sourceApp]
 * @property {'create' | 'update' | 'delete'} action
 * @property {string} entityType
 * @property {string} entityId
 * @property {object} newValues
 * @property {object} [oldValues] what the author saw, if that was outdated
 */

/**
 * @param {string} entityType
 * @param {string} key the record's first code, number or name
 * @returns {string} the same UUID in every run
 */
function getDemoId(entityType, key) {
  const hash = createHash('sha256').update(`${entityType}:${key}`).digest('hex');
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

/**
 * @param {number} daysAgo at least 1
 * @param {number} [minutesAfterOpening]
 * @returns {number} epoch milliseconds
 */
function getOfficeTime(daysAgo, minutesAfterOpening = 0) {
  return new Date(Date.now() - daysAgo * DAY_MS).setUTCHours(
    OPENING_HOUR_UTC,
    minutesAfterOpening,
    (minutesAfterOpening * 7) % 60,
    0,
  );
}

/** @returns {number} epoch milliseconds */
function getRecentTime(minutesAgo) {
  return Date.now() - minutesAgo * MINUTE_MS;
}

/** @returns {DemoEvent} */
function buildCreateEvent(origin, entityType, newValues) {
  const key = newValues.code ?? newValues.number ?? newValues.name ?? newValues.title;
  return {
    ...origin,
    action: 'create',
    entityType,
    entityId: getDemoId(entityType, key),
    newValues,
  };
}

/** @returns {DemoEvent} */
function buildUpdateEvent(origin, entityType, key, newValues) {
  return {
    ...origin,
    action: 'update',
    entityType,
    entityId: getDemoId(entityType, key),
    newValues,
  };
}

/** @returns {DemoEvent} */
function buildDeleteEvent(origin, entityType, key) {
  return { ...buildUpdateEvent(origin, entityType, key, { deleted: true }), action: 'delete' };
}

/** Returns the item at `index`, wrapping around. */
function getCyclicItem(items, index) {
  return items[index % items.length];
}

module.exports = {
  SETUP_DAYS_AGO,
  buildCreateEvent,
  buildDeleteEvent,
  buildUpdateEvent,
  getCyclicItem,
  getDemoId,
  getOfficeTime,
  getRecentTime,
};
