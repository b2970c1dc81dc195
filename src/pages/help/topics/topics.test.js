import { DEVICE_LOCALES } from '../../../../test/fakes/createFakeAdapters';
import { createTranslator } from '../../../locales/i18n';
import { createFormatters } from '../../../utils/formatters';
import { describeFieldLimits } from './fieldRules';
import { formatPlaceholders } from './placeholders';
import { findTopicRoute } from './topicRoutes';
import { getTopic } from './topics';

function createContext({ languageTag = 'en-GB', currencyCode = 'GBP' } = {}) {
  const deviceLocale = DEVICE_LOCALES[languageTag];
  return {
    t: createTranslator('en'),
    formatters: createFormatters({ deviceLocale, language: 'en', currencyCode }),
  };
}

test.each([
  ['{{money:40}}', {}, '£40.00'],
  ['{{money:4500}}', { languageTag: 'en-US', currencyCode: 'JPY' }, '¥4,500'],
  ['{{percent:9.975}}', {}, '9.975%'],
  ['{{number:1234.5}}', { languageTag: 'de-DE' }, '1.234,5'],
  ['{{date:2027-12-25}}', { languageTag: 'en-US' }, 'Dec 25, 2027'],
  ['From {{time:19:00}} to {{time:22:30}}', {}, 'From 19:00 to 22:30'],
  ['{{limit:customer.notes.maxLength}}', {}, '2,000'],
  ['{{limit:imageQuality.low.maxSide}}', {}, '1,024'],
  ['{{limit:file.maxMegabytes}}', {}, '50'],
])('%s with %j is formatted as %s', (text, options, expectedText) => {
  expect(formatPlaceholders(text, createContext(options).formatters)).toBe(expectedText);
});

test.each([
  ['customer', 'name', ['You can’t save without it.', 'Up to 120 characters.']],
  ['paymentTerm', 'discountDays', ['You can leave it empty.', 'Between 0 and 365.']],
  ['employee', 'hourlyCost', ['You can leave it empty.', 'It can’t be negative.']],
  ['breakTime', 'paid', []],
  ['settings', 'mode', []],
  ['customer', 'list', []],
])('the limits of %s.%s are described as %j', (entityType, fieldName, expectedRules) => {
  expect(describeFieldLimits(entityType, fieldName, createContext())).toEqual(expectedRules);
});

test('an editor topic lists the fields in form order', () => {
  expect(getTopic('holiday.editor', createContext()).options).toEqual([
    'holiday.name',
    'holiday.date',
    'holiday.recurringYearly',
  ]);
});

describe('findTopicRoute', () => {
  const routes = [{ name: 'RecordList' }, { name: 'RecordEditor' }];

  test.each([
    ['raise.list', { name: 'RecordList', params: { entityType: 'raise' } }],
    ['raise.editor', { name: 'RecordEditor', params: { entityType: 'raise' } }],
    ['raise.value', { name: 'RecordEditor', params: { entityType: 'raise' } }],
    ['help.offline', undefined],
  ])('maps %s to %j', (topicId, expectedRoute) => {
    expect(findTopicRoute(topicId, routes, createContext())).toEqual(expectedRoute);
  });

  test('ignores a screen that the user does not have', () => {
    expect(findTopicRoute('raise.list', [], createContext())).toBeUndefined();
  });
});
