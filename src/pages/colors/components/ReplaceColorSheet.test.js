import { fireEvent, screen } from '@testing-library/react-native';

import { createColorWorkspace } from '../../../../test/createColorWorkspace';
import { updateRecord } from '../../../../test/createTestWorkspace';
import {
  chooseOption,
  flushUpdates,
  pressButton,
  runRowAction,
} from '../../../../test/recordScreens';
import { renderScreen } from '../../../../test/renderScreen';
import { getRecord, getSettings, listRecords } from '../../../services/queryRecords';

async function openRowMenu(client, rowName) {
  renderScreen('Colors', { client });
  await runRowAction(rowName, 'menu');
}

test('only the other active colors are offered', async () => {
  const { client } = await createColorWorkspace();
  await openRowMenu(client, /^Teal/);

  await pressButton('Replace with…');

  const names = screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
  expect(names).toEqual(['Amber', 'Azure']);
});

test('every referrer moves to the chosen color', async () => {
  const { client, amber } = await createColorWorkspace();
  await openRowMenu(client, /^Teal/);
  await chooseOption('Replace with…', 'Amber');

  await pressButton('Move 2 records');

  expect(listRecords(client, 'customer').map(({ colorId }) => colorId)).toEqual([
    amber.id,
    amber.id,
  ]);
  expect(screen.getByText('2 records moved to Amber')).toBeOnTheScreen();
});

test('progress replaces the button while records move', async () => {
  const { client } = await createColorWorkspace();
  await openRowMenu(client, /^Teal/);
  await chooseOption('Replace with…', 'Amber');

  fireEvent.press(screen.getByRole('button', { name: 'Move 2 records' }));

  expect(screen.getByRole('progressbar', { name: 'Moving records' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Move 2 records' })).toBeNull();
  await flushUpdates();
});

test('an admin moves a default with the color', async () => {
  const { client, amber } = await createColorWorkspace();
  await openRowMenu(client, /^Azure/);
  await chooseOption('Replace with…', 'Amber');

  await pressButton('Replace');

  expect(getSettings(client).defaultCustomerColorId).toBe(amber.id);
});

test('an office user is told that only an admin replaces a default', async () => {
  const { client } = await createColorWorkspace({ role: 'user' });
  await openRowMenu(client, /^Azure/);

  await pressButton('Replace with…');

  expect(screen.getByText(/only an admin can replace it/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('without another active color the sheet offers to add one', async () => {
  const { client, amber, azure } = await createColorWorkspace();
  await updateRecord(client, amber, { active: false });
  await updateRecord(client, azure, { active: false });
  await openRowMenu(client, /^Teal/);

  await pressButton('Replace with…');

  expect(screen.getByText('No other active color')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add color' })).toBeOnTheScreen();
});

test('a failed replacement is reported and can be started again', async () => {
  const { client } = await createColorWorkspace();
  await openRowMenu(client, /^Teal/);
  await chooseOption('Replace with…', 'Amber');
  client.adapters.storage.failWrites();

  await pressButton('Move 2 records');

  expect(screen.getByRole('alert')).toHaveTextContent(/Not every record was moved/);
  expect(screen.getByRole('button', { name: 'Move 2 records' })).toBeEnabled();
});

test('deleting the replaced color closes its editor', async () => {
  const { client, teal } = await createColorWorkspace();
  const { navigation } = renderScreen('ColorEditor', { client, params: { id: teal.id } });
  await chooseOption('Replace with…', 'Amber');
  await pressButton('Move 2 records');

  await pressButton('Delete Teal');

  expect(getRecord(client, 'color', teal.id).deleted).toBe(true);
  expect(navigation.getCurrentRoute().name).toBe('Previous');
});
