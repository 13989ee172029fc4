import { subscribeToAuthUser } from '../../firebase/auth';
import { combineStopFunctions, startTasksAfter } from '../startTasks';
import { getDeviceStorage, getUserStorage } from '../storage/scopedStorage';
import { loadUserCache } from '../sync/userCache';
import { watchState } from '../watchState';
import { authUserChanged, selectAuthUser, selectUserId } from './sessionSlice';
import { SESSION_TASKS } from './sessionTasks';

const eraseLocalUserData = (services, userId) =>
  Promise.all([
    getUserStorage(services, userId).clear(),
    services.files.remove(userId),
    services.pushService.cancelAllAlerts(),
  ]);

/** Runs the session tasks of the signed-in user, and erases a user's local data at sign-out. */
export const runSessions =
  () =>
  (dispatch, getState, { services, firebase }) => {
    let stopSession = null;

    const startSession = () => {
      stopSession = selectUserId(getState())
        ? dispatch(startTasksAfter(dispatch(loadUserCache()), SESSION_TASKS))
        : null;
    };

    // The stored user is replaced last, so that an interrupted erasure is repeated at next start.
    const handleUserChange = async (user, previousUser) => {
      if (user?.id !== previousUser?.id) {
        stopSession?.();
        startSession();
        if (previousUser) {
          await eraseLocalUserData(services, previousUser.id);
        }
      }
      await getDeviceStorage(services).write('user', selectAuthUser(getState()));
    };

    startSession();
    return combineStopFunctions([
      dispatch(watchState(selectAuthUser, handleUserChange)),
      subscribeToAuthUser(firebase, user => dispatch(authUserChanged(user))),
      () => stopSession?.(),
    ]);
  };
