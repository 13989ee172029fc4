import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from './ConfirmDialog';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before the user goes back from a screen that `hasChanges`. Other navigation proceeds. */
const DiscardGuard = ({ hasChanges }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);

  usePreventRemove(hasChanges, ({ data: { action } }) =>
    BACK_ACTION_TYPES.includes(action.type)
      ? setPendingAction(action)
      : navigation.dispatch(action),
  );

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
