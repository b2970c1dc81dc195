import { render, screen } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { PdfViewer } from './PdfViewer';

jest.mock('react-native-pdf', () => ({ __esModule: true, default: () => null }));

function renderPdfProps(props) {
  render(<PdfViewer uri="file:///survey.bin" {...props} />);
  return screen.UNSAFE_getByType(Pdf).props;
}

test('opens the local file without trusting all certificates', () => {
  expect(renderPdfProps()).toMatchObject({
    source: { uri: 'file:///survey.bin' },
    trustAllCerts: false,
  });
});

test('reports the page after loading and after scrolling', () => {
  const onPageChange = jest.fn();
  const { onLoadComplete, onPageChanged } = renderPdfProps({ onPageChange });

  onLoadComplete(3);
  onPageChanged(2, 3);

  expect(onPageChange.mock.calls).toEqual([
    [{ pageNumber: 1, pageCount: 3 }],
    [{ pageNumber: 2, pageCount: 3 }],
  ]);
});

test('passes on an error', () => {
  const onError = jest.fn();
  const error = new Error('Password required');

  renderPdfProps({ onError }).onError(error);

  expect(onError).toHaveBeenCalledWith(error);
});
