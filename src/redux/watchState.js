import { addListener } from '@reduxjs/toolkit';

/** Calls `onChange(value, previousValue)` when `selectValue` changes. Returns a stop function. */
export const watchState = (selectValue, onChange) => dispatch => {
  const removeListener = dispatch(
    addListener({
      predicate: (_action, state, previousState) =>
        selectValue(state) !== selectValue(previousState),
      effect: (_action, { getState, getOriginalState }) =>
        onChange(selectValue(getState()), selectValue(getOriginalState())),
    }),
  );
  return () => removeListener();
};
