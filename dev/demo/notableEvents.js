const {
  buildCreateEvent,
  buildDeleteEvent,
  buildUpdateEvent,
  getDemoId,
  getOfficeTime,
  getRecentTime,
} = require('./events');
const { ACTIVITIES, PATRIOTS_DAY } = require('./referenceLists');
const { getWorkSessionOrigin } = require('./workSessions');

const PRICE_REVIEW_SESSION_INDEX = 16;

/** Work session index, entity type, record key, new values. */
const LIST_UPDATES = [
  [3, 'customer', 'C001', { notes: 'Deliveries at the back door, before 6 AM.' }],
  [7, 'breakTime', 'Afternoon break', { end: '15:15' }],
  [11, 'color', 'Lemon', { name: 'Hi-vis', hex: '#FFFF00' }],
  [19, 'customer', 'C001', { paymentTermId: getDemoId('paymentTerm', 'Net 30') }],
  [22, 'raise', 'Evening work', { value: 25 }],
  [25, 'color', 'Sand', { active: false }],
  [27, 'employee', 'E019', { categoryId: getDemoId('employeeCategory', 'Drivers') }],
  [31, 'customer', 'C001', { phone: '(207) 555-0142' }],
  [33, 'employee', 'E024', { active: false }],
  [35, 'resource', 'Van 3', { deleted: false }],
  [37, 'raise', 'Night call-out', { value: 1750 }],
];

const getOfficeOrigin = (author, ...time) => ({ author, timeMs: getOfficeTime(...time) });
const getRecentOrigin = (author, minutesAgo) => ({ author, timeMs: getRecentTime(minutesAgo) });

function buildListEvents() {
  const priceChanges = ACTIVITIES.slice(0, 9).map(({ code, defaultRateMinor }, index) => {
    const origin = getWorkSessionOrigin(PRICE_REVIEW_SESSION_INDEX, 330 + index * 2);
    return buildUpdateEvent(origin, 'activity', code, { defaultRateMinor: defaultRateMinor + 300 });
  });
  return [
    ...priceChanges,
    buildDeleteEvent(getWorkSessionOrigin(34, 380), 'resource', 'Van 3'),
    ...LIST_UPDATES.map(([sessionIndex, ...update]) =>
      buildUpdateEvent(getWorkSessionOrigin(sessionIndex, 380), ...update),
    ),
  ];
}

/** Not backdated: the server has just created the settings, and would supersede an older edit. */
function buildSettingsEvent(workspaceId) {
  return {
    ...getRecentOrigin('dana', 0),
    action: 'update',
    entityType: 'settings',
    entityId: workspaceId,
    oldValues: { addressFormat: 'streetFirst' },
    newValues: {
      addressFormat: 'streetFirstWithState',
      defaultCustomerCategoryId: getDemoId('customerCategory', 'Retail'),
      defaultCustomerColorId: getDemoId('color', 'Azure'),
      defaultEmployeeCategoryId: getDemoId('employeeCategory', 'Field crew'),
      defaultEmployeeColorId: getDemoId('color', 'Fern'),
    },
  };
}

/** Owen edits offline. Priya's later edit of the same field reaches the server first, and is kept. */
function buildConflictEvents() {
  const offlineOrigin = {
    ...getOfficeOrigin('owen', 2, 65),
    syncTimeMs: getOfficeTime(2, 400),
    oldValues: { phone: '(207) 555-0133' },
  };
  return [
    buildUpdateEvent(getOfficeOrigin('priya', 2, 190), 'customer', 'C032', {
      phone: '(207) 555-0188',
    }),
    buildUpdateEvent(offlineOrigin, 'customer', 'C032', {
      phone: '(207) 555-0181',
      notes: 'Park behind the boathouse.',
    }),
  ];
}

function buildRecentEvents() {
  const planningOrigin = { ...getRecentOrigin('owen', 86), sourceApp: 'planning' };
  return [
    buildDeleteEvent(getOfficeOrigin('marcus', 1, 151), 'paymentTerm', 'Net 90'),
    buildCreateEvent(getOfficeOrigin('priya', 1, 440), 'holiday', PATRIOTS_DAY),
    buildUpdateEvent(getRecentOrigin('marcus', 129), 'customer', 'C058', {
      colorId: getDemoId('color', 'Tangerine'),
      categoryId: getDemoId('customerCategory', 'Hospitality'),
      paymentTermId: getDemoId('paymentTerm', 'Net 30'),
      phone: '(207) 555-0170',
    }),
    buildUpdateEvent(planningOrigin, 'resource', 'Lift truck 2', { capacity: 3 }),
    buildUpdateEvent(getRecentOrigin('dana', 42), 'customer', 'C001', { city: 'York' }),
  ];
}

/**
 * The entries that show what the audit trail can do: a rename, a restore, a conflict, a flagged write.
 * @param {string} workspaceId
 * @returns {import('./events').DemoEvent[]}
 */
function buildNotableEvents(workspaceId) {
  return [
    ...buildListEvents(),
    buildSettingsEvent(workspaceId),
    ...buildConflictEvents(),
    ...buildRecentEvents(),
  ];
}

module.exports = { buildNotableEvents };
