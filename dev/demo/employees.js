const { format, subDays } = require('date-fns');

const { buildEmail, buildPhoneNumber } = require('./contactDetails');
const {
  SETUP_DAYS_AGO,
  buildCreateEvent,
  buildUpdateEvent,
  getCyclicItem,
  getDemoId,
  getOfficeTime,
} = require('./events');
const { getWorkSessionOrigin } = require('./workSessions');

const NAMES = `Dana Whitfield, Marcus Bell, Priya Nair, Owen Tate, Abigail Stone, Andre Pelletier,
  Bianca Ruiz, Caleb Frost, Chloe Michaud, Darius Cole, Elena Petrova, Ethan Libby, Farah Hassan,
  Felix Ouellette, Grace Okafor, Hannah Weiss, Isaac Thibodeau, Jasmine Tran, Jonah Pike, José Álvarez,
  Keira Doyle, Liam Sawyer, Maya Goldberg, Miles Hatch, Naomi Brooks, Noah Bouchard, Olivia Chen,
  Patrick Quinn, Renée Caron, Samuel Adeyemi, Sofia Marino, Theo Larsen, Uma Desai, Victor Nadeau,
  Wren Calloway, Zoe Fairbanks`.split(/,\s+/);

const OFFICE_EMPLOYEE_COUNT = 5;
/** These were entered at set-up; the others were hired during the year. */
const INITIAL_EMPLOYEE_COUNT = 32;
const CREW_CATEGORIES = ['Field crew', 'Drivers', 'Field crew', 'Workshop', 'Field crew'];
const PAY_REVIEW_SESSION_INDEX = 29;

function getCreationOrigin(index) {
  return index < INITIAL_EMPLOYEE_COUNT
    ? { author: 'priya', timeMs: getOfficeTime(SETUP_DAYS_AGO - 2, index * 4) }
    : getWorkSessionOrigin(8 + (index - INITIAL_EMPLOYEE_COUNT) * 7, 10);
}

function buildEmployee(fullName, index) {
  const [firstName, lastName] = fullName.split(' ');
  const category = index < OFFICE_EMPLOYEE_COUNT ? 'Office' : getCyclicItem(CREW_CATEGORIES, index);
  const daysEmployedAtCreation = Math.max(0, INITIAL_EMPLOYEE_COUNT - index) * 91;
  return {
    code: `E${String(index + 1).padStart(3, '0')}`,
    firstName,
    lastName,
    categoryId: getDemoId('employeeCategory', category),
    email: buildEmail(firstName, 'Harbor & Pine'),
    phone: buildPhoneNumber(index + 50),
    hourlyCost: 2400 + ((index * 7) % 15) * 125,
    startDate: format(
      subDays(getCreationOrigin(index).timeMs, daysEmployedAtCreation),
      'yyyy-MM-dd',
    ),
  };
}

/** @returns {import('./events').DemoEvent[]} */
function buildEmployeeEvents() {
  const employees = NAMES.map(buildEmployee);
  const payRaises = employees.slice(6, 18).map(({ code, hourlyCost }, index) => {
    const origin = getWorkSessionOrigin(PAY_REVIEW_SESSION_INDEX, 320 + index * 3);
    return buildUpdateEvent(origin, 'employee', code, { hourlyCost: hourlyCost + 150 });
  });
  return [
    ...employees.map((values, index) =>
      buildCreateEvent(getCreationOrigin(index), 'employee', values),
    ),
    ...payRaises,
  ];
}

module.exports = { buildEmployeeEvents };
