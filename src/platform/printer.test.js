import { printToFileAsync } from 'expo-print';

import { printer } from './printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

test('prints at the given page size and a fixed text zoom', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///print.pdf', numberOfPages: 1 });

  const uri = await printer.printToFile({ html: '<p>A4</p>', width: 595, height: 842 });

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>A4</p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
  expect(uri).toBe('file:///print.pdf');
});
