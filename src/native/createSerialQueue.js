/** Returns `enqueue(task)`, which starts each task after the previous one has settled. */
export const createSerialQueue = () => {
  let previousTask = Promise.resolve();

  return task => {
    const result = previousTask.then(task);
    previousTask = result.catch(() => {});
    return result;
  };
};
