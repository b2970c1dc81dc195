import { TEXT_CONTEXT } from '../../../test/auditSupport';
import {
  createCustomer,
  createRecord,
  createTestWorkspace,
  updateRecord,
} from '../../../test/createTestWorkspace';
import { receiveRecords, rejectLastChange } from '../../../test/serverResponses';
import { listOutboxItems } from '../../sync/outbox';
import { deleteRecord } from '../deleteRecord';
import { getSettings } from '../queryRecords';
import { describeFailure } from './describeFailure';

const RETAIL = { entityType: 'customerCategory', name: 'Retail' };
const MISSING_CATEGORY_ERROR = { code: 'reference_not_found', field: 'categoryId' };

let workspace;
beforeEach(async () => {
  workspace = await createTestWorkspace();
});

async function describeRejection(error) {
  await rejectLastChange(workspace, error);
  return describeFailure(workspace, listOutboxItems(workspace).at(-1), TEXT_CONTEXT.t);
}

test('a duplicate code names its holder', async () => {
  await createCustomer(workspace, { code: 'c248' });
  await receiveRecords(workspace, [{ entityType: 'customer', code: 'C248', name: 'Acorn' }]);

  expect(await describeRejection({ code: 'code_in_use', field: 'code' })).toEqual({
    reason: 'Code already in use',
    explanation: '“Acorn” took C248 first.',
    remedies: ['changeCode'],
  });
});

test('a code that has become free can be sent again', async () => {
  await createCustomer(workspace, { code: 'C248' });

  expect((await describeRejection({ code: 'code_in_use', field: 'code' })).remedies).toEqual([
    'retry',
  ]);
});

test('a reference to a deleted record names the field and the record', async () => {
  const [retail] = await receiveRecords(workspace, [RETAIL]);
  await createCustomer(workspace, { categoryId: retail.id });
  await receiveRecords(workspace, [{ ...retail, deleted: true }]);

  expect(await describeRejection(MISSING_CATEGORY_ERROR)).toMatchObject({
    explanation: 'Category: “Retail” was deleted on another device.',
    remedies: ['edit'],
  });
});

test('a reference to a record that failed itself points to that failure', async () => {
  const retail = await createRecord(workspace, 'customerCategory', { name: 'Retail' });
  await rejectLastChange(workspace, { code: 'invalid_field' });
  await createCustomer(workspace, { categoryId: retail.id });

  expect((await describeRejection(MISSING_CATEGORY_ERROR)).explanation).toMatch(
    /“Retail” failed to sync/,
  );
});

test('a refused delete counts the records that use it', async () => {
  const [retail] = await receiveRecords(workspace, [RETAIL]);
  await deleteRecord(workspace, retail);
  await receiveRecords(workspace, [
    { entityType: 'customer', code: 'C1', name: 'Acorn', categoryId: retail.id },
  ]);

  expect(await describeRejection({ code: 'record_in_use' })).toMatchObject({
    explanation: '1 record started using it in the meantime.',
    remedies: ['showReferrers'],
  });
});

test('a merge that breaks a rule states the rule', async () => {
  const [term] = await receiveRecords(workspace, [
    { entityType: 'paymentTerm', name: 'Net', daysDue: 30 },
  ]);
  await updateRecord(workspace, term, { discountDays: 10 });
  await receiveRecords(workspace, [{ ...term, daysDue: 7 }]);

  const { explanation } = await describeRejection({ code: 'invalid_field', field: 'discountDays' });

  expect(explanation).toBe('Discount days: Can’t be more than the days until due');
});

test('a refused setting says that it takes an admin', async () => {
  await updateRecord(workspace, getSettings(workspace), { paperSize: 'Letter' });

  expect((await describeRejection({ code: 'forbidden' })).explanation).toBe(
    'Only an admin can change settings.',
  );
});

test('an error code from a newer server gets a general reason and a retry', async () => {
  await createCustomer(workspace);

  expect(await describeRejection({ code: 'quota_exceeded' })).toMatchObject({
    reason: 'The server refused this change',
    remedies: ['retry'],
  });
});
