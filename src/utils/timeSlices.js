/** Short enough that a touch is answered without a noticeable delay. */
const SLICE_DURATION_MS = 25;

/** @returns {Promise<void>} Resolves after pending touches and renders have been handled. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Calls `callback` for each of `items`, and yields to the event loop after every time slice.
 * @template T
 * @param {T[]} items
 * @param {(item: T, index: number) => void} callback
 * @returns {Promise<void>}
 */
export async function forEachInSlices(items, callback) {
  let deadline = Date.now() + SLICE_DURATION_MS;
  for (let index = 0; index < items.length; index += 1) {
    callback(items[index], index);
    if (Date.now() >= deadline) {
      await yieldToEventLoop();
      deadline = Date.now() + SLICE_DURATION_MS;
    }
  }
}
