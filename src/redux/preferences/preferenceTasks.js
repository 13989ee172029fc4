import { getDeviceLanguage } from '../../text/languages';
import { combineStopFunctions } from '../startTasks';
import { getDeviceStorage } from '../storage/scopedStorage';
import { watchState } from '../watchState';
import { selectLanguagePreference, selectPreferences } from './preferencesSlice';

/** Applies the language, and saves the preferences on the device when they change. */
export const applyPreferences =
  () =>
  (dispatch, getState, { services, i18n }) => {
    const applyLanguage = language =>
      i18n.changeLanguage(language ?? getDeviceLanguage(services.device));

    applyLanguage(selectLanguagePreference(getState()));
    return combineStopFunctions([
      dispatch(watchState(selectLanguagePreference, applyLanguage)),
      dispatch(
        watchState(selectPreferences, preferences =>
          getDeviceStorage(services).write('preferences', preferences),
        ),
      ),
    ]);
  };
