import { shallowEqual } from 'react-redux';

import { SECOND_MS } from '../../time/durations';
import { selectIsForeground } from '../connection/connectionSlice';
import { selectProfilesById } from '../profiles/profilesSlice';
import { combineStopFunctions } from '../startTasks';
import { watchState } from '../watchState';
import { buildNotification, getChannelOptions } from './buildNotification';
import { selectHasSenderProfile, selectUnlockEvents } from './notificationEvents';
import { selectExactAlarmStatus, selectPermissionStatus } from './notificationsSlice';

// In the foreground the app announces an unlock itself, so it cancels the OS alert shortly before.
const FOREGROUND_CANCEL_LEAD_MS = 3 * SECOND_MS;

const getEventsToSchedule = (state, nowMs) =>
  selectUnlockEvents(state).filter(
    event =>
      selectHasSenderProfile(state, event) &&
      (!selectIsForeground(state) || event.occursAt > nowMs + FOREGROUND_CANCEL_LEAD_MS),
  );

/** Replaces the OS's scheduled alerts, which fire with the app closed, with the pending unlocks. */
export const scheduleUnlockAlerts =
  () =>
  (_dispatch, getState, { services, serverClock, i18n }) => {
    const alerts = getEventsToSchedule(getState(), serverClock.getNow()).map(event => ({
      ...buildNotification(getState(), event, { i18n, serverClock }),
      fireAt: event.occursAt - serverClock.getOffsetMs(),
    }));
    return services.pushService.replaceScheduledAlerts(alerts, getChannelOptions(i18n));
  };

/** Reschedules the alerts when their set, their text, the clock offset or a permission changes. */
export const watchUnlockAlerts =
  () =>
  (dispatch, getState, { serverClock, ticker, i18n }) => {
    let scheduledInputs = null;

    const rescheduleIfChanged = () => {
      const state = getState();
      const inputs = [
        i18n.language,
        Math.round(serverClock.getOffsetMs() / SECOND_MS),
        selectPermissionStatus(state),
        selectExactAlarmStatus(state),
        ...getEventsToSchedule(state, serverClock.getNow()).map(
          ({ id, messageCount }) => `${id}/${messageCount}`,
        ),
      ];
      if (!shallowEqual(inputs, scheduledInputs)) {
        scheduledInputs = inputs;
        dispatch(scheduleUnlockAlerts());
      }
    };

    return combineStopFunctions([
      ticker.subscribe(rescheduleIfChanged),
      ...[selectUnlockEvents, selectProfilesById, selectIsForeground].map(selectValue =>
        dispatch(watchState(selectValue, rescheduleIfChanged)),
      ),
    ]);
  };
