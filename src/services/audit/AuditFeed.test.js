import { createCustomer, createTestWorkspace } from '../../../test/createTestWorkspace';
import { confirmOutbox, receiveAuditEntries } from '../../../test/serverResponses';
import { AuditFeed } from './AuditFeed';

let workspace;
beforeEach(async () => {
  workspace = await createTestWorkspace();
});

function receiveEntries(count, values = {}) {
  return receiveAuditEntries(
    workspace,
    Array.from({ length: count }, () => values),
  );
}

function startFeed(filter = {}) {
  const feed = new AuditFeed(workspace, filter);
  return { feed, stopFeed: feed.start() };
}

/** Waits for the queued updates. */
async function readFeed(feed) {
  await feed.enqueueUpdate(() => {});
  const { entries, status } = feed.store.getState();
  return { sequences: entries.map((entry) => entry.sequence), count: entries.length, status };
}

test('the first page has 50 entries', async () => {
  await receiveEntries(120);

  expect(await readFeed(startFeed().feed)).toMatchObject({ count: 50, status: 'partial' });
});

test('exactly one page of entries is complete', async () => {
  await receiveEntries(50);

  expect(await readFeed(startFeed().feed)).toMatchObject({ count: 50, status: 'complete' });
});

test('loading more continues to the oldest entry, without gaps or repeats', async () => {
  await receiveEntries(120);
  const { feed } = startFeed();
  await readFeed(feed);

  await feed.loadMore();
  await feed.loadMore();

  expect((await readFeed(feed)).sequences).toEqual(
    Array.from({ length: 120 }, (_, index) => 120 - index),
  );
});

test('loading more while a search is filling its page continues past that page', async () => {
  await receiveEntries(200);
  const { feed } = startFeed({
    predicate: (entry) => entry.sequence > 150 || entry.sequence === 1,
  });
  await new Promise((resolve) => feed.store.subscribe(resolve));

  await feed.loadMore();

  expect(await readFeed(feed)).toMatchObject({ count: 51, status: 'complete' });
});

test('a pulled entry appears at the top', async () => {
  await receiveEntries(2);
  const { feed } = startFeed();
  await readFeed(feed);

  await receiveEntries(1);

  expect((await readFeed(feed)).sequences).toEqual([3, 2, 1]);
});

test('a pending change is replaced by its entry when it syncs', async () => {
  const { feed } = startFeed();
  await createCustomer(workspace);
  expect((await readFeed(feed)).sequences).toEqual([null]);

  await confirmOutbox(workspace);

  expect((await readFeed(feed)).sequences).toEqual([1]);
});

test('a large download leaves only the newest page loaded', async () => {
  const { feed } = startFeed();
  await readFeed(feed);

  await receiveEntries(400);

  const { sequences } = await readFeed(feed);
  expect([sequences[0], sequences.at(-1)]).toEqual([400, 351]);
});

test('a new entry does not repeat the search through older ones', async () => {
  await receiveEntries(200);
  const predicate = jest.fn(() => false);
  const { feed } = startFeed({ predicate });
  await readFeed(feed);

  await receiveEntries(1);
  await readFeed(feed);

  expect(predicate).toHaveBeenCalledTimes(201);
});

test('a match is published while the search is still running', async () => {
  await receiveEntries(200);
  const { feed } = startFeed({ predicate: (entry) => entry.sequence === 190 });
  const states = [];
  feed.store.subscribe(({ entries, status }) => states.push([entries.length, status]));

  await readFeed(feed);

  expect(states).toEqual([
    [1, 'loading'],
    [1, 'complete'],
  ]);
});

test('stopping ends a search after the page that it is reading', async () => {
  await receiveEntries(200);
  const predicate = jest.fn(() => stopFeed());
  const { feed, stopFeed } = startFeed({ predicate });

  await readFeed(feed);

  expect(predicate).toHaveBeenCalledTimes(50);
});

test('a failed read is reported, and a refresh recovers from it', async () => {
  await receiveEntries(2);
  jest.spyOn(workspace.storage, 'read').mockRejectedValueOnce(new Error('I/O error'));
  const { feed } = startFeed();
  expect((await readFeed(feed)).status).toBe('failed');

  await feed.refresh();

  expect(await readFeed(feed)).toMatchObject({ count: 2, status: 'complete' });
});
