/** Calls `onLoad` with the value of `promise`. Returns a function that cancels that call. */
export const handleUnlessCancelled = (promise, onLoad) => {
  let isCancelled = false;
  promise.then(value => {
    if (!isCancelled) {
      onLoad(value);
    }
  });
  return () => {
    isCancelled = true;
  };
};
