import { addListener } from '@reduxjs/toolkit';

/** Calls `onChange(value, previousValue)` when `selectValue` changes. Returns a stop function. */
export const watchState = (selectValue, onChange) => dispatch => {
  // The middleware still runs a listener that an earlier one removed during the same action.
  let isStopped = false;
  const removeListener = dispatch(
    addListener({
      predicate: (_action, state, previousState) =>
        !isStopped && selectValue(state) !== selectValue(previousState),
      effect: (_action, { getState, getOriginalState }) =>
        onChange(selectValue(getState()), selectValue(getOriginalState())),
    }),
  );
  return () => {
    isStopped = true;
    removeListener();
  };
};
