import {
  createNamedEntry,
  getNewestEntry,
  listFieldTexts,
  TEXT_CONTEXT,
} from '../../../test/auditSupport';
import {
  createCustomer,
  createRecord,
  createTestWorkspace,
  updateRecord,
} from '../../../test/createTestWorkspace';
import { confirmOutbox, receiveAuditEntries } from '../../../test/serverResponses';
import { listAuditEntries } from '../auditEntries';
import { deleteRecord } from '../deleteRecord';
import { getSettings } from '../queryRecords';
import { describeEntry } from './describeEntry';

const EVENING_RAISE = { name: 'Evening', appliesTo: 'evening', type: 'amount', value: 500 };
const CITY_UPDATE = { oldValues: { city: 'Leeds' }, newValues: { city: 'York' } };

let workspace;
beforeEach(async () => {
  workspace = await createTestWorkspace();
});

async function describeNewestEntry() {
  return describeEntry(await getNewestEntry(workspace), TEXT_CONTEXT);
}

async function describeReceivedEntry(entry) {
  await receiveAuditEntries(workspace, [entry]);
  return describeNewestEntry();
}

describe('fields', () => {
  test('a create lists the values that were filled in, in editor order', async () => {
    await createCustomer(workspace, { phone: '555-0142', city: 'Leeds' });

    const { fields } = await describeNewestEntry();

    expect(listFieldTexts(fields)).toEqual([
      ['Code', undefined, 'C001'],
      ['Name', undefined, 'Northwind Bakery'],
      ['City', undefined, 'Leeds'],
      ['Phone', undefined, '555-0142'],
    ]);
  });

  test('a delete lists the last values', async () => {
    await deleteRecord(workspace, await createCustomer(workspace));

    const { fields } = await describeNewestEntry();

    expect(listFieldTexts(fields)).toEqual([
      ['Code', 'C001', undefined],
      ['Name', 'Northwind Bakery', undefined],
    ]);
  });

  test('a cleared value reads "Not set"', async () => {
    const { fields } = await describeReceivedEntry({ ...CITY_UPDATE, newValues: { city: null } });

    expect(fields[0].newValue).toEqual({ text: 'Not set', isEmpty: true });
  });

  test('references keep their names after one is renamed and the other deleted', async () => {
    const retail = await createRecord(workspace, 'customerCategory', { name: 'Retail' });
    const trade = await createRecord(workspace, 'customerCategory', { name: 'Trade' });
    const customer = await createCustomer(workspace, { categoryId: retail.id });
    await updateRecord(workspace, customer, { categoryId: trade.id });
    await updateRecord(workspace, trade, { name: 'Wholesale' });
    await deleteRecord(workspace, retail);
    await confirmOutbox(workspace);

    const [entry] = await listAuditEntries(workspace, { filter: { entityType: 'customer' } });

    expect(listFieldTexts(describeEntry(entry, TEXT_CONTEXT).fields)).toEqual([
      ['Category', 'Retail', 'Trade'],
    ]);
  });

  test('a reference without a label is never shown as its id', async () => {
    const { fields } = await describeReceivedEntry({ newValues: { categoryId: 'category-1' } });

    expect(fields[0].newValue.text).toBe('Unknown record');
  });

  test('a color has its name and its hex', async () => {
    const color = await createRecord(workspace, 'color', { name: 'Azure', hex: '#1792FE' });
    await updateRecord(workspace, await createCustomer(workspace), { colorId: color.id });

    const { fields } = await describeNewestEntry();

    expect(fields[0].newValue).toMatchObject({ text: 'Azure', hex: '#1792FE' });
  });

  test('a tax rate keeps three decimals', async () => {
    await createRecord(workspace, 'taxCode', { code: 'QST', ratePercent: 9.975 });

    const { fields } = await describeNewestEntry();

    expect(listFieldTexts(fields)).toContainEqual(['Rate', undefined, '9.975%']);
  });

  test('a setting whose option is null reads as that option', async () => {
    await updateRecord(workspace, getSettings(workspace), { historyMonths: null });

    const { title, fields } = await describeNewestEntry();

    expect([title, ...listFieldTexts(fields)]).toEqual([
      'Settings',
      ['History window', '12 months', 'All history'],
    ]);
  });
});

describe('units', () => {
  test("a raise's old and new value each follow their own type", async () => {
    const raise = await createRecord(workspace, 'raise', EVENING_RAISE);
    await updateRecord(workspace, raise, { type: 'percent', value: 25 });

    const { fields } = await describeNewestEntry();

    expect(listFieldTexts(fields)).toContainEqual(['Value', '£5.00', '25%']);
  });

  test.each([
    ['pending', async () => {}],
    ['synced', confirmOutbox],
  ])(
    "a %s change of a raise's value follows the type that it had then",
    async (_status, settleOutbox) => {
      const raise = await createRecord(workspace, 'raise', EVENING_RAISE);
      await updateRecord(workspace, raise, { value: 750 });
      await updateRecord(workspace, raise, { type: 'percent', value: 25 });
      await settleOutbox(workspace);

      const [, entry] = await listAuditEntries(workspace);

      expect(listFieldTexts(describeEntry(entry, TEXT_CONTEXT).fields)).toEqual([
        ['Value', '£5.00', '£7.50'],
      ]);
    },
  );

  test("an invoice's total is in the invoice's own currency", async () => {
    await receiveAuditEntries(workspace, [
      { entityType: 'relatedInvoice', action: 'create', newValues: { currencyCode: 'EUR' } },
    ]);

    const { fields } = await describeReceivedEntry({
      entityType: 'relatedInvoice',
      previousSequence: 1,
      oldValues: { totalMinor: 4500 },
      newValues: { totalMinor: 5000 },
    });

    expect(listFieldTexts(fields)).toEqual([['Total', '€45.00', '€50.00']]);
  });
});

describe('conflicts', () => {
  const describeConflict = async (outcome, storedValue, entry = CITY_UPDATE) =>
    (await describeReceivedEntry({ ...entry, conflicts: { city: { outcome, storedValue } } }))
      .fields[0];

  test('the old value is the stored one, not the one that the author saw', async () => {
    expect((await describeConflict('applied', 'Hull')).oldValue.text).toBe('Hull');
  });

  test('an applied value says what it replaced', async () => {
    expect((await describeConflict('applied', 'Hull')).conflictText).toBe(
      '“York” was kept, because this edit was made later. Dana Whitfield still saw “Leeds”, but another edit had changed it to “Hull”.',
    );
  });

  test('a superseded value is not applied, and says which value was kept', async () => {
    expect(await describeConflict('superseded', 'Hull')).toMatchObject({
      isApplied: false,
      conflictText: '“Hull” was kept, because that edit was made later than this one.',
    });
  });

  test('two edits to the same value lose nothing', async () => {
    expect((await describeConflict('superseded', 'York')).conflictText).toMatch(/nothing was lost/);
  });

  test('a delete says that its author had not seen a later value', async () => {
    const entry = { action: 'delete', oldValues: {}, newValues: { deleted: true } };

    expect((await describeConflict('applied', 'Hull', entry)).conflictText).toMatch(
      /changed this to “Hull”.*hadn’t seen/,
    );
  });
});

describe('types without a definition', () => {
  test("a member's role is named", async () => {
    const { fields } = await describeReceivedEntry({
      entityType: 'member',
      oldValues: { role: 'user' },
      newValues: { role: 'admin' },
    });

    expect(listFieldTexts(fields)).toEqual([['Role', 'Office user', 'Admin']]);
  });

  test.each([
    ['workspace', 'create', 'Workspace', 'Created'],
    ['member', 'create', 'Team member', 'Joined'],
    ['member', 'delete', 'Team member', 'Removed'],
    ['appToken', 'delete', 'Connected app', 'Revoked'],
  ])('a %s %s reads "%s, %s"', async (entityType, action, typeName, eventLabel) => {
    expect(await describeReceivedEntry({ entityType, action })).toMatchObject({
      typeName,
      eventLabel,
    });
  });

  test('a type from a newer server is shown by its raw names', async () => {
    const { title, typeName, fields } = await describeReceivedEntry(
      createNamedEntry('Van 4', {
        entityType: 'vehicle',
        oldValues: { seats: 2 },
        newValues: { seats: 3 },
      }),
    );

    expect([title, typeName, ...listFieldTexts(fields)]).toEqual([
      'Van 4',
      'vehicle',
      ['seats', '2', '3'],
    ]);
  });

  test('a reference field from a newer server shows the name of its target', async () => {
    const { fields } = await describeReceivedEntry({
      newValues: { regionId: 'region-1' },
      recordLabels: { 'region-1': { name: 'North' } },
    });

    expect(listFieldTexts(fields)).toEqual([['regionId', 'Not set', 'North']]);
  });
});

test.each([
  [{ active: false }, 'Deactivated'],
  [{ active: true }, 'Reactivated'],
  [{ deleted: false }, 'Restored'],
  [{ active: false, city: 'York' }, 'Changed'],
])('an update of %j reads "%s"', async (newValues, expected) => {
  expect((await describeReceivedEntry({ newValues })).eventLabel).toBe(expected);
});

test.each([
  ['2027-01-05T10:09:59.000Z', null],
  ['2027-01-05T10:10:00.000Z', 'Reached the server 10 minutes later'],
  ['2027-01-05T15:10:00.000Z', 'Reached the server 5 hours later'],
  ['2027-01-08T11:00:00.000Z', 'Reached the server 3 days later'],
])(
  'a change of 5 January 10:00 that arrives at %s has the delay text %j',
  async (receivedAt, expected) => {
    const { delayText } = await describeReceivedEntry({
      at: '2027-01-05T10:00:00.000Z',
      receivedAt,
    });

    expect(delayText).toBe(expected);
  },
);
