import { screen } from '@testing-library/react-native';

import {
  createCustomer,
  createRecord,
  createTestWorkspace,
} from '../../../test/createTestWorkspace';
import { pressButton, typeText } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { receiveRecords, rejectLastChange } from '../../../test/serverResponses';

const queryButton = (name) => screen.queryByRole('button', { name });

describe('tiles', () => {
  test('a tile shows the number of records', async () => {
    const client = await createTestWorkspace();
    await createCustomer(client);

    renderScreen('Home', { client });

    expect(queryButton('Customers: 1 record')).toBeOnTheScreen();
  });

  test.each([
    ['Tax codes: 0 records', 'taxCode'],
    ['Employee categories: 0 records', 'employeeCategory'],
  ])('"%s" opens its list', async (name, entityType) => {
    const { navigation } = renderScreen('Home', { client: await createTestWorkspace() });

    await pressButton(name);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'RecordList',
      params: { entityType },
    });
  });

  test('an admin is offered the audit trail', async () => {
    renderScreen('Home', { client: await createTestWorkspace({ role: 'admin' }) });

    expect(queryButton('Audit trail')).toBeOnTheScreen();
  });

  test('an office user is not offered the audit trail', async () => {
    renderScreen('Home', { client: await createTestWorkspace({ role: 'user' }) });

    expect(queryButton('Audit trail')).toBeNull();
  });
});

describe('sync status', () => {
  test.each([
    ['online', 'Synced'],
    ['retrying', 'Retrying'],
    ['offline', 'Offline'],
  ])('an empty outbox while %s reads %s', async (connection, expectedLabel) => {
    const client = await createTestWorkspace();
    client.syncStore.setState({ connection });

    renderScreen('Home', { client });

    expect(queryButton(expectedLabel)).toBeOnTheScreen();
  });

  test('the pending count opens the Sync screen', async () => {
    const client = await createTestWorkspace();
    await createCustomer(client);
    const { navigation } = renderScreen('Home', { client });

    await pressButton('Pending (1)');

    expect(navigation.getCurrentRoute().name).toBe('Sync');
  });

  test('a failed change is still counted while offline', async () => {
    const client = await createTestWorkspace();
    await createCustomer(client);
    await rejectLastChange(client);
    client.syncStore.setState({ connection: 'offline' });

    renderScreen('Home', { client });

    expect(screen.getByLabelText('1 failed')).toBeOnTheScreen();
  });

  test('the offline banner counts the waiting changes', async () => {
    const client = await createTestWorkspace();
    await createCustomer(client);
    client.syncStore.setState({ connection: 'offline' });

    renderScreen('Home', { client });

    expect(screen.getByText('1 change will sync when you’re back online')).toBeOnTheScreen();
  });
});

describe('search', () => {
  async function searchFor(query) {
    const client = await createTestWorkspace();
    await receiveRecords(
      client,
      [1, 2, 3, 4, 5].map((number) => ({
        entityType: 'customer',
        code: `C${number}`,
        name: `Úklid ${number}`,
      })),
    );
    await createRecord(client, 'activity', { code: 'A1', name: 'Úklid kanceláří' });
    const result = renderScreen('Home', { client });
    await typeText('Search everything', query);
    return result;
  }

  test('matches are grouped by list', async () => {
    await searchFor('uklid');

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual(['Harbor & Pine', 'Customers', 'Activities']);
  });

  test('a long group shows its last matches on request', async () => {
    await searchFor('uklid');
    expect(screen.queryByText('Úklid 5')).toBeNull();

    await pressButton('Show 1 more');

    expect(screen.getByText('Úklid 5')).toBeOnTheScreen();
  });

  test('a match opens its record', async () => {
    const { navigation } = await searchFor('kancelari');

    await pressButton(/Úklid kanceláří/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'RecordEditor',
      params: { entityType: 'activity' },
    });
  });

  test('no match names the query', async () => {
    await searchFor('zeppelin');

    expect(screen.getByText(/^Nothing matches “zeppelin”/)).toBeOnTheScreen();
  });
});
