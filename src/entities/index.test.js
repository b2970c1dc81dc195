import openapi from '../../server/openapi.json';
import fieldLimits from '../api/generated/fieldLimits.json';
import entityTexts from '../locales/en/entities.json';
import errorTexts from '../locales/en/errors.json';
import { ENTITY_DEFINITIONS, getRecordLabel } from './index';

const { schemas } = openapi.components;

test('every entity type of the server has a definition', () => {
  expect(ENTITY_DEFINITIONS.map(({ entityType }) => entityType).sort()).toEqual(
    schemas.EntityType.enum,
  );
});

test('every error code of the server has a message', () => {
  expect(Object.keys(errorTexts)).toEqual(expect.arrayContaining(schemas.ErrorCode.enum));
});

describe.each(ENTITY_DEFINITIONS)('$entityType', ({ entityType, fields }) => {
  const fieldNames = fields.map(({ name }) => name).sort();

  test('has the fields of the server’s model', () => {
    expect(fieldNames).toEqual(Object.keys(fieldLimits[entityType]).sort());
  });

  test('has a label for each field', () => {
    expect(Object.keys(entityTexts[entityType].fields).sort()).toEqual(fieldNames);
  });
});

test.each([
  [{ entityType: 'employee', firstName: 'Ana', lastName: 'Silva' }, 'Ana Silva'],
  [{ entityType: 'taxCode', code: 'VAT20', description: 'Standard' }, 'VAT20'],
  [{ entityType: 'relatedInvoice', number: '2027-001' }, '2027-001'],
  [{ entityType: 'vehicle', name: 'Van' }, ''],
])('the label of %j is "%s"', (record, expectedLabel) => {
  expect(getRecordLabel(record)).toBe(expectedLabel);
});
