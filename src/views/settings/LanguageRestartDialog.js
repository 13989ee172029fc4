import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { restartForLanguage } from '../../redux/preferences/layoutDirectionThunks';
import { LANGUAGE_NAMES } from '../../text/languages';
import ConfirmDialog from '../components/ConfirmDialog';
import useChosenLanguage from './useChosenLanguage';

/** Offers the restart that a language needs, whether it was chosen here or on another device. */
const LanguageRestartDialog = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { language, needsRestart } = useChosenLanguage();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => setIsOpen(needsRestart), [language, needsRestart]);

  return (
    <ConfirmDialog
      isOpen={isOpen}
      isDestructive={false}
      title={t('settings.restart.title', { language: LANGUAGE_NAMES[language] })}
      description={t('settings.restart.description')}
      confirmLabel={t('settings.restart.confirm')}
      cancelLabel={t('settings.restart.postpone')}
      onConfirm={() => dispatch(restartForLanguage())}
      onClose={() => setIsOpen(false)}
    />
  );
};

export default LanguageRestartDialog;
