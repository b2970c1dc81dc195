import { screen } from '@testing-library/react-native';

import { createColorWorkspace } from '../../../test/createColorWorkspace';
import { createTestWorkspace } from '../../../test/createTestWorkspace';
import {
  listTexts,
  pressButton,
  pressElement,
  runRowAction,
  typeText,
} from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { deleteRecord } from '../../services/deleteRecord';
import { getRecord, listRecords } from '../../services/queryRecords';

const listRowNames = () => listTexts(/^(Amber|Azure|Sand|Teal)$/);
const listStoredNames = (client) => listRecords(client, 'color').map(({ name }) => name);

async function renderColors() {
  const workspace = await createColorWorkspace();
  const { navigation } = renderScreen('Colors', { client: workspace.client });
  return { ...workspace, navigation };
}

test.each([
  [/^Teal/, /#0F9B8E/],
  [/^Amber/, /#F5B014.*Unused/],
  [/^Azure/, /Customer default/],
  [/^Sand/, /Inactive/],
])('the row %s shows %s', async (name, content) => {
  await renderColors();

  expect(screen.getByRole('button', { name })).toHaveTextContent(content);
});

test.each([
  ['AZU', ['Azure']],
  ['#0f9b', ['Teal']],
  ['f5b014', ['Amber']],
])('a search for %j finds %j', async (query, expectedNames) => {
  await renderColors();

  await typeText('Search name or hex', query);

  expect(listRowNames()).toEqual(expectedNames);
});

test.each([
  ['In use', ['Azure', 'Teal']],
  ['Unused', ['Amber', 'Sand']],
  ['Inactive', ['Sand']],
])('the filter %j lists %j', async (name, expectedNames) => {
  await renderColors();

  const [filterChip] = screen.getAllByRole('button', { name });
  await pressElement(filterChip);

  expect(listRowNames()).toEqual(expectedNames);
});

test('the sort order cycles through name, hue and use', async () => {
  await renderColors();
  expect(listRowNames()).toEqual(['Amber', 'Azure', 'Sand', 'Teal']);

  await pressButton('Sort order: A–Z');
  expect(listRowNames()).toEqual(['Sand', 'Amber', 'Teal', 'Azure']);

  await pressButton('Sort order: Hue');
  expect(listRowNames()).toEqual(['Teal', 'Azure', 'Amber', 'Sand']);
});

test('the usage count opens the records that use the color', async () => {
  await renderColors();

  await pressElement(screen.getByRole('link', { name: 'Teal: 2 uses' }));

  expect(listTexts(/Bakery|Pottery/)).toEqual(['Northwind Bakery', 'Saltmarsh Pottery']);
});

test('a color that only the settings use says so in place of a count', async () => {
  await renderColors();

  expect(screen.getByRole('link', { name: 'Azure: Settings' })).toBeOnTheScreen();
});

test('deleting a color in use offers deactivation and replacement instead', async () => {
  const { client, teal } = await renderColors();

  await runRowAction(/^Teal/, 'delete');

  expect(getRecord(client, 'color', teal.id).deleted).toBe(false);
  expect(screen.getByRole('button', { name: 'Deactivate' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Replace with…' })).toBeOnTheScreen();
});

test('the menu of an unused color offers no replacement', async () => {
  await renderColors();

  await runRowAction(/^Amber/, 'menu');

  expect(listTexts(/^(Edit|Replace with…)$/)).toEqual(['Edit']);
});

test('a deleted color is restored from the Deleted filter', async () => {
  const { client, amber } = await createColorWorkspace();
  await deleteRecord(client, amber);
  renderScreen('Colors', { client });

  await pressButton('Deleted');
  await runRowAction(/^Amber/, 'restore');

  expect(listStoredNames(client)).toContain('Amber');
});

describe('the starter palette', () => {
  async function openStarterPalette() {
    const client = await createTestWorkspace();
    renderScreen('Colors', { client });
    await pressButton('Use a starter palette');
    return client;
  }

  test('inserts nothing before it is confirmed', async () => {
    const client = await openStarterPalette();

    await pressButton('Close');

    expect(listStoredNames(client)).toEqual([]);
  });

  test('adds exactly the selected colors', async () => {
    const client = await openStarterPalette();
    await pressElement(screen.getByRole('checkbox', { name: 'Rose' }));
    await pressElement(screen.getByRole('checkbox', { name: 'Navy' }));

    await pressButton('Add 8 colors');

    expect(listStoredNames(client).join()).toBe(
      'Amber,Azure,Fern,Navy,Tangerine,Teal,Tomato,Violet',
    );
  });

  test('reports a failed save', async () => {
    const client = await openStarterPalette();
    client.adapters.storage.failWrites();

    await pressButton('Add 8 colors');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save on this device/);
  });
});
