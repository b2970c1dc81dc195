import {
  createCustomer,
  createRecord,
  createTestWorkspace,
} from '../../../test/createTestWorkspace';
import { countRows, listNewValues, listProblems, planCsv } from '../../../test/importSupport';
import { deleteRecord } from '../deleteRecord';
import { saveSettings } from '../settings';

let client;
const planCustomers = (content, options) => planCsv(client, 'customer', content, options);
const listChanges = ({ rowsByStatus }) => rowsByStatus.changed.map(({ values }) => values);

beforeEach(async () => {
  client = await createTestWorkspace();
});

test('rows are counted as new, changed, unchanged or rejected', async () => {
  await createCustomer(client, { code: 'C1', name: 'Acorn' });
  await createCustomer(client, { code: 'C2', name: 'Birch' });

  const plan = await planCustomers('Code,Name\nC1,Acorn\nC2,Beech\nC3,Cove\nC4,');

  expect(countRows(plan)).toEqual({ new: 1, changed: 1, unchanged: 1, rejected: 1 });
});

test('planning writes nothing', async () => {
  const writeCount = client.adapters.storage.getWriteCount();

  await planCustomers('Name,Category\nAcorn,Retail');

  expect(client.adapters.storage.getWriteCount()).toBe(writeCount);
});

describe('matching', () => {
  test('a code matches in any case', async () => {
    const customer = await createCustomer(client, { code: 'C1', name: 'Acorn' });

    const plan = await planCustomers('Code,Name\nc1,Acorn Tools');

    expect(plan.rowsByStatus.changed).toMatchObject([{ record: { id: customer.id } }]);
  });

  test('a row without a code matches by name and keeps the code', async () => {
    await createCustomer(client, { code: 'C1', name: 'Acorn' });

    expect(listChanges(await planCustomers('Code,Name,City\n,Acorn,York'))).toEqual([
      { city: 'York' },
    ]);
  });

  test('a new code adds a record even when the name exists', async () => {
    await createCustomer(client, { code: 'C1', name: 'Acorn' });

    expect(countRows(await planCustomers('Code,Name\nC2,Acorn'))).toEqual({ new: 1 });
  });

  test('a name that two records have is rejected', async () => {
    await createCustomer(client, { code: 'C1', name: 'Acorn' });
    await createCustomer(client, { code: 'C2', name: 'ACORN' });

    expect(listProblems(await planCustomers('Name,City\nAcorn,York'))).toEqual([
      { line: 2, column: 'Name', code: 'ambiguous_match' },
    ]);
  });

  test('a holiday matches by name and date', async () => {
    await createRecord(client, 'holiday', { name: 'Easter', date: '2027-03-28' });

    const plan = await planCsv(
      client,
      'holiday',
      'Name,Date\nEaster,28/03/2027\nEaster,16/04/2028',
    );

    expect(countRows(plan)).toEqual({ unchanged: 1, new: 1 });
  });

  test('a deleted record is not matched', async () => {
    await deleteRecord(client, await createCustomer(client, { code: 'C1', name: 'Acorn' }));

    expect(countRows(await planCustomers('Code,Name\nC1,Acorn'))).toEqual({ new: 1 });
  });
});

describe('values', () => {
  test('a field without a column keeps its value', async () => {
    await createCustomer(client, { code: 'C1', city: 'York', phone: '555' });

    expect(listChanges(await planCustomers('Code,City\nC1,Hull'))).toEqual([{ city: 'Hull' }]);
  });

  test('an empty cell clears its field', async () => {
    await createCustomer(client, { code: 'C1', city: 'York' });

    expect(listChanges(await planCustomers('Code,City\nC1,'))).toEqual([{ city: null }]);
  });

  test('a short row leaves its remaining fields alone', async () => {
    await createCustomer(client, { code: 'C1', city: 'York' });

    expect(countRows(await planCustomers('Code,City\nC1'))).toEqual({ unchanged: 1 });
  });

  test('an empty Active cell does not deactivate', async () => {
    await createCustomer(client, { code: 'C1' });

    expect(countRows(await planCustomers('Code,Active\nC1,'))).toEqual({ unchanged: 1 });
  });

  test('a new record gets the default of a field without a column', async () => {
    const category = await createRecord(client, 'customerCategory', { name: 'Retail' });
    await saveSettings(client, { defaultCustomerCategoryId: category.id });

    expect(listNewValues(await planCustomers('Name\nAcorn'), 'categoryId')).toEqual([category.id]);
  });

  test("a raise's type cannot change without its value", async () => {
    await createRecord(client, 'raise', {
      name: 'Late',
      appliesTo: 'evening',
      type: 'percent',
      value: 25,
    });

    const plan = await planCsv(client, 'raise', 'Name,Raise type\nLate,Amount');

    expect(plan.rowsByStatus.rejected[0].problems).toMatchObject([
      { fieldName: 'value', code: 'required' },
    ]);
  });
});

describe('generated codes', () => {
  test("continue after the list's, the deleted and the file's codes", async () => {
    await createCustomer(client, { code: 'K08' });
    await deleteRecord(client, await createCustomer(client, { code: 'K10' }));

    const plan = await planCustomers('Code,Name\n,Acorn\nK09,Birch\n,Cove');

    expect(listNewValues(plan, 'code')).toEqual(['K11', 'K09', 'K12']);
  });

  test('do not continue tax codes, whose numbers mean a rate', async () => {
    await createRecord(client, 'taxCode', { code: 'VAT20', ratePercent: 20 });
    await createRecord(client, 'taxCode', { code: 't001', ratePercent: 0 });

    const plan = await planCsv(client, 'taxCode', 'Description,Rate\nReduced,5');

    expect(listNewValues(plan, 'code')).toEqual(['T002']);
  });

  test('are not given to a row that a second import could not match', async () => {
    const plan = await planCsv(client, 'taxCode', 'Code,Description,Rate\n,,5');

    expect(listProblems(plan)).toEqual([{ line: 2, column: 'Code', code: 'required' }]);
  });
});

describe('references', () => {
  test('resolve by name in any case', async () => {
    const term = await createRecord(client, 'paymentTerm', { name: 'Net 30', daysDue: 30 });

    const plan = await planCustomers('Name,Terms\nAcorn,NET 30');

    expect(listNewValues(plan, 'paymentTermId')).toEqual([term.id]);
  });

  test('a name that two active records have is rejected', async () => {
    await createRecord(client, 'color', { name: 'Red', hex: '#FF0000' });
    await createRecord(client, 'color', { name: 'Red', hex: '#EE0000' });

    expect(listProblems(await planCustomers('Name,Color\nAcorn,Red'))).toEqual([
      { line: 2, column: 'Color', code: 'ambiguous_reference' },
    ]);
  });

  test('a missing category is offered once', async () => {
    const plan = await planCustomers('Name,Category\nAcorn,Retail\nBirch,retail');

    expect(plan.missingCategoryNames).toEqual(['Retail']);
  });

  test('a category that only a rejected row names is not created', async () => {
    expect((await planCustomers('Name,Category\n,Retail')).categoryDrafts).toEqual([]);
  });

  test('declining the offer rejects the rows of a missing category', async () => {
    const plan = await planCustomers('Name,Category\nAcorn,Retail', { createsCategories: false });

    expect(listProblems(plan)).toEqual([
      { line: 2, column: 'Category', code: 'unknown_reference' },
    ]);
  });
});

test.each([
  ['a repeated code', 'Code,Name\nC1,Acorn\nc1,Birch', 3, 'Code', 'duplicate_code'],
  ['a repeated name', 'Name\nAcorn\nacorn', 3, 'Name', 'duplicate_name'],
  ['the name of a row with a code', 'Code,Name\n,Acorn\nC1,Acorn', 2, 'Name', 'duplicate_name'],
  ['no name', 'Name,City\n,York', 2, 'Name', 'required'],
  ['a long name', `Name\n${'a'.repeat(121)}`, 2, 'Name', 'too_long'],
  ['a bad address', 'Name,Email\nAcorn,orders@', 2, 'Email', 'invalid_email'],
  ['an unknown tax code', 'Name,Tax code\nAcorn,V9', 2, 'Tax code', 'unknown_reference'],
  ['a deletion mark', 'Name,Deleted\nAcorn,Yes', 2, 'Deleted', 'marked_deleted'],
  ['an unquoted delimiter', 'Name,City\nHolm, Berg,York', 2, undefined, 'extra_cells'],
  [
    'an unquoted and a trailing delimiter',
    'Name,City,\nHolm, Berg,York,',
    2,
    undefined,
    'extra_cells',
  ],
  ['the column names', 'Name,City\nAcorn,York\nName,City', 3, undefined, 'repeated_header'],
  ['totals', 'Name,Balance\nAcorn,5\nTotal,5', 3, undefined, 'total_row'],
])(
  'a row with %s is rejected with its line and column',
  async (_description, content, line, column, code) => {
    expect(listProblems(await planCustomers(content))).toEqual([{ line, column, code }]);
  },
);
