import { readCsv } from '../../../test/importSupport';
import { MASTER_LIST_DEFINITIONS } from '../../entities';
import { ALIASES_BY_TYPE } from './headerAliases';
import { canIdentifyRows, listMissingFieldNames } from './importFields';
import { assignField } from './matchColumns';

const readHeader = (entityType, header) =>
  readCsv(entityType, `${header}\n${header.replace(/[^,]+/g, 'x')}`);
const getFieldList = ({ columns }) => columns.map(({ fieldName }) => fieldName ?? '-').join();

test.each([
  ['customer', 'CUSTOMER_ID,companyName,contactName,Region,Fax', 'code,name,contactName,state,-'],
  [
    'customer',
    '*ContactName,AccountNumber,EmailAddress,POCity,TaxNumber',
    'name,code,email,city,vatNumber',
  ],
  [
    'customer',
    'Customer #,Customer,Main Phone,Terms,ZIP',
    'code,name,phone,paymentTermId,postalCode',
  ],
  ['customer', 'Debiteurnr.,Bedrijfsnaam,Plaats,BTW-nummer', 'code,name,city,vatNumber'],
  ['customer', 'Código,Razão Social,Endereço,CEP,NIF', 'code,name,street,postalCode,vatNumber'],
  [
    'employee',
    'Voornaam,Achternaam,Uurloon,Datum in dienst',
    'firstName,lastName,hourlyCost,startDate',
  ],
  ['employee', 'Nome,Sobrenome,Hourly cost (GBP)', 'firstName,lastName,hourlyCost'],
  ['employee', 'First name,Last name,Hourly cost (cents)', 'firstName,lastName,-'],
  ['taxCode', 'Tax code,Name,Rate (%)', 'code,description,ratePercent'],
])('%s columns %s are matched by name', async (entityType, header, expectedFields) => {
  expect(getFieldList(await readHeader(entityType, header))).toBe(expectedFields);
});

test('a better name wins, whatever the column order', async () => {
  expect(getFieldList(await readHeader('customer', 'Name,Mobile,Telephone'))).toBe('name,-,phone');
});

test('a column with values wins over an empty one', async () => {
  expect(getFieldList(await readCsv('customer', 'Name,Phone,Mobile\nAcorn,,555'))).toBe(
    'name,-,phone',
  );
});

test('a first and a last name are joined into the contact person', async () => {
  const { columns } = await readCsv('customer', 'Last Name,First Name,Company\nBell,Marcus,Acorn');

  expect(columns).toMatchObject([
    { header: 'First Name + Last Name', fieldName: 'contactName', samples: ['Marcus Bell'] },
    { header: 'Company', fieldName: 'name' },
  ]);
});

test('a Dutch street is joined with its house number', async () => {
  const { columns } = await readCsv('customer', 'Naam,Straat,Huisnummer\nAcorn,Damrak,12');

  expect(columns[1]).toMatchObject({ fieldName: 'street', samples: ['Damrak 12'] });
});

test('samples are the first three distinct values', async () => {
  const { columns } = await readCsv('customer', 'City\nYork\nNULL\nYork\nHull\nBath\nLeeds');

  expect(columns[0].samples).toEqual(['York', 'Hull', 'Bath']);
});

test('assigning a field takes it from its previous column', async () => {
  const table = await readHeader('customer', 'Name,Phone,Mobile');

  expect(getFieldList(assignField(table, table.columns[2], 'phone'))).toBe('name,-,phone');
});

test.each([
  ['customer', 'Code,City', true],
  ['customer', 'City,Phone', false],
  ['holiday', 'Name,Yearly', false],
])('%s rows with the columns %s are identifiable: %s', async (entityType, header, expected) => {
  expect(canIdentifyRows(await readHeader(entityType, header))).toBe(expected);
});

test('a field with a default or a generated value is not missing', async () => {
  expect(listMissingFieldNames(await readHeader('raise', 'Name,Value'))).toEqual(['appliesTo']);
  expect(listMissingFieldNames(await readHeader('customer', 'City,Phone'))).toEqual(['name']);
});

test('every alias belongs to a field', () => {
  const fieldIds = MASTER_LIST_DEFINITIONS.flatMap(({ entityType, fields }) =>
    fields.map(({ name }) => `${entityType}.${name}`),
  );
  const aliasIds = Object.entries(ALIASES_BY_TYPE).flatMap(([entityType, aliases]) =>
    Object.keys(aliases).map((name) => `${entityType}.${name}`),
  );

  expect(fieldIds).toEqual(expect.arrayContaining(aliasIds));
});
