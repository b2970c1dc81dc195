/**
 * Returns a function that runs asynchronous tasks one at a time, in call order.
 * A rejected task does not stop later ones.
 *
 * @returns {<T>(task: () => T | Promise<T>) => Promise<T>}
 */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return (task) => {
    const result = lastTask.then(() => task());
    lastTask = result.catch(() => {});
    return result;
  };
}
