const { format, subDays } = require('date-fns');

const { IMPORTED_CUSTOMER_COUNT, getCustomerCode } = require('./customers');
const { buildCreateEvent, getCyclicItem, getDemoId, getOfficeTime } = require('./events');

/** The invoicing app's runs. The first lies outside the default history window. */
const RUN_DAYS_AGO = [395, 300, 215, 130, 65, 12];

/** Registra shows only approved quotes and sent invoices, so some of these stay hidden. */
const RECORD_KINDS = [
  {
    entityType: 'relatedQuote',
    prefix: 'Q',
    count: 7,
    statuses: ['approved', 'approved', 'draft'],
  },
  {
    entityType: 'relatedInvoice',
    prefix: 'INV',
    count: 16,
    statuses: ['sent', 'paid', 'sent', 'sent', 'sent'],
  },
];

function buildRunEvents(daysAgo, runIndex) {
  const origin = {
    author: 'invoicing',
    sourceApp: 'invoicing',
    timeMs: getOfficeTime(daysAgo, 470),
  };

  return RECORD_KINDS.flatMap(({ entityType, prefix, count, statuses }) =>
    Array.from({ length: count }, (_, index) => {
      const serialNumber = runIndex * count + index;
      // Every run starts with the first customer, so that its file is well filled.
      const customerIndex = index === 0 ? 0 : (serialNumber * 13) % IMPORTED_CUSTOMER_COUNT;
      return buildCreateEvent(origin, entityType, {
        number: `${prefix}-${1001 + serialNumber}`,
        customerId: getDemoId('customer', getCustomerCode(customerIndex)),
        date: format(subDays(origin.timeMs, count - index), 'yyyy-MM-dd'),
        totalMinor: 18_000 + (((serialNumber + count) * 3517) % 16_000) * 25,
        status: getCyclicItem(statuses, serialNumber),
      });
    }),
  );
}

/** @returns {import('./events').DemoEvent[]} */
function buildRelatedRecordEvents() {
  return RUN_DAYS_AGO.flatMap(buildRunEvents);
}

module.exports = { buildRelatedRecordEvents };
