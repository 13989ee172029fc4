import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { replaceGuest } from '../../redux/session/signInThunks';
import ConfirmDialog from '../components/ConfirmDialog';

/** Asks a guest before `account`, which already exists, replaces them. */
const AccountConflictDialog = ({ account, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return (
    <ConfirmDialog
      isOpen={account !== null}
      title={t('signIn.conflict.title')}
      description={t('signIn.conflict.description')}
      confirmLabel={t('signIn.conflict.confirm')}
      cancelLabel={t('signIn.useAnotherAddress')}
      onConfirm={() => dispatch(replaceGuest(account))}
      onClose={onClose}
    />
  );
};

export default AccountConflictDialog;
