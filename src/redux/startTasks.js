export const combineStopFunctions = stopFunctions => () => stopFunctions.forEach(stop => stop());

/**
 * Starts `tasks` once `promise` has resolved, and returns a function that stops or cancels them.
 * A task is a thunk creator whose thunk returns its own stop function.
 */
export const startTasksAfter = (promise, tasks) => dispatch => {
  let isCancelled = false;
  let stopFunctions = [];

  promise.then(() => {
    if (!isCancelled) {
      stopFunctions = tasks.map(task => dispatch(task()));
    }
  });

  return () => {
    isCancelled = true;
    stopFunctions.forEach(stop => stop());
  };
};
