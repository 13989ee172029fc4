import { useTranslation } from 'react-i18next';

import ConfirmDialog from './ConfirmDialog';

/** Asks before a form's unsaved input is lost. Props go to the `ConfirmDialog`. */
const DiscardDialog = props => {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      title={t('common.discard.title')}
      description={t('common.discard.description')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      {...props}
    />
  );
};

export default DiscardDialog;
