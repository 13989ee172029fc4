import { loadProfile } from '../profiles/profileThunks';
import { combineStopFunctions } from '../startTasks';
import { watchState } from '../watchState';
import { selectEvents, selectHasSenderProfile } from './notificationEvents';

/** Fetches the profiles that notifications need for their text. */
export const loadSenderProfiles = () => (dispatch, getState) => {
  const cancelFunctionsByUserId = new Map();

  const loadMissingProfiles = events =>
    events.forEach(event => {
      if (
        !selectHasSenderProfile(getState(), event) &&
        !cancelFunctionsByUserId.has(event.senderId)
      ) {
        cancelFunctionsByUserId.set(event.senderId, dispatch(loadProfile(event.senderId)));
      }
    });

  loadMissingProfiles(selectEvents(getState()));
  return combineStopFunctions([
    dispatch(watchState(selectEvents, loadMissingProfiles)),
    () => cancelFunctionsByUserId.forEach(cancel => cancel()),
  ]);
};
