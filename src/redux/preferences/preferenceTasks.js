import { getDeviceLanguage, getLanguageDirection } from '../../text/languages';
import { combineStopFunctions } from '../startTasks';
import { getDeviceStorage } from '../storage/scopedStorage';
import { watchState } from '../watchState';
import { alignLayoutDirection } from './layoutDirectionThunks';
import { selectLanguagePreference, selectPreferences } from './preferencesSlice';

/**
 * Applies the language, and saves the preferences on the device when they change. A language that
 * needs the other layout direction takes effect at the next start.
 */
export const applyPreferences =
  () =>
  (dispatch, getState, { services, i18n }) => {
    const getLanguage = () =>
      selectLanguagePreference(getState()) ?? getDeviceLanguage(services.device);

    const handleLanguageChange = () => {
      if (getLanguageDirection(getLanguage()) === services.layoutDirection.getDirection()) {
        i18n.changeLanguage(getLanguage());
      }
    };

    i18n.changeLanguage(getLanguage());
    dispatch(alignLayoutDirection(getLanguage()));
    return combineStopFunctions([
      dispatch(watchState(selectLanguagePreference, handleLanguageChange)),
      dispatch(
        watchState(selectPreferences, preferences =>
          getDeviceStorage(services).write('preferences', preferences),
        ),
      ),
    ]);
  };
