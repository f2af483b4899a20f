/** Returns `enqueue(task)`, which runs tasks one at a time and settles as its task does. */
export function createTaskQueue() {
  let tail = Promise.resolve();
  return function enqueue(task) {
    const result = tail.then(task);
    // The caller receives a rejection through `result`; later tasks still run.
    tail = result.catch(() => {});
    return result;
  };
}
