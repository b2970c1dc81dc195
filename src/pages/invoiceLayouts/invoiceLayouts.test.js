import { screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'react-native';

import { createRecord, createTestWorkspace } from '../../../test/createTestWorkspace';
import { addImage } from '../../../test/fileFixtures';
import {
  chooseOption,
  flushUpdates,
  getSheet,
  pressButton,
  pressElement,
  typeText,
} from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { listRecords } from '../../services/queryRecords';

async function renderNewLayout(client) {
  renderScreen('InvoiceLayoutEditor', { client: client ?? (await createTestWorkspace()) });
  await flushUpdates();
}

const getPage = () => screen.getByTestId('invoice-page');

describe('the list', () => {
  test('a row names the paper size and says when there is no logo', async () => {
    const client = await createTestWorkspace();
    await createRecord(client, 'invoiceLayout', { name: 'Standard', paperSize: 'Letter' });

    renderScreen('InvoiceLayouts', { client });

    const row = within(screen.getByRole('button', { name: /Standard/ }));
    expect(row.getByText('Letter')).toBeOnTheScreen();
    expect(row.getByText('No logo')).toBeOnTheScreen();
  });

  test('a row opens the editor with a preview of its layout', async () => {
    const client = await createTestWorkspace();
    const values = { name: 'Standard', paperSize: 'A4', footerText: 'Thank you' };
    await createRecord(client, 'invoiceLayout', values);
    renderScreen('InvoiceLayouts', { client });

    await pressButton(/Standard/);

    expect(within(getPage()).getByText('Thank you')).toBeOnTheScreen();
  });

  test('the empty state opens the editor', async () => {
    const { navigation } = renderScreen('InvoiceLayouts', { client: await createTestWorkspace() });

    await pressButton('Add invoice layout');

    expect(navigation.getCurrentRoute().name).toBe('InvoiceLayoutEditor');
  });
});

describe('the preview', () => {
  test.each(['Header text', 'Footer text'])('follows the field %s', async (label) => {
    await renderNewLayout();

    await typeText(label, 'Harbor & Pine');

    expect(within(getPage()).getByText('Harbor & Pine')).toBeOnTheScreen();
  });

  test('follows the paper size', async () => {
    await renderNewLayout();
    expect(getPage()).toHaveStyle({ width: 595, height: 842 });

    await chooseOption(/^Paper size/, 'Letter');

    expect(getPage()).toHaveStyle({ width: 612, height: 792 });
  });

  test('shows one tax line without the breakdown', async () => {
    await renderNewLayout();

    expect(getPage()).toHaveTextContent(/Subtotal£800.00Tax£130.00Total£930.00/);
  });

  test('shows a line for each rate with the breakdown', async () => {
    await renderNewLayout();

    await pressElement(screen.getByRole('switch', { name: 'Show tax breakdown' }));

    expect(getPage()).toHaveTextContent(
      /Tax 20% on £600.00£120.00Tax 5% on £200.00£10.00Total£930.00/,
    );
  });

  test('uses the currency of the workspace', async () => {
    await renderNewLayout(await createTestWorkspace({ settings: { currencyCode: 'JPY' } }));

    expect(within(getPage()).getByText(/¥930$/)).toBeOnTheScreen();
  });

  test('opens enlarged with the unsaved text', async () => {
    await renderNewLayout();
    await typeText('Footer text', 'Thank you');

    await pressButton('Enlarge the preview');

    expect(getSheet('Preview').getByText('Thank you')).toBeOnTheScreen();
  });
});

test('a logo chosen from Images is previewed and saved', async () => {
  const client = await createTestWorkspace();
  const logo = await addImage(client, { name: 'Company logo', content: 'logo pixels' });
  await renderNewLayout(client);
  await typeText('Name (required)', 'Standard');

  await chooseOption(/^Logo/, /Company logo/);

  const image = await waitFor(() => within(getPage()).UNSAFE_getByType(Image));
  expect(client.adapters.files.readText(image.props.source.uri)).toBe('logo pixels');
  await pressButton('Save');
  expect(listRecords(client, 'invoiceLayout')).toMatchObject([{ logoImageId: logo.id }]);
});
