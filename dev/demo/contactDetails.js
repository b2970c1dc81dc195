const { getCyclicItem } = require('./events');

const STREETS = `Main Street, Front Street, Harbor Road, Pleasant Street, Ocean Avenue, Mill Lane,
  Water Street, Shore Road, Union Street, Depot Square, School Street`.split(/,\s+/);

const TOWNS = [
  ['Portland', '04101'],
  ['Bath', '04530'],
  ['Brunswick', '04011'],
  ['Camden', '04843'],
  ['Freeport', '04032'],
  ['Kennebunk', '04043'],
  ['Rockland', '04841'],
  ['Saco', '04072'],
  ['Yarmouth', '04096'],
  ['Belfast', '04915'],
  ['Augusta', '04330'],
  ['Kittery', '03904'],
  ['Lewiston', '04240'],
];

function buildStreet(seed) {
  return `${((seed * 37) % 240) + 2} ${getCyclicItem(STREETS, seed)}`;
}

function buildAddress(seed) {
  const [city, postalCode] = getCyclicItem(TOWNS, seed);
  return { street: buildStreet(seed), city, postalCode, state: 'ME', country: 'United States' };
}

/** Numbers from 555-0100 to 555-0199 are reserved for fiction. */
function buildPhoneNumber(seed) {
  return `(207) 555-0${100 + ((seed * 13) % 100)}`;
}

function convertToMailName(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
}

function buildEmail(mailbox, companyName) {
  return `${convertToMailName(mailbox)}@${convertToMailName(companyName)}.example`;
}

module.exports = { buildAddress, buildEmail, buildPhoneNumber, buildStreet };
