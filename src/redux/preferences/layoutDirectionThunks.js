import { getLanguageDirection } from '../../text/languages';
import { flushDrafts } from '../drafts/persistDrafts';
import { getDeviceStorage } from '../storage/scopedStorage';
import { selectLanguagePreference, selectPreferences } from './preferencesSlice';

const REQUESTED_DIRECTION_NAME = 'requestedLayoutDirection';

const restartWithDirection = async (services, direction) => {
  await getDeviceStorage(services).write(REQUESTED_DIRECTION_NAME, direction);
  services.layoutDirection.restartWithDirection(direction);
};

/**
 * Restarts an app that has just started in the wrong direction for `language`. The request is
 * stored until it has taken effect, so a device that ignores it does not restart in a loop.
 */
export const alignLayoutDirection =
  language =>
  async (_dispatch, _getState, { services }) => {
    const deviceStorage = getDeviceStorage(services);
    const direction = getLanguageDirection(language);

    if (direction === services.layoutDirection.getDirection()) {
      await deviceStorage.remove(REQUESTED_DIRECTION_NAME);
    } else if (direction !== (await deviceStorage.read(REQUESTED_DIRECTION_NAME))) {
      await restartWithDirection(services, direction);
    }
  };

/** Stores the preferences and the drafts, then restarts in the chosen language's direction. */
export const restartForLanguage =
  () =>
  async (dispatch, getState, { services }) => {
    await Promise.all([
      getDeviceStorage(services).write('preferences', selectPreferences(getState())),
      dispatch(flushDrafts()),
    ]);
    await restartWithDirection(
      services,
      getLanguageDirection(selectLanguagePreference(getState())),
    );
  };
