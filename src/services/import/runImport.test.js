import {
  createCustomer,
  createTestWorkspace,
  restartWorkspace,
} from '../../../test/createTestWorkspace';
import { countRows, createNamesCsv, importCsv, planCsv } from '../../../test/importSupport';
import { listOutboxItems } from '../../sync/outbox';
import { listAuditEntries } from '../auditEntries';
import { listRecords } from '../queryRecords';
import { IMPORT_BATCH_SIZE, runImport } from './runImport';

let client;
const listCustomers = () => listRecords(client, 'customer');

beforeEach(async () => {
  client = await createTestWorkspace();
});

test('three existing customers, two of them changed, give exactly two update entries', async () => {
  for (const code of ['C1', 'C2', 'C3'])
    await createCustomer(client, { code, name: code, city: 'Leeds' });

  await importCsv(client, 'customer', 'Code,Name,City\nC1,C1,York\nC2,C2,Leeds\nC3,C3,Hull');

  const newEntries = (await listAuditEntries(client)).slice(0, -3);
  expect(
    newEntries.map(({ action, oldValues, newValues }) => [action, oldValues, newValues]),
  ).toEqual([
    ['update', { city: 'Leeds' }, { city: 'Hull' }],
    ['update', { city: 'Leeds' }, { city: 'York' }],
  ]);
});

test.each([
  [
    'a BOM, CRLF, semicolons and leading zeros',
    '\ufeffCode;Name;Postal code\r\n0042;"Holm; Berg, Partner";01067\r\n',
    [{ code: '0042', name: 'Holm; Berg, Partner', postalCode: '01067' }],
  ],
  [
    'its header on line 4',
    'Customer list\nPrinted 9 January\n\nCode,Name\nK1,Acorn',
    [{ code: 'K1', name: 'Acorn' }],
  ],
  [
    'two Phone columns',
    'Name,Phone,Phone,City\nAcorn,111,222,York',
    [{ phone: '111', city: 'York' }],
  ],
  [
    'no code column',
    'Name\nAcorn\nBirch',
    [
      { code: 'C001', name: 'Acorn' },
      { code: 'C002', name: 'Birch' },
    ],
  ],
  ['a trailing separator', 'Code;Name;\nK1;Acorn;', [{ code: 'K1', name: 'Acorn' }]],
  [
    'a trailing separator below the header only',
    'Code;Name\nK1;Acorn;',
    [{ code: 'K1', name: 'Acorn' }],
  ],
  [
    'a line break in a cell',
    'Name,Notes,City\r\nAcorn,"Gate 2\r\nRing twice",York',
    [{ notes: 'Gate 2\nRing twice', city: 'York' }],
  ],
  ['a 19-digit code', 'Code,Name\n1234567890123456789,Acorn', [{ code: '1234567890123456789' }]],
  [
    'rows shorter than the header',
    'Name,City,Phone\nAcorn\nBirch,York',
    [
      { name: 'Acorn', city: null },
      { name: 'Birch', city: 'York', phone: null },
    ],
  ],
  ['decomposed accents', 'Name\nZoe\u0308', [{ name: 'Zo\u00eb' }]],
])('a file with %s imports correctly', async (_description, content, expectedCustomers) => {
  await importCsv(client, 'customer', content);

  expect(listCustomers()).toMatchObject(expectedCustomers);
});

test('a missing category is created for its customers', async () => {
  await importCsv(client, 'customer', 'Name,Category\nAcorn,Retail\nBirch,retail');

  const categories = listRecords(client, 'customerCategory');
  expect(categories).toMatchObject([{ name: 'Retail' }]);
  expect(listCustomers().map(({ categoryId }) => categoryId)).toEqual([
    categories[0].id,
    categories[0].id,
  ]);
});

test('importing the same file again changes nothing', async () => {
  await createCustomer(client, { code: 'C1', name: 'Acorn' });
  const content = 'Code,Name,Category\nC1,Birch,Retail\n,Acorn,Trade\n,Cove,\n,cove,Retail\nC9,,';
  await importCsv(client, 'customer', content);
  const changeCount = listOutboxItems(client).length;

  const plan = await importCsv(client, 'customer', content);

  expect(countRows(plan)).toEqual({ unchanged: 3, rejected: 2 });
  expect(listOutboxItems(client)).toHaveLength(changeCount);
});

describe('with more rows than one batch', () => {
  const ROW_COUNT = IMPORT_BATCH_SIZE + 10;
  const CONTENT = createNamesCsv(ROW_COUNT);

  test('progress is reported after each batch', async () => {
    const onProgress = jest.fn();

    await runImport(client, await planCsv(client, 'customer', CONTENT), { onProgress });

    expect(onProgress.mock.calls).toEqual([[IMPORT_BATCH_SIZE], [ROW_COUNT]]);
  });

  test('an abort stops after the current batch', async () => {
    const controller = new AbortController();
    const plan = await planCsv(client, 'customer', CONTENT);

    await runImport(client, plan, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(listCustomers()).toHaveLength(IMPORT_BATCH_SIZE);
  });

  test('a second import completes one that a storage failure interrupted', async () => {
    const { storage } = client.adapters;
    const plan = await planCsv(client, 'customer', CONTENT);
    await expect(
      runImport(client, plan, { onProgress: () => storage.failWrites() }),
    ).rejects.toThrow();
    storage.allowWrites();
    client = await restartWorkspace(client);

    const secondPlan = await importCsv(client, 'customer', CONTENT);

    expect(countRows(secondPlan)).toEqual({ unchanged: IMPORT_BATCH_SIZE, new: 10 });
    expect(listCustomers()).toHaveLength(ROW_COUNT);
  });
});
