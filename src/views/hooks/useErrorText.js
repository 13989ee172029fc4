import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that translates `{ reason }`, such as a rejected call, for the user. */
const useErrorText = () => {
  const { t } = useTranslation();
  return useCallback(error => t([`errors.${error.reason}`, 'errors.unknown']), [t]);
};

export default useErrorText;
