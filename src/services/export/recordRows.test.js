import * as fc from 'fast-check';

import { createFormatContext } from '../../../test/createFormatContext';
import {
  createCustomer,
  createRecord,
  createTestWorkspace,
} from '../../../test/createTestWorkspace';
import { countRows, importCsv, planCsv } from '../../../test/importSupport';
import { receiveRecords } from '../../../test/serverResponses';
import { MASTER_LIST_DEFINITIONS } from '../../entities';
import { LOCALES } from '../../locales';
import { deleteRecord } from '../deleteRecord';
import { isImportable } from '../import/importFields';
import { listRecords } from '../queryRecords';
import { createCsvText } from './csvFile';
import { createRecordRows } from './recordRows';

const ENTITY_TYPES = MASTER_LIST_DEFINITIONS.map(({ entityType }) => entityType).filter(
  isImportable,
);

async function exportCsv(client, entityType, { status, ...localeOptions } = {}) {
  const context = createFormatContext(client, localeOptions);
  const rows = await createRecordRows(
    entityType,
    listRecords(client, entityType, { status }),
    context,
  );
  return createCsvText(rows, context.formatters);
}

/** Returns a workspace in which every importable field has a value. */
async function createFilledWorkspace(currencyCode) {
  const client = await createTestWorkspace({ settings: { currencyCode } });
  const addRecord = async (entityType, values) =>
    (await createRecord(client, entityType, values)).id;
  const colorId = await addRecord('color', { name: 'Azure', hex: '#001792' });
  const taxCodeId = await addRecord('taxCode', {
    code: '007',
    ratePercent: 9.975,
    description: 'Québec',
  });
  await addRecord('customer', {
    code: '0042',
    name: 'Holm; Berg, "Partner"',
    categoryId: await addRecord('customerCategory', { name: '=Retail', colorId }),
    colorId,
    street: "'s-Gravenweg 1",
    city: 'Gießen',
    state: 'HE',
    postalCode: '01067',
    country: 'Germany',
    contactName: '@jo',
    email: 'jo@holm.example',
    phone: '+49 641 555',
    taxCodeId,
    paymentTermId: await addRecord('paymentTerm', {
      name: '1/10',
      daysDue: 30,
      discountPercent: 0.5,
      discountDays: 0,
    }),
    vatNumber: 'DE0123',
    notes: '- Gate 2\n- Ring twice',
  });
  await addRecord('employee', {
    code: 'E1',
    firstName: 'Zoë',
    lastName: 'Null',
    categoryId: await addRecord('employeeCategory', { name: 'Office', colorId, active: false }),
    colorId,
    email: 'zoe@holm.example',
    phone: '+1 207',
    hourlyCost: 1234,
    startDate: '2024-02-01',
  });
  await addRecord('activity', {
    code: 'A1',
    name: 'Fit',
    colorId,
    defaultRateMinor: 123450,
    taxCodeId,
  });
  await addRecord('resource', { name: 'Van', kind: 'Vehicle', capacity: 1200, colorId });
  await addRecord('holiday', { name: 'Leap day', date: '2028-02-29', recurringYearly: true });
  await addRecord('breakTime', { name: 'Lunch', start: '12:00', end: '12:30', paid: true });
  await addRecord('raise', {
    name: 'Night',
    appliesTo: 'evening',
    type: 'percent',
    value: 12.125,
    fromTime: '22:00',
    toTime: '06:00',
  });
  await addRecord('raise', { name: 'Sunday', appliesTo: 'weekend', type: 'amount', value: 50 });
  await addRecord('invoiceLayout', {
    name: 'Plain',
    paperSize: 'Letter',
    logoImageId: await addRecord('image', { name: 'Logo', width: 20, height: 10, sizeBytes: 300 }),
    headerText: 'Harbor & Pine\n\nYork',
    footerText: 'Thank you',
    showTaxBreakdown: true,
  });
  return client;
}

describe.each([
  ...Object.keys(LOCALES).map((language) => [language, 'en-GB', 'GBP']),
  ['en', 'de-DE', 'EUR'],
  ['en', 'ja-JP', 'JPY'],
  ['en', 'pt-BR', 'KWD'],
])('an export in %s from a %s device, in %s,', (language, languageTag, currencyCode) => {
  test.each(ENTITY_TYPES)(
    'of the %s list imports back on an en-US device with no change or question',
    async (entityType) => {
      const client = await createFilledWorkspace(currencyCode);
      const text = await exportCsv(client, entityType, { language, languageTag });

      const plan = await planCsv(client, entityType, text, { languageTag: 'en-US' });

      expect(plan.table.columns.filter(({ fieldName }) => !fieldName)).toEqual([]);
      expect(plan.questions).toEqual([]);
      expect(countRows(plan)).toEqual({ unchanged: listRecords(client, entityType).length });
    },
  );
});

test.each([
  [
    'en-GB',
    '\ufeffCode,Name,Color,Default rate,Tax code,Active\r\nA1,Fit,Azure,1234.50,007,Yes\r\n',
  ],
  [
    'de-DE',
    '\ufeffCode;Name;Color;Default rate;Tax code;Active\r\nA1;Fit;Azure;1234,50;007;Yes\r\n',
  ],
])(
  'a %s device writes the file that its spreadsheets expect',
  async (languageTag, expectedText) => {
    const client = await createFilledWorkspace('EUR');

    expect(await exportCsv(client, 'activity', { languageTag })).toBe(expectedText);
  },
);

test('an image list has no file keys', async () => {
  const text = await exportCsv(await createFilledWorkspace('EUR'), 'image');

  expect(text).toBe('\ufeffName,Width,Height,Size,Active\r\nLogo,20,10,300,Yes\r\n');
});

test('a phone number with a plus sign reaches another workspace intact', async () => {
  const [source, target] = [await createTestWorkspace(), await createTestWorkspace()];
  await createCustomer(source, { phone: '+31 20 555 0142' });

  await importCsv(target, 'customer', await exportCsv(source, 'customer'));

  expect(listRecords(target, 'customer')).toMatchObject([{ phone: '+31 20 555 0142' }]);
});

describe('the round trip changes nothing', () => {
  const planRoundTrip = async (client, entityType, options) =>
    countRows(await planCsv(client, entityType, await exportCsv(client, entityType, options)));

  test('for any text', async () => {
    const text = fc.string({ unit: fc.constantFrom(...'a0é \t\r\n,;|"\'=+-@') });

    await fc.assert(
      fc.asyncProperty(text, async (notes) => {
        const client = await createTestWorkspace();
        await createCustomer(client, { notes });

        expect(await planRoundTrip(client, 'customer')).toEqual({ unchanged: 1 });
      }),
    );
  });

  test.each(['#N/A', '1E+10'])('for the stored text %s', async (notes) => {
    const client = await createTestWorkspace();
    await createCustomer(client, { notes });

    expect(await planRoundTrip(client, 'customer')).toEqual({ unchanged: 1 });
  });

  test('for records and references with the same name', async () => {
    const client = await createTestWorkspace();
    for (const capacity of [2, 3]) {
      const color = await createRecord(client, 'color', { name: 'Red', hex: '#FF0000' });
      await createRecord(client, 'resource', { name: 'Van', capacity, colorId: color.id });
    }

    expect(await planRoundTrip(client, 'resource')).toEqual({ unchanged: 2 });
  });

  test('for text that another app stored without normalizing it', async () => {
    const client = await createTestWorkspace();
    await receiveRecords(client, [
      { entityType: 'customer', code: 'C1', name: ' Zoe\u0308 ', city: '', notes: 'a\r\nb' },
    ]);

    expect(await planRoundTrip(client, 'customer')).toEqual({ unchanged: 1 });
  });

  test('for a list of deleted records', async () => {
    const client = await createTestWorkspace();
    await deleteRecord(client, await createCustomer(client));

    expect(await planRoundTrip(client, 'customer', { status: 'deleted' })).toEqual({ rejected: 1 });
  });
});
