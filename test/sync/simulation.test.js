import * as fc from 'fast-check';

import { createUser } from '../../dev/backend/accounts';
import { getSharedBackend } from '../support/getSharedBackend';
import { historyArbitrary } from './simulation/historyArbitrary';
import { expectInvariants } from './simulation/invariants';
import { runHistory } from './simulation/runHistory';

const HISTORY_COUNT = Number(process.env.HISTORY_COUNT ?? 60);
const FIRST_SEED = Number(process.env.HISTORY_SEED ?? 1);
const SEEDS = [0, 1, 2, 3].map((offset) => FIRST_SEED + offset);
const HISTORIES_PER_SEED = Math.ceil(HISTORY_COUNT / SEEDS.length);
const TIMEOUT_MS = 300_000 + HISTORY_COUNT * 3000;

test.concurrent.each(SEEDS)(
  `${HISTORIES_PER_SEED} histories of seed %i converge and lose no change`,
  async (seed) => {
    const user = await createUser(getSharedBackend());

    await fc.assert(
      fc.asyncProperty(historyArbitrary, async (history) => {
        await expectInvariants(await runHistory(user, history));
      }),
      // Shrinking runs hundreds of histories, so it is opt-in.
      { seed, numRuns: HISTORIES_PER_SEED, endOnFailure: !process.env.HISTORY_SHRINK },
    );
  },
  TIMEOUT_MS,
);
