import { getNewestEntry, listFieldTexts, TEXT_CONTEXT } from '../../../test/auditSupport';
import {
  createCustomer,
  createRecord,
  createTestWorkspace,
  updateRecord,
} from '../../../test/createTestWorkspace';
import {
  receiveAuditEntries,
  receiveRecords,
  rejectLastChange,
} from '../../../test/serverResponses';
import { listAuditEntries } from '../auditEntries';
import { deleteRecord, restoreRecord } from '../deleteRecord';
import { getSettings } from '../queryRecords';
import { saveRecord } from '../saveRecord';
import { getLostEditDraft, getRestoreDraft, previewRestore } from './restoreValues';

let workspace;
let customer;
beforeEach(async () => {
  workspace = await createTestWorkspace();
  customer = await createCustomer(workspace, { city: 'Leeds' });
});

async function createUpdateEntry(record, values) {
  await updateRecord(workspace, record, values);
  return getNewestEntry(workspace);
}

async function createDeleteEntry(record) {
  await deleteRecord(workspace, record);
  return getNewestEntry(workspace);
}

async function receiveEntry({ entityType, id }, values) {
  const [entry] = await receiveAuditEntries(workspace, [{ entityType, entityId: id, ...values }]);
  return entry;
}

const restoreEntry = (entry) => saveRecord(workspace, getRestoreDraft(workspace, entry));
const previewEntry = (entry) =>
  previewRestore(workspace, getRestoreDraft(workspace, entry), TEXT_CONTEXT);

describe('restoring', () => {
  test('adds an entry and leaves the restored one as it was', async () => {
    const entry = await createUpdateEntry(customer, { city: 'York' });

    await restoreEntry(entry);

    expect(await listAuditEntries(workspace, { limit: 2 })).toMatchObject([
      { oldValues: { city: 'York' }, newValues: { city: 'Leeds' } },
      entry,
    ]);
  });

  test('keeps later edits of other fields', async () => {
    const entry = await createUpdateEntry(customer, { city: 'York' });
    await updateRecord(workspace, customer, { phone: '555-0142' });

    expect(await restoreEntry(entry)).toMatchObject({ city: 'Leeds', phone: '555-0142' });
  });

  test("takes a conflict's stored value as the old value", async () => {
    const entry = await receiveEntry(customer, {
      oldValues: { city: 'Leeds' },
      newValues: { city: 'York' },
      conflicts: { city: { outcome: 'applied', storedValue: 'Hull' } },
    });

    expect((await restoreEntry(entry)).city).toBe('Hull');
  });

  test("brings a raise's value back together with its type", async () => {
    const raise = await createRecord(workspace, 'raise', {
      name: 'Evening',
      appliesTo: 'evening',
      type: 'percent',
      value: 20,
    });
    const entry = await createUpdateEntry(raise, { value: 25 });
    await updateRecord(workspace, raise, { type: 'amount', value: 500 });

    expect(await restoreEntry(entry)).toMatchObject({ type: 'percent', value: 20 });
  });

  test('a delete brings the record back', async () => {
    const entry = await createDeleteEntry(customer);

    expect(await restoreEntry(entry)).toMatchObject({ deleted: false, city: 'Leeds' });
  });

  test('never changes the file of an image', async () => {
    const [image] = await receiveRecords(workspace, [{ entityType: 'image', name: 'New logo' }]);
    const entry = await receiveEntry(image, {
      oldValues: { name: 'Logo', fileKey: 'a'.repeat(64), width: 100, height: 50, sizeBytes: 900 },
    });

    expect(getRestoreDraft(workspace, entry).values).toEqual({ name: 'Logo', deleted: false });
  });
});

describe('restoring is not offered', () => {
  test('on a create', async () => {
    expect(getRestoreDraft(workspace, await getNewestEntry(workspace))).toBeNull();
  });

  test('on a restore, whose reverse is a delete', async () => {
    await deleteRecord(workspace, customer);
    await restoreRecord(workspace, customer);

    expect(getRestoreDraft(workspace, await getNewestEntry(workspace))).toBeNull();
  });

  test('on a failed change', async () => {
    await updateRecord(workspace, customer, { code: 'C002' });
    await rejectLastChange(workspace);

    expect(getRestoreDraft(workspace, await getNewestEntry(workspace))).toBeNull();
  });

  test.each(['workspace', 'member', 'appToken'])('on a %s entry', async (entityType) => {
    const entry = await receiveEntry({ entityType, id: 'id-1' }, { oldValues: { name: 'Old' } });

    expect(getRestoreDraft(workspace, entry)).toBeNull();
  });

  test.each([
    ['document', { fileKey: null, uploadState: 'pending' }],
    ['relatedInvoice', { status: 'draft' }],
    ['vehicle', { active: false }],
  ])('on a change of a %s from %j', async (entityType, oldValues) => {
    const [record] = await receiveRecords(workspace, [{ entityType }]);

    expect(getRestoreDraft(workspace, await receiveEntry(record, { oldValues }))).toBeNull();
  });

  test('on a setting, to an office user', async () => {
    workspace = await createTestWorkspace({ role: 'user' });
    const entry = await receiveEntry(getSettings(workspace), {
      oldValues: { paperSize: 'Letter' },
    });

    expect(getRestoreDraft(workspace, entry)).toBeNull();
  });
});

describe('the preview', () => {
  test('goes from the current value to the old one', async () => {
    const entry = await createUpdateEntry(customer, { city: 'York' });
    await updateRecord(workspace, customer, { city: 'Hull' });

    expect(listFieldTexts(previewEntry(entry).fields)).toEqual([['City', 'Hull', 'Leeds']]);
  });

  test('is empty once the record has the old values again', async () => {
    const entry = await createUpdateEntry(customer, { city: 'York' });
    await restoreEntry(entry);

    expect(previewEntry(entry).fields).toEqual([]);
  });

  test('of a deleted record lists the values that come back', async () => {
    const { fields } = previewEntry(await createDeleteEntry(customer));

    expect(fields.map((field) => field.newValue.text)).toEqual([
      'C001',
      'Northwind Bakery',
      'Leeds',
    ]);
  });

  test('names the record that has taken the old code', async () => {
    const entry = await createDeleteEntry(customer);
    await createCustomer(workspace, { code: 'c001', name: 'Acorn Hardware' });

    expect(previewEntry(entry).errors).toMatchObject([
      { code: 'code_in_use', blockingRecord: { name: 'Acorn Hardware' } },
    ]);
  });

  test('names an old category that has been deleted', async () => {
    const retail = await createRecord(workspace, 'customerCategory', { name: 'Retail' });
    await updateRecord(workspace, customer, { categoryId: retail.id });
    const entry = await createUpdateEntry(customer, { categoryId: null });
    await deleteRecord(workspace, retail);

    expect(previewEntry(entry).errors).toMatchObject([
      { code: 'reference_not_found', blockingRecord: { name: 'Retail' } },
    ]);
  });

  test('reports an old value that breaks a rule with a newer one', async () => {
    const term = await createRecord(workspace, 'paymentTerm', { name: 'Net', daysDue: 7 });
    const entry = await createUpdateEntry(term, { daysDue: 30 });
    await updateRecord(workspace, term, { discountDays: 10 });

    expect(previewEntry(entry).errors).toMatchObject([
      { fieldName: 'discountDays', code: 'discount_after_due' },
    ]);
  });
});

test.each([
  ['superseded', 'York'],
  ['applied', 'Hull'],
])("the user's value in a lost edit whose conflict is %s is %s", async (outcome, expected) => {
  const entry = await receiveEntry(customer, {
    newValues: { city: 'York', phone: '555-0142' },
    conflicts: { city: { outcome, storedValue: 'Hull' } },
  });

  expect(getLostEditDraft(workspace, { entry, fieldNames: ['city'] }).values).toEqual({
    city: expected,
    deleted: false,
  });
});
