import { screen, waitFor } from '@testing-library/react-native';

import { createRecord, createTestWorkspace } from '../../test/createTestWorkspace';
import { pressButton, typeText } from '../../test/recordScreens';
import { renderScreen } from '../../test/renderScreen';
import { MASTER_LIST_DEFINITIONS } from '../entities';
import { getListRoute } from '../navigation/recordRoutes';

const IMPORTABLE_TYPES = MASTER_LIST_DEFINITIONS.map(({ entityType }) => entityType).filter(
  (entityType) => entityType !== 'image',
);

function renderListRoute(client, entityType) {
  const { name, params } = getListRoute(entityType);
  return renderScreen(name, { client, params });
}

async function exportList() {
  await pressButton('More actions');
  await pressButton(/^Export as CSV/);
}

test.each(IMPORTABLE_TYPES)('the empty %s list opens the import', async (entityType) => {
  const { navigation } = renderListRoute(await createTestWorkspace(), entityType);

  await pressButton('Import from a CSV file');

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Import', params: { entityType } });
});

test('images can be exported but not imported', async () => {
  renderListRoute(await createTestWorkspace(), 'image');

  await pressButton('More actions');

  expect(screen.getByText('Export as CSV')).toBeOnTheScreen();
  expect(screen.queryByText('Import from a CSV file')).toBeNull();
});

test('an export holds the list as filtered', async () => {
  const client = await createTestWorkspace();
  await createRecord(client, 'customerCategory', { name: 'Retail' });
  await createRecord(client, 'customerCategory', { name: 'Trade' });
  renderListRoute(client, 'customerCategory');
  await typeText('Search categories', 'ret');

  await exportList();

  await waitFor(() =>
    expect(client.adapters.sharing.sharedFiles).toEqual([
      {
        fileName: 'Customer categories 2027-01-09.csv',
        mimeType: 'text/csv',
        text: '\ufeffName,Color,Active\r\nRetail,,Yes\r\n',
      },
    ]),
  );
});

test('a failed export is reported', async () => {
  const client = await createTestWorkspace();
  client.adapters.sharing.shareFile = () => Promise.reject(new Error('No share target'));
  renderListRoute(client, 'customer');

  await exportList();

  expect(await screen.findByText('Couldn’t share the file. Try again.')).toBeOnTheScreen();
});
