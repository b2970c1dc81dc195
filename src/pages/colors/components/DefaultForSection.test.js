import { screen } from '@testing-library/react-native';

import { createColorWorkspace } from '../../../../test/createColorWorkspace';
import { flushUpdates, pressButton, pressElement } from '../../../../test/recordScreens';
import { renderScreen } from '../../../../test/renderScreen';
import { getSettings, listRecords } from '../../../services/queryRecords';

const getSwitch = (name) => screen.getByRole('switch', { name });

async function renderColorEditor(client, color) {
  renderScreen('ColorEditor', { client, params: { id: color?.id } });
  await flushUpdates();
}

test('a switch that is off names the current default', async () => {
  const { client, teal } = await createColorWorkspace();

  await renderColorEditor(client, teal);

  expect(getSwitch('New customers')).toHaveTextContent(/Now Azure/);
});

test('turning a switch on says which color is replaced', async () => {
  const { client, teal } = await createColorWorkspace();
  await renderColorEditor(client, teal);

  await pressElement(getSwitch('New customers'));

  expect(getSwitch('New customers')).toHaveTextContent(/Replaces Azure/);
});

test('a new color becomes the default when it is saved', async () => {
  const { client } = await createColorWorkspace();
  await renderColorEditor(client);
  await pressElement(screen.getByRole('radio', { name: 'Fern' }));
  await pressElement(getSwitch('New employees'));

  await pressButton('Save');

  const [fern] = listRecords(client, 'color', { query: 'Fern' });
  expect(getSettings(client).defaultEmployeeColorId).toBe(fern.id);
});

test('a failed save changes no default and keeps the switch on', async () => {
  const { client, azure, teal } = await createColorWorkspace();
  await renderColorEditor(client, teal);
  await pressElement(getSwitch('New customers'));
  client.adapters.storage.failWrites();

  await pressButton('Save');

  expect(getSettings(client).defaultCustomerColorId).toBe(azure.id);
  expect(getSwitch('New customers')).toBeChecked();
});

test('closing with a changed switch asks for confirmation', async () => {
  const { client, teal } = await createColorWorkspace();
  await renderColorEditor(client, teal);
  await pressElement(getSwitch('New customers'));

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('the switches are disabled for an office user', async () => {
  const { client, teal } = await createColorWorkspace({ role: 'user' });

  await renderColorEditor(client, teal);

  expect(getSwitch('New customers')).toBeDisabled();
  expect(getSwitch('New employees')).toBeDisabled();
});

test('deactivating a default says that new records no longer start with it', async () => {
  const { client, azure } = await createColorWorkspace();
  await renderColorEditor(client, azure);

  await pressButton('Deactivate');

  expect(screen.getByText(/New records don’t start with this color/)).toBeOnTheScreen();
});
