import { watchState } from '../watchState';
import { selectAreReceiptsSynced } from './pendingReceiptsSlice';

/**
 * Calls `start` once the server has delivered the pending receipts, and returns a function that
 * stops or cancels it. Before that, a message from the server would look opened already.
 */
export const startWhenReceiptsSynced = start => (dispatch, getState) => {
  if (selectAreReceiptsSynced(getState())) {
    return start();
  }
  let stop = dispatch(
    watchState(selectAreReceiptsSynced, () => {
      stop();
      stop = start();
    }),
  );
  return () => stop();
};
