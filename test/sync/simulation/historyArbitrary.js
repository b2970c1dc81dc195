import * as fc from 'fast-check';

const OPERATION_WEIGHTS = {
  runSyncCycle: 14,
  editText: 7,
  changeCode: 3,
  assignCategory: 3,
  swapCodes: 1,
  createCustomer: 2,
  createCategory: 1,
  editPaymentTerm: 3,
  deleteRecord: 3,
  restoreRecord: 2,
  fixFailedChange: 3,
  discardFailedChange: 1,
  retryFailedChange: 1,
  deliverEarlierPush: 2,
  toggleConnection: 1,
  setClock: 3,
};

function createWeightedArbitrary(weights) {
  const entries = Object.entries(weights);
  return fc.oneof(...entries.map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })));
}

const requestFaultArbitrary = createWeightedArbitrary({
  none: 7,
  lostRequest: 1,
  lostResponse: 2,
  duplicate: 1,
});

const stepArbitrary = fc.record({
  deviceNumber: fc.nat(59),
  operation: createWeightedArbitrary(OPERATION_WEIGHTS),
  first: fc.nat(59),
  second: fc.nat(59),
  requestFaults: fc.array(requestFaultArbitrary, { maxLength: 3 }),
  storageFault: createWeightedArbitrary({ none: 10, failedWrite: 1, crash: 1 }),
  /** How many of the step's storage writes succeed before `storageFault`. */
  successfulWriteCount: fc.nat(3),
});

export const historyArbitrary = fc.noBias(
  fc.record({
    deviceCount: fc.integer({ min: 3, max: 5 }),
    steps: fc.array(stepArbitrary, { maxLength: 100, size: 'max' }),
  }),
);
