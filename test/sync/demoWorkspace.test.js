import { pullWorkspace } from '../../dev/backend/changes';
import { createDemoWorkspace } from '../../dev/demo/createDemoWorkspace';
import { MASTER_LIST_DEFINITIONS } from '../../src/entities';
import { getSharedBackend } from '../support/getSharedBackend';

let records;
let auditEntries;

beforeAll(async () => {
  const owner = await createDemoWorkspace(getSharedBackend());
  ({ records, auditEntries } = await pullWorkspace(owner));
});

test('the demo workspace has records in every master list', () => {
  const expectedTypes = MASTER_LIST_DEFINITIONS.map((definition) => definition.entityType);

  expect(records.map((record) => record.entityType)).toEqual(expect.arrayContaining(expectedTypes));
});

test("the demo workspace's only conflict is an offline edit of a phone number", () => {
  const conflicts = auditEntries.flatMap((entry) => Object.entries(entry.conflicts));

  expect(conflicts).toEqual([['phone', { outcome: 'superseded', storedValue: '(207) 555-0188' }]]);
});

test("the demo workspace's only flagged entry is from the planning app", () => {
  expect(auditEntries.filter((entry) => entry.flagged)).toMatchObject([{ sourceApp: 'planning' }]);
});
