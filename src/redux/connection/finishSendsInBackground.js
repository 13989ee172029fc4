import { MINUTE_MS } from '../../time/durations';
import { selectAllOutboxItems } from '../outbox/outboxSlice';
import { waitForState } from '../waitForState';
import { selectIsOnline } from './connectionSlice';

const selectIsOutboxIdle = state =>
  !selectIsOnline(state) || selectAllOutboxItems(state).every(({ status }) => status === 'failed');

/** Keeps the outbox running for up to a minute after the app has left the foreground. */
export const finishSendsInBackground =
  () =>
  (dispatch, _getState, { services }) =>
    services.appState.delaySuspension(() => dispatch(waitForState(selectIsOutboxIdle, MINUTE_MS)));
