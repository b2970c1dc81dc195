import { act, screen } from '@testing-library/react-native';

import { createTestWorkspace } from '../../../test/createTestWorkspace';
import { addDocument, failUploads } from '../../../test/fileFixtures';
import { pressButton } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { confirmOutbox } from '../../../test/serverResponses';
import { SyncBadge } from '../../components/SyncBadge';
import { listDocuments } from '../../services/files/listDocuments';
import { listUnfinishedUploads } from '../../sync/uploads';

let client;

beforeEach(async () => {
  client = await createTestWorkspace();
  await addDocument(client, { content: Buffer.alloc(4096) });
  await confirmOutbox(client);
});

test('the badge counts a pending upload', () => {
  renderScreen(<SyncBadge />, { client });

  expect(screen.getByText('Pending (1)')).toBeVisible();
});

test('a running upload shows its progress', () => {
  const [{ id }] = listUnfinishedUploads(client);
  renderScreen('Sync', { client });
  expect(screen.getByText('Waiting to upload · 4 KB')).toBeVisible();

  act(() => client.filesStore.setState({ transferredBytes: { [id]: 3072 } }));

  expect(screen.getByText('3 KB of 4 KB')).toBeVisible();
});

describe('a failed upload', () => {
  beforeEach(async () => {
    await failUploads(client);
    await confirmOutbox(client);
  });

  test('counts in the badge', () => {
    renderScreen(<SyncBadge />, { client });

    expect(screen.getByText('1 failed')).toBeVisible();
  });

  test('says how often it was refused', () => {
    renderScreen('Sync', { client });

    expect(screen.getByText('The server refused this file 5 times.')).toBeVisible();
  });

  test('is pending again after "Try again"', async () => {
    renderScreen('Sync', { client });

    await pressButton('Try again');

    expect(screen.getByText('Waiting to upload · 4 KB')).toBeVisible();
  });

  test('is removed together with its document', async () => {
    renderScreen('Sync', { client });

    await pressButton('Remove');

    expect(listDocuments(client)).toEqual([]);
    expect(listUnfinishedUploads(client)).toEqual([]);
  });
});
