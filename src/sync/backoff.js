const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 15_000;

/**
 * Returns an exponential delay with jitter, between half and all of its upper bound.
 *
 * @param {number} failureCount Consecutive failures, from 1.
 * @returns {number} Milliseconds.
 */
export function getRetryDelay(failureCount) {
  const upperBound = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return Math.round((upperBound * (1 + Math.random())) / 2);
}
