import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import useInterceptBack from '../hooks/useInterceptBack';
import ConfirmDialog from './ConfirmDialog';

/** Asks before the user goes back from a screen that `hasChanges`. */
const DiscardGuard = ({ hasChanges }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);

  useInterceptBack(hasChanges, setPendingAction);

  return (
    <ConfirmDialog
      isOpen={pendingAction !== null}
      title={t('common.discard.title')}
      description={t('common.discard.description')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  );
};

export default DiscardGuard;
