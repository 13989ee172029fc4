import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectLanguagePreference } from '../../redux/preferences/preferencesSlice';
import { getLanguageDirection } from '../../text/languages';
import useLayoutDirection from '../hooks/useLayoutDirection';

/** Returns the preferred `language`, and whether it takes effect only after a restart. */
const useChosenLanguage = () => {
  const { i18n } = useTranslation();
  const direction = useLayoutDirection();
  const language = useSelector(selectLanguagePreference) ?? i18n.language;

  return {
    language,
    needsRestart: language !== i18n.language && getLanguageDirection(language) !== direction,
  };
};

export default useChosenLanguage;
