import { getDocumentAsync } from 'expo-document-picker';

import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('asks for a copy of a file of the given types', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.csv', name: 'a.csv' }] });

  const file = await documentPicker.pickFile({ mimeTypes: ['text/csv'] });

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: ['text/csv'], copyToCacheDirectory: true });
  expect(file).toEqual({ uri: 'file:///a.csv', name: 'a.csv', mimeType: null });
});

test('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickFile({ mimeTypes: ['*/*'] })).toBeNull();
});
