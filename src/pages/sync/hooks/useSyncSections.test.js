import { act, renderHook } from '@testing-library/react-native';

import { createTestWorkspace } from '../../../../test/createTestWorkspace';
import { AppProviders } from '../../../AppProviders';
import { WorkspaceClientContext } from '../../../hooks/useWorkspaceClient';
import { MAX_SAVE_BATCH_SIZE, saveRecords } from '../../../services/saveRecord';
import { splitIntoBatches } from '../../../utils/batches';
import { useSyncSections } from './useSyncSections';

const PENDING_COUNT = 10_000;
const SETUP_TIMEOUT_MS = 60_000;

let client;
beforeAll(async () => {
  client = await createTestWorkspace();
  const drafts = Array.from({ length: PENDING_COUNT }, (_, index) => ({
    entityType: 'customerCategory',
    values: { name: `Region ${index + 1}` },
  }));
  for (const batch of splitIntoBatches(drafts, MAX_SAVE_BATCH_SIZE)) {
    await saveRecords(client, batch);
  }
}, SETUP_TIMEOUT_MS);

function Providers({ children }) {
  return (
    <AppProviders adapters={client.adapters}>
      <WorkspaceClientContext value={client}>{children}</WorkspaceClientContext>
    </AppProviders>
  );
}

const renderSections = () => renderHook(() => useSyncSections({}), { wrapper: Providers }).result;

test('of 10,000 pending changes, the 50 newest are listed', () => {
  const [{ data }] = renderSections().current.sections;

  expect(data).toHaveLength(50);
  expect(data[0].item.change.newValues.name).toBe('Region 10000');
});

test('showing more reveals the next 50', () => {
  const result = renderSections();

  act(() => result.current.showMore('pending'));

  const [{ data, hiddenCount }] = result.current.sections;
  expect([data.length, hiddenCount]).toEqual([100, 9900]);
});
