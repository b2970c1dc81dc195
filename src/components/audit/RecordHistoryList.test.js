import { screen } from '@testing-library/react-native';

import {
  createCustomer,
  createTestWorkspace,
  updateRecord,
} from '../../../test/createTestWorkspace';
import { flushUpdates, pressButton } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { RecordHistoryList } from './RecordHistoryList';

async function renderHistoryList(updateCount) {
  const client = await createTestWorkspace();
  const customer = await createCustomer(client);
  for (let index = 0; index < updateCount; index += 1) {
    await updateRecord(client, customer, { notes: `Note ${index}` });
  }
  const result = renderScreen(<RecordHistoryList entityType="customer" id={customer.id} />, {
    client,
  });
  await flushUpdates();
  return result;
}

test('a long history shows its ten newest entries and counts them all', async () => {
  await renderHistoryList(12);

  expect(screen.getAllByText('Changed')).toHaveLength(10);
  expect(screen.getByText('13 entries')).toBeOnTheScreen();
});

test('"Full history" opens the history screen', async () => {
  const { navigation } = await renderHistoryList(1);

  await pressButton('Full history');

  expect(navigation.getCurrentRoute().name).toBe('RecordHistory');
});
