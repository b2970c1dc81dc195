import validationCases from '../../server/validation-cases.json';
import { createTranslator } from '../locales/i18n';
import { validateFields } from './validateFields';

const t = createTranslator('en');

describe('agrees with the server', () => {
  test.each(validationCases)('$name', ({ entityType, fields, invalidField }) => {
    expect(Object.keys(validateFields(entityType, fields))).toEqual(
      invalidField ? [invalidField] : [],
    );
  });
});

test.each([
  ['customer', 'name', {}, 'Required'],
  ['customer', 'name', { name: 'n'.repeat(121) }, 'Use at most 120 characters'],
  ['customer', 'email', { email: 'maria@' }, 'Enter a valid e-mail address'],
  ['color', 'hex', { hex: '#FFFFF' }, 'Use the format #RRGGBB'],
  ['taxCode', 'ratePercent', { ratePercent: 120 }, 'Must be between 0 and 100'],
  ['taxCode', 'ratePercent', { ratePercent: 9.97501 }, 'Use at most 4 decimals'],
  ['paymentTerm', 'daysDue', { daysDue: 366 }, 'Must be between 0 and 365'],
  [
    'paymentTerm',
    'discountDays',
    { daysDue: 30, discountDays: 31 },
    'Can’t be more than the days until due',
  ],
  ['raise', 'value', { type: 'percent', value: 501 }, 'Must be between 0 and 500'],
  ['raise', 'value', { type: 'amount', value: -1 }, 'Can’t be negative'],
  ['breakTime', 'end', { start: '12:30', end: '12:00' }, 'End must be after start'],
  ['holiday', 'date', { date: '2027-02-29' }, 'This date doesn’t exist'],
])('message %#: %s.%s', (entityType, fieldName, values, expectedMessage) => {
  const { code, params } = validateFields(entityType, values)[fieldName];

  expect(t(`errors.${code}`, params)).toBe(expectedMessage);
});
