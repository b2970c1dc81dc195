import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { createAccount, createAppToken } from '../../dev/backend/accounts';
import { pullWorkspace, pushChanges } from '../../dev/backend/changes';
import { getSharedBackend } from '../support/getSharedBackend';

const GUIDE_PATH = path.join(__dirname, '../../docs/integration.md');

let workingDirectory;
let documentedResponses;
let actualResponses;
let workspace;

function extractCodeBlocks(markdown, language) {
  const pattern = new RegExp(`^\`\`\`${language}\n(.*?)^\`\`\`$`, 'gms');
  return [...markdown.matchAll(pattern)].map((match) => match[1]);
}

async function runExample(script, { serverUrl, token }) {
  const { stdout } = await promisify(execFile)('sh', ['-eu', '-c', script], {
    cwd: workingDirectory,
    env: { PATH: process.env.PATH, REGISTRA_URL: serverUrl, REGISTRA_TOKEN: token },
  });
  return JSON.parse(stdout);
}

const findRecord = (entityType) =>
  workspace.records.find((record) => record.entityType === entityType);

beforeAll(async () => {
  workingDirectory = await mkdtemp(path.join(tmpdir(), 'registra-guide-'));
  const admin = await createAccount(getSharedBackend());
  await pushChanges(admin, [
    {
      entityType: 'taxCode',
      newValues: { code: 'STD', description: 'Standard', ratePercent: 5.5 },
    },
  ]);
  const invoicingApp = await createAppToken(admin, {
    name: 'invoicing',
    access: 'readWrite',
    canWriteRelated: true,
  });

  const guide = await readFile(GUIDE_PATH, 'utf8');
  documentedResponses = extractCodeBlocks(guide, 'json').map((text) => JSON.parse(text));
  actualResponses = [];
  for (const script of extractCodeBlocks(guide, 'sh')) {
    actualResponses.push(await runExample(script, invoicingApp));
  }
  workspace = await pullWorkspace(admin);
});

afterAll(() => rm(workingDirectory, { recursive: true }));

test('each example prints the response that the guide shows', () => {
  expect(actualResponses).toMatchObject(documentedResponses);
});

test('the examples create and update a customer', () => {
  expect(findRecord('customer')).toMatchObject({
    code: 'C001',
    city: 'York',
    sourceApp: 'invoicing',
  });
});

test('the examples post an invoice to that customer', () => {
  expect(findRecord('relatedInvoice')).toMatchObject({
    customerId: findRecord('customer').id,
    totalMinor: 124000,
  });
});

test('centralized mode flags the customer changes but not the invoice', () => {
  const entries = workspace.auditEntries.filter(({ sourceApp }) => sourceApp === 'invoicing');

  expect(entries).toMatchObject([
    { entityType: 'customer', flagged: true },
    { entityType: 'customer', flagged: true },
    { entityType: 'relatedInvoice', flagged: false },
  ]);
});
