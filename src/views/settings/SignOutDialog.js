import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '../../redux/connection/connectionSlice';
import { selectAllOutboxItems } from '../../redux/outbox/outboxSlice';
import { selectIsGuest } from '../../redux/session/sessionSlice';
import { signOut } from '../../redux/session/sessionThunks';
import Dialog from '../components/Dialog';
import DialogButtons from '../components/DialogButtons';
import FormMessage from '../components/FormMessage';

const selectUnsentCount = state =>
  selectAllOutboxItems(state).filter(({ status }) => status !== 'cancelled').length;

const selectDescriptionKey = state => {
  if (!selectIsGuest(state)) {
    return 'settings.signOut.description';
  }
  return selectIsOnline(state)
    ? 'settings.signOut.guestDescription'
    : 'settings.signOut.offlineGuestDescription';
};

const SignOutDialog = ({ isOpen, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isGuest = useSelector(selectIsGuest);
  const descriptionKey = useSelector(selectDescriptionKey);
  const unsentCount = useSelector(selectUnsentCount);

  return (
    <Dialog
      isOpen={isOpen}
      title={t(isGuest ? 'settings.signOut.guestTitle' : 'settings.signOut.title')}
      description={t(descriptionKey)}
      onClose={onClose}>
      <FormMessage text={unsentCount > 0 && t('settings.signOut.unsent', { count: unsentCount })} />
      <DialogButtons
        label={t('settings.signOut.label')}
        variant={isGuest || unsentCount > 0 ? 'destructive' : 'primary'}
        onPress={() => dispatch(signOut())}
        onCancel={onClose}
      />
    </Dialog>
  );
};

export default SignOutDialog;
