import { DEVICE_LOCALES } from '../../../test/fakes/createFakeAdapters';
import { getFieldDefinition } from '../../entities';
import { createFormatters } from '../../utils/formatters';
import { createCellParser } from './cellParsers';

/** Returns the value, or the error's code. */
function parseCell(fieldId, text, { languageTag = 'en-GB', record = {} } = {}) {
  const [entityType, fieldName] = fieldId.split('.');
  const deviceLocale = DEVICE_LOCALES[languageTag];
  const formatters = createFormatters({ deviceLocale, language: 'en', currencyCode: 'EUR' });
  const field = getFieldDefinition(entityType, fieldName);
  const parseText = createCellParser(field, { entityType, answers: {}, formatters });
  const { value, error } = parseText(text, record);
  return error ? error.code : value;
}

describe('dates', () => {
  test.each([
    '2024-03-25',
    '2024/3/25',
    '20240325',
    '25/03/2024',
    '3/25/2024',
    '25.03.2024',
    '3/25/24',
    '25-Mar-24',
    'March 25th, 2024',
    'Monday, 25 March 2024',
    '25 mrt. 2024',
    '25 de março de 2024',
    '2024-03-25 00:00:00.000',
    '3/25/2024 12:00:00 AM',
    '2024-03-25T00:00:00Z',
  ])('%s is 25 March 2024', (text) => {
    expect(parseCell('holiday.date', text)).toBe('2024-03-25');
  });

  test.each(['2027-02-29', '31/04/2024', '25/03', 'soon', '2024-03-24T23:00:00Z'])(
    '%s is rejected',
    (text) => {
      expect(parseCell('holiday.date', text)).toBe('unreadable_date');
    },
  );

  test('a date with two readings is never guessed', () => {
    expect(parseCell('holiday.date', '01/02/2024')).toBe('unreadable_date');
  });

  test("a spreadsheet's day number is named as the cause", () => {
    expect(parseCell('holiday.date', '45376')).toBe('serial_date');
  });
});

describe.each(['en-GB', 'de-DE'])('amounts on a %s device', (languageTag) => {
  test.each([
    ['42.50', 4250],
    ['42,50', 4250],
    ['19,99', 1999],
    ['1.234,50', 123450],
    ['1,234.50', 123450],
    ['1\u00a0234,5', 123450],
    ["1'234.50", 123450],
    ['€ 45,-', 4500],
    ['45 EUR', 4500],
    ['1.2345E+03', 123450],
    ['$45', 'wrong_currency'],
    ['(45.00)', 'wrong_currency'],
    ['0.125', 'too_many_decimals'],
    ['1.234', 'unreadable_number'],
    ['1,23,4', 'unreadable_number'],
    ['n/a', 'unreadable_number'],
  ])('%s gives %s', (text, expected) => {
    expect(parseCell('employee.hourlyCost', text, { languageTag })).toBe(expected);
  });
});

test.each([
  ['breakTime.start', '9:30', '09:30'],
  ['breakTime.start', '09:30:00', '09:30'],
  ['breakTime.start', '9h30', '09:30'],
  ['breakTime.start', '12:15 AM', '00:15'],
  ['breakTime.start', '12:15\u202fPM', '12:15'],
  ['breakTime.start', '5 p.m.', '17:00'],
  ['breakTime.start', '24:00', 'unreadable_time'],
  ['breakTime.start', '09:30:15', 'unreadable_time'],
  ['breakTime.start', '0.50', 'unreadable_time'],
  ['breakTime.paid', 'TRUE', true],
  ['breakTime.paid', 'Ja', true],
  ['breakTime.paid', 'Não', false],
  ['breakTime.paid', 'maybe', 'unreadable_switch'],
  ['taxCode.ratePercent', '5,5 %', 5.5],
  ['taxCode.ratePercent', '€5', 'unexpected_unit'],
  ['paymentTerm.daysDue', '30.00', 30],
  ['paymentTerm.daysDue', '30.5', 'not_integer'],
  ['paymentTerm.daysDue', '4 weeks', 'unexpected_unit'],
  ['raise.appliesTo', 'WEEKEND', 'weekend'],
  ['raise.appliesTo', 'Night', 'unknown_option'],
  ['color.hex', '1a237e', '#1A237E'],
  ['color.hex', '123', 'invalid_hex'],
  ['customer.postalCode', '01067', '01067'],
  ['customer.code', '1.23457E+18', 'rounded_number'],
  ['customer.phone', '3,1206E+10', 'rounded_number'],
  ['customer.phone', '#NAME?', 'spreadsheet_error'],
  ['employee.hourlyCost', '#DIV/0!', 'spreadsheet_error'],
  ['customer.categoryId', '#N/A', 'spreadsheet_error'],
  ['customer.name', '#1 Plumbing', '#1 Plumbing'],
])('%s: %s gives %s', (fieldId, text, expected) => {
  expect(parseCell(fieldId, text)).toBe(expected);
});

test("a raise's value follows its type", () => {
  expect(parseCell('raise.value', '2.5', { record: { type: 'percent' } })).toBe(2.5);
  expect(parseCell('raise.value', '2.5', { record: { type: 'amount' } })).toBe(250);
});
