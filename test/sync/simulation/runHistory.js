import { callApi } from '../../../dev/backend/api';
import { pullWorkspace, pushChanges } from '../../../dev/backend/changes';
import { RecordInUseError } from '../../../src/services/deleteRecord';
import { ValidationError } from '../../../src/services/saveRecord';
import { syncDevices } from '../../support/openDevice';
import { OPERATIONS } from './operations';
import { SimulatedDevice } from './SimulatedDevice';

const INITIAL_RECORDS = [
  { entityType: 'customerCategory', newValues: { name: 'Retail' } },
  { entityType: 'customerCategory', newValues: { name: 'Trade' } },
  { entityType: 'customer', newValues: { code: 'C1', name: 'Acorn', city: 'Leeds' } },
  { entityType: 'customer', newValues: { code: 'C2', name: 'Birch', city: 'York' } },
  { entityType: 'paymentTerm', newValues: { name: 'Net 30', daysDue: 30, discountDays: 10 } },
];

async function createSession(user) {
  const workspace = await callApi(user, 'POST', '/workspaces', {
    name: 'Simulation',
    displayName: 'Dana Whitfield',
    currencyCode: 'GBP',
  });
  const session = { ...user, workspace };
  await pushChanges(session, INITIAL_RECORDS);
  return session;
}

function isExpectedError(error) {
  return (
    error instanceof ValidationError ||
    error instanceof RecordInUseError ||
    error.message === 'Network Error' ||
    error.message.startsWith('Storage write failed')
  );
}

async function runStep(device, step) {
  const { storage } = device.adapters;
  // In a crash no later write happens, and the device's memory is lost.
  const failedWriteCount = { none: 0, failedWrite: 1, crash: Infinity }[step.storageFault];
  storage.failWrites({ after: step.successfulWriteCount, count: failedWriteCount });
  try {
    await OPERATIONS[step.operation](device, step);
  } catch (error) {
    if (!isExpectedError(error)) throw error;
  }
  storage.allowWrites();
  if (step.storageFault === 'crash') await device.restart();
}

/** Runs a history in a new workspace, then lets all devices sync without faults. */
export async function runHistory(user, { deviceCount, steps }) {
  const session = await createSession(user);
  const devices = Array.from({ length: deviceCount }, () => new SimulatedDevice(session));
  const syncAllDevices = () => syncDevices(...devices.map((device) => device.client));
  for (const device of devices) await device.start();
  await syncAllDevices();

  for (const [index, step] of steps.entries()) {
    await runStep(devices[step.deviceNumber % deviceCount], { ...step, uniqueValue: `v${index}` });
  }

  for (const device of devices) Object.assign(device, { isOffline: false, requestFaults: [] });
  // The first round empties every outbox, and the second delivers the result.
  await syncAllDevices();
  await syncAllDevices();
  return {
    devices,
    ...(await pullWorkspace(session)),
    verification: await callApi(session, 'GET', '/audit/verify'),
  };
}
