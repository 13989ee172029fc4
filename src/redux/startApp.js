import { watchConnection } from './connection/connectionThunks';
import { synchronizeClock } from './connection/synchronizeClock';
import { applyPreferences } from './preferences/preferenceTasks';
import { runSessions } from './session/runSessions';
import { startTasksAfter } from './startTasks';
import { loadDeviceState } from './storage/deviceState';

const APP_TASKS = [applyPreferences, synchronizeClock, watchConnection, runSessions];

/** Starts everything that runs outside the views, and returns a function that stops it. */
export const startApp = () => dispatch =>
  dispatch(startTasksAfter(dispatch(loadDeviceState()), APP_TASKS));
