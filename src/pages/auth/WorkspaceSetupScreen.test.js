import { fireEvent, screen } from '@testing-library/react-native';

import { HARBOR } from '../../../test/createTestSessionClient';
import { DEVICE_LOCALES } from '../../../test/fakes/createFakeAdapters';
import { createErrorResponse } from '../../../test/fakes/createFakeHttp';
import { pressButton, pressRadio, typeText } from '../../../test/recordScreens';
import { createSignedInAdapters, getRequestBodies, renderApp } from '../../../test/renderApp';

const CREATE_ROUTE = 'POST /workspaces';

async function renderFilledForm({ deviceLocale, response = { data: HARBOR } } = {}) {
  const adapters = await createSignedInAdapters({ workspaces: [] });
  adapters.locale.setDeviceLocale(deviceLocale);
  const app = await renderApp({ [CREATE_ROUTE]: () => response }, adapters);
  await typeText('Company name', ' Harbor & Pine ');
  await typeText('Your name', 'Dana Whitfield');
  return app;
}

test('the currency and paper size come from the device', async () => {
  const { http } = await renderFilledForm({ deviceLocale: DEVICE_LOCALES['en-US'] });

  await pressButton('Create workspace');

  expect(getRequestBodies(http, CREATE_ROUTE)).toEqual([
    {
      name: 'Harbor & Pine',
      displayName: 'Dana Whitfield',
      mode: 'centralized',
      language: null,
      currencyCode: 'USD',
      paperSize: 'Letter',
    },
  ]);
});

test('the chosen mode is sent', async () => {
  const { http } = await renderFilledForm();

  await pressRadio(/^Decentralized/);
  await pressButton('Create workspace');

  expect(getRequestBodies(http, CREATE_ROUTE)).toMatchObject([{ mode: 'decentralized' }]);
});

test('a double tap creates one workspace', async () => {
  const { http } = await renderFilledForm();

  fireEvent.press(screen.getByRole('button', { name: 'Create workspace' }));
  await pressButton('Create workspace');

  expect(getRequestBodies(http, CREATE_ROUTE)).toHaveLength(1);
});

test('a blank name is refused', async () => {
  await renderFilledForm();

  await typeText('Company name', '   ');
  await pressButton('Create workspace');

  expect(screen.getByRole('alert')).toHaveTextContent('Required');
});

test('a locale without a currency requires a choice', async () => {
  await renderFilledForm({ deviceLocale: { currencyCode: null } });

  await pressButton('Create workspace');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Choose the currency/);
});

test('a chosen currency is sent', async () => {
  const { http } = await renderFilledForm({ deviceLocale: { currencyCode: null } });

  await pressButton(/^Currency/);
  await typeText('Search currencies', 'swiss');
  await pressRadio(/^CHF/);
  await pressButton('Create workspace');

  expect(getRequestBodies(http, CREATE_ROUTE)).toMatchObject([{ currencyCode: 'CHF' }]);
});

test('an address outside the sign-up list is told to ask for an invitation', async () => {
  await renderFilledForm({ response: createErrorResponse(403, 'forbidden') });

  await pressButton('Create workspace');

  expect(screen.getByRole('alert')).toHaveTextContent(/Ask an admin to invite you/);
});

test('going back signs out after a confirmation', async () => {
  await renderFilledForm();

  await pressButton('Back');
  await pressButton('Sign out');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
