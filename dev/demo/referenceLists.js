const { addWeeks, format, nextDay } = require('date-fns');

const { SETUP_DAYS_AGO, buildCreateEvent, getDemoId, getOfficeTime } = require('./events');

const MONDAY = 1;
const THURSDAY = 4;

const getColorId = (name) => getDemoId('color', name);

/** Returns this year's date of, for example, the third Monday in January. */
function getWeekdayDate(ordinal, weekday, month) {
  const endOfPreviousMonth = new Date(new Date().getFullYear(), month - 1, 0);
  return format(addWeeks(nextDay(endOfPreviousMonth, weekday), ordinal - 1), 'yyyy-MM-dd');
}

const COLORS = Object.entries({
  Azure: '#1792FE',
  Teal: '#0F9B8E',
  Amber: '#F5B014',
  Tangerine: '#F47C20',
  Violet: '#7C4DDB',
  Rose: '#EC6A9F',
  Fern: '#2E9E5B',
  Tomato: '#E5484D',
  Sand: '#CDB48A',
  Lemon: '#E3CF2B',
  Black: '#000000',
  Chalk: '#FFFFFF',
}).map(([name, hex]) => ({ name, hex }));

function buildCategories(colorsByName) {
  return Object.entries(colorsByName).map(([name, color]) => ({
    name,
    colorId: getColorId(color),
  }));
}

const CUSTOMER_CATEGORIES = buildCategories({
  Retail: 'Azure',
  Hospitality: 'Tangerine',
  Healthcare: 'Teal',
  'Public sector': 'Violet',
  Construction: 'Amber',
  Nonprofit: 'Rose',
});

const EMPLOYEE_CATEGORIES = buildCategories({
  'Field crew': 'Fern',
  Drivers: 'Amber',
  Workshop: 'Teal',
  Office: 'Violet',
});

const PAYMENT_TERMS = [
  { name: 'Due on receipt', daysDue: 0 },
  { name: 'Net 14', daysDue: 14 },
  { name: 'Net 30', daysDue: 30 },
  { name: '2/10 net 30', daysDue: 30, discountPercent: 2, discountDays: 10 },
  { name: 'Net 45', daysDue: 45 },
  { name: 'Net 60', daysDue: 60 },
  { name: 'Net 90', daysDue: 90 },
];

const TAX_CODES = [
  { code: 'ME-STD', description: 'Maine sales tax', ratePercent: 5.5 },
  { code: 'ME-RENT', description: 'Short-term vehicle rental', ratePercent: 10 },
  { code: 'MA-STD', description: 'Massachusetts sales tax', ratePercent: 6.25 },
  { code: 'LABOR', description: 'Labor, not taxed', ratePercent: 0 },
  { code: 'EXEMPT', description: 'Exempt organization', ratePercent: 0 },
];

const HOLIDAYS = [
  ...Object.entries({
    'New Year’s Day': '01-01',
    Juneteenth: '06-19',
    'Independence Day': '07-04',
    'Veterans Day': '11-11',
    'Christmas Eve': '12-24',
    'Christmas Day': '12-25',
  }).map(([name, monthAndDay]) => ({
    name,
    date: `${new Date().getFullYear()}-${monthAndDay}`,
    recurringYearly: true,
  })),
  { name: 'Martin Luther King Jr. Day', date: getWeekdayDate(3, MONDAY, 1) },
  { name: 'Presidents’ Day', date: getWeekdayDate(3, MONDAY, 2) },
  { name: 'Labor Day', date: getWeekdayDate(1, MONDAY, 9) },
  { name: 'Indigenous Peoples’ Day', date: getWeekdayDate(2, MONDAY, 10) },
  { name: 'Thanksgiving', date: getWeekdayDate(4, THURSDAY, 11) },
];

const PATRIOTS_DAY = { name: 'Patriots’ Day', date: getWeekdayDate(3, MONDAY, 4) };

const RAISES = [
  {
    name: 'Evening work',
    type: 'percent',
    value: 20,
    appliesTo: 'evening',
    fromTime: '18:00',
    toTime: '22:00',
  },
  {
    name: 'Night call-out',
    type: 'amount',
    value: 1500,
    appliesTo: 'custom',
    fromTime: '22:00',
    toTime: '06:00',
  },
  { name: 'Weekend work', type: 'percent', value: 50, appliesTo: 'weekend' },
  { name: 'Public holiday', type: 'percent', value: 100, appliesTo: 'holiday' },
];

const ACTIVITIES = [
  ['CARP', 'Carpentry', 72, 'Amber'],
  ['CLEAN', 'Office cleaning', 42, 'Teal'],
  ['DECK', 'Deck and dock repair', 78, 'Amber'],
  ['DEEP', 'Deep cleaning', 55, 'Teal'],
  ['DELIV', 'Delivery', 48, 'Azure'],
  ['DRYW', 'Drywall repair', 64, 'Sand'],
  ['ELEC', 'Electrical work', 95, 'Lemon'],
  ['EMERG', 'Emergency call-out', 140, 'Tomato'],
  ['FENCE', 'Fence installation', 62, 'Fern'],
  ['FLOOR', 'Floor refinishing', 68, 'Sand'],
  ['GUTTER', 'Gutter cleaning', 52, 'Teal'],
  ['HAUL', 'Waste removal', 58, 'Black'],
  ['HVAC', 'Heating service', 98, 'Tangerine'],
  ['INSP', 'Site inspection', 85, 'Violet'],
  ['LAWN', 'Lawn care', 45, 'Fern'],
  ['LOCK', 'Locks and doors', 74, 'Black'],
  ['MOVE', 'Furniture moving', 54, 'Azure'],
  ['PAINT', 'Painting', 60, 'Rose'],
  ['PLAN', 'Project planning', 90, 'Violet'],
  ['PLUMB', 'Plumbing', 92, 'Azure'],
  ['SNOW', 'Snow removal', 80, 'Azure'],
  ['TREE', 'Tree trimming', 76, 'Fern'],
  ['WASH', 'Pressure washing', 56, 'Teal'],
  ['WIND', 'Window cleaning', 46, 'Teal'],
].map(([code, name, hourlyRate, color]) => ({
  code,
  name,
  defaultRateMinor: hourlyRate * 100,
  taxCodeId: getDemoId('taxCode', code === 'DELIV' ? 'ME-STD' : 'LABOR'),
  colorId: getColorId(color),
}));

const RESOURCE_COLORS = { Vehicle: 'Azure', Machine: 'Lemon', Room: 'Violet', Equipment: 'Teal' };

const RESOURCES = [
  ['Van 1', 'Vehicle', 3],
  ['Van 2', 'Vehicle', 3],
  ['Van 3', 'Vehicle', 2],
  ['Box truck', 'Vehicle', 3],
  ['Plow truck', 'Vehicle', 2],
  ['Crew pickup', 'Vehicle', 5],
  ['Lift truck 1', 'Machine', 2],
  ['Lift truck 2', 'Machine', 2],
  ['Mini excavator', 'Machine', 1],
  ['Riding mower', 'Machine', 1],
  ['Floor sander', 'Equipment'],
  ['Pressure washer', 'Equipment'],
  ['Scaffold tower', 'Equipment', 4],
  ['Generator', 'Equipment'],
  ['Meeting room', 'Room', 10],
  ['Paint booth', 'Room', 2],
  ['Wood shop', 'Room', 6],
].map(([name, kind, capacity]) => ({
  name,
  kind,
  capacity,
  colorId: getColorId(RESOURCE_COLORS[kind]),
}));

const BREAK_TIMES = [
  { name: 'Morning coffee', start: '09:30', end: '09:45', paid: true },
  { name: 'Lunch', start: '12:00', end: '12:30', paid: false },
  { name: 'Afternoon break', start: '15:00', end: '15:10', paid: true },
];

const INVOICE_LAYOUTS = [
  ['Standard invoice', 'Letter', true, 'Thank you for your business.'],
  ['Tax-exempt customers', 'Letter', false, 'Exemption certificate on file.'],
  ['International', 'A4', true, 'All amounts are in US dollars.'],
].map(([name, paperSize, showTaxBreakdown, footerText]) => ({
  name,
  paperSize,
  showTaxBreakdown,
  logoImageId: getDemoId('image', 'Company logo'),
  headerText: 'Harbor & Pine\n210 Commercial Street\nPortland, ME 04101',
  footerText,
}));

/** A list comes after those that it references. */
const RECORDS_BY_ENTITY_TYPE = {
  color: COLORS,
  customerCategory: CUSTOMER_CATEGORIES,
  employeeCategory: EMPLOYEE_CATEGORIES,
  paymentTerm: PAYMENT_TERMS,
  taxCode: TAX_CODES,
  holiday: HOLIDAYS,
  raise: RAISES,
  activity: ACTIVITIES,
  resource: RESOURCES,
  breakTime: BREAK_TIMES,
  invoiceLayout: INVOICE_LAYOUTS,
};

/** @returns {import('./events').DemoEvent[]} */
function buildReferenceListEvents() {
  return Object.entries(RECORDS_BY_ENTITY_TYPE)
    .flatMap(([entityType, records]) => records.map((values) => ({ entityType, values })))
    .map(({ entityType, values }, index) => {
      const origin = { author: 'dana', timeMs: getOfficeTime(SETUP_DAYS_AGO, index * 2) };
      return buildCreateEvent(origin, entityType, values);
    });
}

module.exports = { ACTIVITIES, PATRIOTS_DAY, buildReferenceListEvents };
