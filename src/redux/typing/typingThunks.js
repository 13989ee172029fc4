import {
  deleteTypingIndicator,
  saveTypingIndicator,
  subscribeToTypingIndicators,
} from '../../firebase/typingIndicators';
import { selectIsOnline } from '../connection/connectionSlice';
import { selectUserId } from '../session/sessionSlice';
import {
  selectTypingReportedAt,
  typingCleared,
  typingIndicatorsReceived,
  typingReported,
} from './typingSlice';

const REPORT_INTERVAL_MS = 3000;

/** Call on each keystroke. It writes at most once in 3 s, and never queues a write offline. */
export const reportTyping =
  conversationId =>
  (dispatch, getState, { firebase, serverClock }) => {
    const nowMs = serverClock.getNow();
    const reportedAt = selectTypingReportedAt(getState(), conversationId) ?? 0;
    if (selectIsOnline(getState()) && nowMs - reportedAt >= REPORT_INTERVAL_MS) {
      dispatch(typingReported({ conversationId, reportedAt: nowMs }));
      saveTypingIndicator(firebase, conversationId, selectUserId(getState()));
    }
  };

export const clearTyping =
  conversationId =>
  (dispatch, getState, { firebase }) => {
    if (selectTypingReportedAt(getState(), conversationId) !== undefined) {
      dispatch(typingCleared(conversationId));
      deleteTypingIndicator(firebase, conversationId, selectUserId(getState()));
    }
  };

export const watchTyping =
  conversationId =>
  (dispatch, _getState, { firebase }) =>
    subscribeToTypingIndicators(firebase, conversationId, {
      onData: indicators => dispatch(typingIndicatorsReceived({ conversationId, indicators })),
    });
