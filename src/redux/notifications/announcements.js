import { SECOND_MS } from '../../time/durations';
import { selectIsForeground } from '../connection/connectionSlice';
import { selectProfilesById } from '../profiles/profilesSlice';
import { selectUserId } from '../session/sessionSlice';
import { combineStopFunctions } from '../startTasks';
import { getUserStorage } from '../storage/scopedStorage';
import { watchState } from '../watchState';
import { buildNotification, getChannelOptions } from './buildNotification';
import { selectEvents, selectHasSenderProfile } from './notificationEvents';
import { bannerRequested } from './notificationsSlice';

// Events come from the listeners, so they are announced with or without a push transport.

const STORAGE_NAME = 'announcedEvents';
const MAX_STORED_KEY_COUNT = 2000;

// Badges show an older event, such as one that arrives after a reconnection.
const MAX_BANNER_AGE_MS = 10 * SECOND_MS;

// A declined friend request can be sent again under the same id, so the time is part of the key.
const getEventKey = ({ id, occursAt }) => `${id}/${occursAt}`;

const hadScheduledAlert = ({ receipt }, announcedKeys) =>
  receipt.seenAt !== null ||
  announcedKeys.has(getEventKey({ id: receipt.messageId, occursAt: receipt.messageCreatedAt }));

/** A message that the device learns of only after its unlock gets one alert, for the unlock. */
const needsAlert = (event, announcedKeys, nowMs) => {
  if (event.type === 'unlock') {
    return !hadScheduledAlert(event, announcedKeys);
  }
  return event.type === 'friendRequest' || event.receipt.unlockAt > nowMs;
};

export const loadAnnouncedKeys =
  () =>
  async (_dispatch, getState, { services }) =>
    new Set(await getUserStorage(services, selectUserId(getState())).read(STORAGE_NAME));

/**
 * Announces the events that have occurred and are not in `announcedKeys`, and adds them to it:
 * as an OS alert in the background, and as a banner if they occurred after `foregroundSinceMs`.
 */
export const announceEvents =
  (announcedKeys, foregroundSinceMs = 0) =>
  async (dispatch, getState, { services, serverClock, i18n }) => {
    const state = getState();
    const nowMs = serverClock.getNow();
    const events = selectEvents(state).filter(
      event =>
        (event.type !== 'unlock' || event.occursAt <= nowMs) &&
        !announcedKeys.has(getEventKey(event)) &&
        selectHasSenderProfile(state, event),
    );
    if (events.length === 0) {
      return;
    }

    const isForeground = selectIsForeground(state);
    const notifications = events
      .filter(event =>
        isForeground
          ? event.occursAt > Math.max(foregroundSinceMs, nowMs - MAX_BANNER_AGE_MS)
          : needsAlert(event, announcedKeys, nowMs),
      )
      .map(event => buildNotification(state, event, { i18n, serverClock }));
    events.forEach(event => announcedKeys.add(getEventKey(event)));

    await Promise.all([
      getUserStorage(services, selectUserId(state)).write(
        STORAGE_NAME,
        [...announcedKeys].slice(-MAX_STORED_KEY_COUNT),
      ),
      ...notifications.map(notification =>
        isForeground
          ? dispatch(bannerRequested(notification))
          : services.pushService.showAlert(notification, getChannelOptions(i18n)),
      ),
    ]);
  };

export const watchEvents =
  announcedKeys =>
  (dispatch, _getState, { serverClock, ticker }) => {
    let foregroundSinceMs = serverClock.getNow();
    const announce = () => dispatch(announceEvents(announcedKeys, foregroundSinceMs));
    return combineStopFunctions([
      dispatch(watchState(selectIsForeground, () => (foregroundSinceMs = serverClock.getNow()))),
      ticker.subscribe(announce),
      dispatch(watchState(selectEvents, announce)),
      dispatch(watchState(selectProfilesById, announce)),
    ]);
  };
