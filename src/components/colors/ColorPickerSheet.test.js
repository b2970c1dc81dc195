import { screen } from '@testing-library/react-native';

import { createColorWorkspace } from '../../../test/createColorWorkspace';
import { createRecord, updateRecord } from '../../../test/createTestWorkspace';
import {
  chooseOption,
  pressButton,
  pressElement,
  renderEditor,
  typeText,
} from '../../../test/recordScreens';
import { listRecords } from '../../services/queryRecords';

const NEW_CUSTOMER = { entityType: 'customer' };

const listOptionNames = () =>
  screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);

test('the options are no color and the active colors, with the default marked', async () => {
  const { client, bakery } = await createColorWorkspace();
  await renderEditor(client, bakery);

  await pressButton('Color: Teal');

  expect(listOptionNames()).toEqual(['No color', 'Amber', 'Azure, default', 'Teal']);
});

test('an inactive color is offered to the record that has it', async () => {
  const { client, bakery, sand } = await createColorWorkspace();
  await renderEditor(client, await updateRecord(client, bakery, { colorId: sand.id }));

  await pressButton('Color: Sand');

  expect(screen.getByRole('radio', { name: 'Sand, inactive' })).toBeChecked();
});

test('a search by hex narrows the options', async () => {
  const { client, bakery } = await createColorWorkspace();
  await renderEditor(client, bakery);
  await pressButton('Color: Teal');

  await typeText('Search name or hex', 'f5b0');

  expect(listOptionNames()).toEqual(['Amber']);
});

test('the preview shows the unsaved record in the tapped color', async () => {
  const { client } = await createColorWorkspace();
  await renderEditor(client, NEW_CUSTOMER);
  await typeText('Name (required)', 'Tidewater Yoga');

  await chooseOption('Color: Azure', 'Amber');

  expect(screen.getByRole('figure')).toHaveTextContent(/Tidewater Yoga.*C003.*Amber/);
});

test('the preview of no color shows the color of the category', async () => {
  const { client, bakery, amber } = await createColorWorkspace();
  const retail = await createRecord(client, 'customerCategory', {
    name: 'Retail',
    colorId: amber.id,
  });
  await renderEditor(client, await updateRecord(client, bakery, { categoryId: retail.id }));

  await chooseOption('Color: Teal', 'No color');

  expect(screen.getByRole('figure')).toHaveTextContent(/Shows its category’s color.*Amber/);
});

test('a confirmed color fills the field', async () => {
  const { client, bakery } = await createColorWorkspace();
  await renderEditor(client, bakery);
  await chooseOption('Color: Teal', 'Amber');

  await pressButton('Use Amber');

  expect(screen.getByRole('button', { name: 'Color: Amber' })).toBeOnTheScreen();
});

test('closing the sheet keeps the previous color', async () => {
  const { client, bakery } = await createColorWorkspace();
  await renderEditor(client, bakery);
  await chooseOption('Color: Teal', 'Amber');

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Color: Teal' })).toBeOnTheScreen();
});

test('a cleared default color stays cleared when the record is reopened', async () => {
  const { client } = await createColorWorkspace();
  const { unmount } = await renderEditor(client, NEW_CUSTOMER);
  await typeText('Name (required)', 'Tidewater Yoga');
  await chooseOption('Color: Azure', 'No color');
  await pressButton('Use no color');
  await pressButton('Save');
  unmount();

  await renderEditor(client, listRecords(client, 'customer', { query: 'Tidewater' })[0]);

  expect(screen.getByRole('button', { name: 'Color: Not set' })).toBeOnTheScreen();
});

test('a color created from the picker is selected, and the form keeps its text', async () => {
  const { client } = await createColorWorkspace();
  await renderEditor(client, NEW_CUSTOMER);
  await typeText('Name (required)', 'Tidewater Yoga');
  await pressButton('Color: Azure');

  await pressButton('New color');
  await pressElement(screen.getByRole('radio', { name: 'Violet' }));
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Color: Violet' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name (required)')).toHaveDisplayValue('Tidewater Yoga');
});

test.each([
  ['Mauve', 'Name', 'Mauve'],
  ['Facade', 'Name', 'Facade'],
  ['1a237e', 'Hex', '#1A237E'],
])('a search for %j prefills the %s of a new color', async (query, label, expectedValue) => {
  const { client, bakery } = await createColorWorkspace();
  await renderEditor(client, bakery);
  await pressButton('Color: Teal');
  await typeText('Search name or hex', query);

  await pressButton('New color');

  expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedValue);
});
