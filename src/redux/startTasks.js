export const combineStopFunctions = stopFunctions => () => stopFunctions.forEach(stop => stop());

/**
 * Starts `tasks` once `promise` has resolved, and returns a function that stops or cancels them.
 * A task is a thunk creator whose thunk returns its own stop function; it receives the promise's
 * value.
 */
export const startTasksAfter = (promise, tasks) => dispatch => {
  let isCancelled = false;
  let stopFunctions = [];

  promise.then(value => {
    if (!isCancelled) {
      stopFunctions = tasks.map(task => dispatch(task(value)));
    }
  });

  return () => {
    isCancelled = true;
    stopFunctions.forEach(stop => stop());
  };
};
