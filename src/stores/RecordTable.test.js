import { createRow } from './recordRow';
import { RecordTable } from './RecordTable';

function setCustomer(table, id, name) {
  table.setRow(id, createRow({ entityType: 'customer', id, name }, []));
}

const listNames = (table) => table.getSortedRows().map((row) => row.record.name);

function createSortedTable(names) {
  const table = new RecordTable();
  for (const name of names) setCustomer(table, `id of ${name}`, name);
  table.getSortedRows();
  return table;
}

test('rows added after a sort are listed in name order', () => {
  const table = createSortedTable(['Birch', 'Elm']);

  for (const name of ['Fir', 'Cedar', 'Alder', 'Dogwood']) setCustomer(table, name, name);

  expect(listNames(table)).toEqual(['Alder', 'Birch', 'Cedar', 'Dogwood', 'Elm', 'Fir']);
});

test('a renamed row is listed once, at its new position', () => {
  const table = createSortedTable(['Alder', 'Birch', 'Elm']);

  setCustomer(table, 'id of Alder', 'Cedar');

  expect(listNames(table)).toEqual(['Birch', 'Cedar', 'Elm']);
});

test('a table that is sorted in several steps lists every row in name order', () => {
  const names = Array.from({ length: 12_000 }, (_, index) => `Shop ${index}`);

  const table = createSortedTable(names.map((_, index) => names[(index * 7) % names.length]));

  expect(listNames(table)).toEqual(names);
});
