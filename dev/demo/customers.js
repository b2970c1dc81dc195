const { buildAddress, buildEmail, buildPhoneNumber, buildStreet } = require('./contactDetails');
const { listCustomerNames } = require('./customerNames');
const {
  SETUP_DAYS_AGO,
  buildCreateEvent,
  buildUpdateEvent,
  getCyclicItem,
  getDemoId,
  getOfficeTime,
} = require('./events');
const { WORK_SESSION_COUNT, getWorkSessionOrigin } = require('./workSessions');

/** These were imported at set-up; the others were added during the year. */
const IMPORTED_CUSTOMER_COUNT = 217;
const EXEMPT_CATEGORIES = ['Public sector', 'Nonprofit'];
const PAYMENT_TERMS = ['Net 30', 'Net 14', 'Net 30', '2/10 net 30', 'Due on receipt'];
const MAILBOXES = ['office', 'hello', 'accounts', 'info'];
const FIRST_NAMES = 'Alice Ben Carla Dev Erin Frank Gail Hugo Irene Joel Kara Luis Mona'.split(' ');
const LAST_NAMES = 'Ames Boyd Cyr Dyer Eaton Foss Gagnon Hale Ito Joyce Knox'.split(' ');
const EDIT_COUNTS_PER_SESSION = [3, 6, 2, 4, 7, 1, 5, 3, 2];

const NOTES = [
  'Use the side entrance before 8 AM.',
  'Wants a call 30 minutes before arrival.',
  'A purchase order number is required on every invoice.',
  'Closed on Mondays from November to April.',
  'The key is at the front desk.',
];

/** The values that `notableEvents.js` changes. No routine edit touches these customers. */
const INITIAL_VALUES_BY_CODE = {
  C001: {
    contactName: 'Nora Lindqvist',
    street: '14 Millpond Road',
    postalCode: '03909',
    city: 'Leeds',
    email: 'orders@northwind.example',
    phone: '(207) 555-0124',
    colorId: getDemoId('color', 'Tangerine'),
    paymentTermId: getDemoId('paymentTerm', 'Net 14'),
  },
  C032: { phone: '(207) 555-0133' },
  C058: {
    phone: undefined,
    colorId: getDemoId('color', 'Azure'),
    paymentTermId: getDemoId('paymentTerm', 'Net 14'),
  },
};

const ROUTINE_EDITS = [
  (index) => ({ phone: buildPhoneNumber(index + 31) }),
  (index) => ({ notes: getCyclicItem(NOTES, index) }),
  (index) => ({ street: buildStreet(index + 3) }),
  () => ({ paymentTermId: getDemoId('paymentTerm', 'Net 60') }),
  (index, name) => ({ email: buildEmail('billing', name) }),
  (index) => ({ contactName: buildContactName(index + 5), phone: buildPhoneNumber(index + 57) }),
];

function getCustomerCode(index) {
  return `C${String(index + 1).padStart(3, '0')}`;
}

function buildContactName(seed) {
  return `${getCyclicItem(FIRST_NAMES, seed)} ${getCyclicItem(LAST_NAMES, seed)}`;
}

function buildCustomer({ name, category }, index) {
  const code = getCustomerCode(index);
  const isExempt = EXEMPT_CATEGORIES.includes(category);
  return {
    code,
    name,
    categoryId: getDemoId('customerCategory', category),
    ...buildAddress(index),
    contactName: buildContactName(index),
    email: buildEmail(getCyclicItem(MAILBOXES, index), name),
    phone: buildPhoneNumber(index),
    taxCodeId: getDemoId('taxCode', isExempt ? 'EXEMPT' : 'ME-STD'),
    paymentTermId: getDemoId(
      'paymentTerm',
      isExempt ? 'Net 45' : getCyclicItem(PAYMENT_TERMS, index),
    ),
    ...INITIAL_VALUES_BY_CODE[code],
  };
}

function getCreationOrigin(index, customerCount) {
  if (index < IMPORTED_CUSTOMER_COUNT) {
    return { author: 'dana', timeMs: getOfficeTime(SETUP_DAYS_AGO - 1) };
  }
  const progress =
    (index - IMPORTED_CUSTOMER_COUNT) / (customerCount - 1 - IMPORTED_CUSTOMER_COUNT);
  return getWorkSessionOrigin(Math.round(progress * (WORK_SESSION_COUNT - 1)), 0);
}

function buildRoutineEdits(customers) {
  const origins = Array.from({ length: WORK_SESSION_COUNT }).flatMap((_, sessionIndex) =>
    Array.from({ length: getCyclicItem(EDIT_COUNTS_PER_SESSION, sessionIndex) }, (_, index) =>
      getWorkSessionOrigin(sessionIndex, 20 + index * 47),
    ),
  );
  return origins.flatMap((origin, editIndex) => {
    // 53 and the customer count are coprime, so each customer is edited at most once.
    const index = (editIndex * 53) % IMPORTED_CUSTOMER_COUNT;
    const { code, name } = customers[index];
    if (code in INITIAL_VALUES_BY_CODE) return [];
    return buildUpdateEvent(
      origin,
      'customer',
      code,
      getCyclicItem(ROUTINE_EDITS, editIndex)(index, name),
    );
  });
}

/** @returns {import('./events').DemoEvent[]} */
function buildCustomerEvents() {
  const customers = listCustomerNames().map(buildCustomer);
  return [
    ...customers.map((customer, index) =>
      buildCreateEvent(getCreationOrigin(index, customers.length), 'customer', customer),
    ),
    ...buildRoutineEdits(customers),
    ...['C064', 'C188', 'C017', 'C205', 'C121'].map((code, index) =>
      buildUpdateEvent(getWorkSessionOrigin(4 + index * 8, 360), 'customer', code, {
        active: false,
      }),
    ),
  ];
}

module.exports = { IMPORTED_CUSTOMER_COUNT, buildCustomerEvents, getCustomerCode };
