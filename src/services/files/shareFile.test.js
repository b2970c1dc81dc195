import { createTestWorkspace } from '../../../test/createTestWorkspace';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { FILE_CONTENT, receiveDocument, serveFile } from '../../../test/fileFixtures';
import { shareDocument, shareTextFile } from './shareFile';

test('a text file is shared under its title', async () => {
  const adapters = createFakeAdapters();

  await shareTextFile(adapters, { text: 'code,name', title: 'Customers', mimeType: 'text/csv' });

  expect(adapters.sharing.sharedFiles).toEqual([
    { fileName: 'Customers.csv', mimeType: 'text/csv', text: 'code,name' },
  ]);
});

test('a document is downloaded before it is shared', async () => {
  const client = await createTestWorkspace();
  serveFile(client);

  await shareDocument(client, await receiveDocument(client));

  expect(client.adapters.sharing.sharedFiles).toEqual([
    { fileName: 'Site survey.pdf', mimeType: 'application/pdf', text: FILE_CONTENT },
  ]);
});

test('a failed download keeps its own error code', async () => {
  const client = await createTestWorkspace();

  await expect(shareDocument(client, await receiveDocument(client))).rejects.toMatchObject({
    code: 'offline',
  });
});
