import { reconnectFirestore } from '../../firebase/subscriptions';
import { combineStopFunctions } from '../startTasks';
import { watchState } from '../watchState';
import { appStateChanged, networkChanged, selectIsActive } from './connectionSlice';

export const reconnect =
  () =>
  (_dispatch, _getState, { firebase }) =>
    reconnectFirestore(firebase);

/** Mirrors the network and app state, and reopens the listeners when the app is active again. */
export const watchConnection =
  () =>
  (dispatch, _getState, { services }) =>
    combineStopFunctions([
      dispatch(watchState(selectIsActive, isActive => isActive && dispatch(reconnect()))),
      services.network.subscribe(isOnline => dispatch(networkChanged(isOnline))),
      services.appState.subscribe(isForeground => dispatch(appStateChanged(isForeground))),
    ]);
