import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares a local file with its type', async () => {
  await sharing.shareFile({ uri: 'file:///a.csv', fileName: 'a.csv', mimeType: 'text/csv' });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.csv', {
    mimeType: 'text/csv',
    dialogTitle: 'a.csv',
  });
});
