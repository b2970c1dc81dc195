import { DEVICE_LOCALES } from '../../test/fakes/createFakeAdapters';
import { createTranslator } from '../locales/i18n';
import { createFormatters } from '../utils/formatters';
import { formatFieldValue } from './formatFieldValue';

const context = {
  t: createTranslator('en'),
  formatters: createFormatters({
    deviceLocale: DEVICE_LOCALES['en-GB'],
    language: 'en',
    currencyCode: 'GBP',
  }),
  getReferenceLabel: (_entityType, id) => ({ 'retail-id': 'Retail' })[id],
};

test.each([
  ['taxCode', 'ratePercent', { ratePercent: 9.975 }, '9.975%'],
  ['employee', 'hourlyCost', { hourlyCost: 4500 }, '£45.00'],
  ['employee', 'startDate', { startDate: '2027-03-01' }, '1 Mar 2027'],
  ['raise', 'value', { type: 'percent', value: 25 }, '25%'],
  ['raise', 'value', { type: 'amount', value: 25 }, '£0.25'],
  ['raise', 'appliesTo', { appliesTo: 'evening' }, 'Evening'],
  ['raise', 'appliesTo', { appliesTo: 'night' }, 'night'],
  ['relatedInvoice', 'totalMinor', { totalMinor: -1250, currencyCode: 'EUR' }, '-€12.50'],
  ['customer', 'categoryId', { categoryId: 'retail-id' }, 'Retail'],
  ['customer', 'categoryId', { categoryId: 'missing-id' }, 'Unknown record'],
  ['customer', 'city', { city: null }, ''],
  ['customer', 'active', { active: false }, 'No'],
  ['settings', 'historyMonths', { historyMonths: null }, 'All history'],
  ['vehicle', 'plate', { plate: 'AB-12' }, 'AB-12'],
])('%s.%s of %j reads "%s"', (entityType, fieldName, values, expectedText) => {
  expect(formatFieldValue({ entityType, ...values }, fieldName, context)).toBe(expectedText);
});
