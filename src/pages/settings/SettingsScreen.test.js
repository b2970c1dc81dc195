import { act, screen } from '@testing-library/react-native';

import { createColorWorkspace } from '../../../test/createColorWorkspace';
import { createRecord, createTestWorkspace, updateRecord } from '../../../test/createTestWorkspace';
import { DEVICE_LOCALES } from '../../../test/fakes/createFakeAdapters';
import { chooseOption, flushUpdates, pressButton } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { receiveRecords, rejectLastChange } from '../../../test/serverResponses';
import { getSettings } from '../../services/queryRecords';
import { saveSettings } from '../../services/settings';
import { listOutboxItems } from '../../sync/outbox';

const getRow = (name) => screen.getByRole('button', { name });
const listNewValues = (client) => listOutboxItems(client).map(({ change }) => change.newValues);

async function renderSettings(client, deviceLocale = DEVICE_LOCALES['en-GB']) {
  client.adapters.locale.setDeviceLocale(deviceLocale);
  const result = renderScreen('Settings', { client });
  await flushUpdates();
  return result;
}

test.each([
  ['Management mode', 'Decentralized', { mode: 'decentralized' }],
  ['History window', '3 months', { historyMonths: 3 }],
  ['History window', 'All history', { historyMonths: null }],
  ['Image quality', 'High', { imageQuality: 'high' }],
  ['Language', 'English', { language: 'en' }],
  ['Paper size', 'Letter', { paperSize: 'Letter' }],
])('setting %s to %s writes one audit entry', async (rowName, optionName, newValues) => {
  const client = await createTestWorkspace();
  await renderSettings(client);

  await chooseOption(rowName, optionName);

  expect(listNewValues(client)).toEqual([newValues]);
  expect(getRow(rowName)).toHaveTextContent(new RegExp(optionName));
});

test('every setting has a help button', async () => {
  await renderSettings(await createTestWorkspace());

  const labels = screen
    .getAllByRole('button', { name: /^Help: / })
    .map(({ props }) => props.accessibilityLabel.replace('Help: ', ''));

  expect(labels).toEqual([
    'Settings',
    'Management mode',
    'History window',
    'Image quality',
    'Default customer category',
    'Default customer color',
    'Default employee category',
    'Default employee color',
    'Language',
    'Address format',
    'Paper size',
    'Currency',
    'Distance unit',
    'Team',
    'Connected apps',
  ]);
});

test('Undo restores the previous value with a second entry', async () => {
  const client = await createTestWorkspace({ settings: { paperSize: 'A4' } });
  await renderSettings(client);
  await chooseOption('Paper size', 'Letter');

  await pressButton('Undo');

  expect(listNewValues(client)).toEqual([{ paperSize: 'Letter' }, { paperSize: 'A4' }]);
});

test('a failed save is reported and leaves the value', async () => {
  const client = await createTestWorkspace({ settings: { paperSize: 'A4' } });
  await renderSettings(client);
  client.adapters.storage.failWrites();

  await chooseOption('Paper size', 'Letter');

  expect(screen.getByText(/Couldn’t save on this device/)).toBeOnTheScreen();
  expect(getRow('Paper size')).toHaveTextContent(/A4/);
});

test('a change that the server rejected is reported', async () => {
  const client = await createTestWorkspace();
  await saveSettings(client, { paperSize: 'Letter' });
  await rejectLastChange(client, { code: 'forbidden' });

  await renderSettings(client);

  expect(screen.getByRole('alert')).toHaveTextContent(/don’t have permission/);
});

test('a change from another device shows at once', async () => {
  const client = await createTestWorkspace();
  await renderSettings(client);

  await act(() => receiveRecords(client, [{ ...getSettings(client), imageQuality: 'low' }]));

  expect(getRow('Image quality')).toHaveTextContent(/Low/);
});

test('each history window gives its first date', async () => {
  await renderSettings(await createTestWorkspace());

  await pressButton('History window');

  expect(screen.getByRole('radio', { name: '3 months' })).toHaveTextContent(/Since 9 Oct 2026/);
});

test.each([
  ['Account', 'Account'],
  ['Team', 'Team'],
  ['Connected apps', 'ConnectedApps'],
])('the button %s opens the route %s', async (buttonName, routeName) => {
  const { navigation } = await renderSettings(await createTestWorkspace());

  await pressButton(buttonName);
  await flushUpdates();

  expect(navigation.getCurrentRoute().name).toBe(routeName);
});

describe('the address format', () => {
  test('shows its example before it is saved', async () => {
    const client = await createTestWorkspace();
    await renderSettings(client);

    await chooseOption('Address format', 'Postal code first');

    expect(screen.getByText(/03909 York/)).toBeOnTheScreen();
    expect(listNewValues(client)).toEqual([]);
  });

  test('changes on Save', async () => {
    const client = await createTestWorkspace();
    await renderSettings(client);
    await chooseOption('Address format', 'Street first, with state');

    await pressButton('Save');

    expect(listNewValues(client)).toEqual([{ addressFormat: 'streetFirstWithState' }]);
  });
});

describe('a default', () => {
  test('category is chosen from its list', async () => {
    const client = await createTestWorkspace();
    const category = await createRecord(client, 'employeeCategory', { name: 'Field crew' });
    await renderSettings(client);

    await chooseOption('Employee category', 'Field crew');

    expect(getSettings(client).defaultEmployeeCategoryId).toBe(category.id);
  });

  test('color is chosen in the color picker', async () => {
    const { client, teal } = await createColorWorkspace();
    await renderSettings(client);
    await chooseOption('Employee color', 'Teal');

    await pressButton('Use Teal');

    expect(listNewValues(client)).toEqual([{ defaultEmployeeColorId: teal.id }]);
  });

  test('can be cleared', async () => {
    const { client } = await createColorWorkspace();
    await renderSettings(client);
    await chooseOption('Customer color', 'No color');

    await pressButton('Use no color');

    expect(getRow('Customer color')).toHaveTextContent(/Not set/);
  });

  test('that is inactive says that it is not applied', async () => {
    const { client, azure } = await createColorWorkspace();
    await updateRecord(client, azure, { active: false });

    await renderSettings(client);

    expect(getRow('Customer color')).toHaveTextContent(/Inactive, so not applied/);
  });
});

describe('an office user', () => {
  test('sees the values but has no button that changes one', async () => {
    const { client } = await createColorWorkspace({ role: 'user' });

    await renderSettings(client);

    const values = /^(Centralized|12 months|Medium|Not set|Azure|English|Street first|A4)$/;
    expect(screen.getAllByText(values)).toHaveLength(10);
    expect(screen.queryByRole('button', { name: values })).toBeNull();
  });

  test('has no link to Connected apps', async () => {
    await renderSettings(await createTestWorkspace({ role: 'user' }));

    expect(screen.queryByText('Connected apps')).toBeNull();
  });
});

describe('in a GBP workspace', () => {
  const settings = { currencyCode: 'GBP' };

  test.each([
    ['en-US', 'USD ($)', 'Miles'],
    ['en-GB', 'GBP (£)', 'Miles'],
    ['de-DE', 'EUR (€)', 'Kilometers'],
  ])('a device in %s shows %s and %s', async (languageTag, currency, distanceUnit) => {
    await renderSettings(await createTestWorkspace({ settings }), DEVICE_LOCALES[languageTag]);

    expect(screen.getByText(currency)).toBeOnTheScreen();
    expect(screen.getByText(distanceUnit)).toBeOnTheScreen();
  });

  test('a device with the same currency gets no currency notice', async () => {
    await renderSettings(await createTestWorkspace({ settings }), DEVICE_LOCALES['en-GB']);

    expect(screen.queryByText(/Amounts are in/)).toBeNull();
  });

  test('an admin adopts the currency of the device before the first amount', async () => {
    const client = await createTestWorkspace({ settings });
    await renderSettings(client, DEVICE_LOCALES['en-US']);
    await pressButton('Use USD');
    expect(screen.getByText('Switch to USD?')).toBeOnTheScreen();

    await pressButton('Use USD');

    expect(listNewValues(client)).toEqual([{ currencyCode: 'USD' }]);
  });

  test('after the first amount the notice only names the currency', async () => {
    const client = await createTestWorkspace({ settings });
    await createRecord(client, 'activity', { code: 'A1', name: 'Survey', defaultRateMinor: 4500 });

    await renderSettings(client, DEVICE_LOCALES['en-US']);

    expect(screen.getByText('Amounts are in GBP')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use USD' })).toBeNull();
  });

  test.each([
    ['an office user', 'user', 'USD'],
    ['a device without a currency', 'admin', null],
  ])('%s is not offered a switch', async (_description, role, currencyCode) => {
    const client = await createTestWorkspace({ role, settings });

    await renderSettings(client, { ...DEVICE_LOCALES['en-US'], currencyCode });

    expect(screen.getByText('Amounts are in GBP')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Use / })).toBeNull();
  });
});
