import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { normalizeUsername } from '../../../functions/shared/normalize.js';
import { deleteMyData } from '../../redux/session/sessionThunks';
import { formatUsername } from '../../text/bidi';
import Dialog from '../components/Dialog';
import DialogButtons from '../components/DialogButtons';
import IdentifierField from '../components/IdentifierField';
import useErrorText from '../hooks/useErrorText';
import useLayoutDirection from '../hooks/useLayoutDirection';
import useSubmission from '../hooks/useSubmission';

const ConfirmationForm = ({ username, onCancel }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const getErrorText = useErrorText();
  const direction = useLayoutDirection();
  const [text, setText] = useState('');
  const { submit, isPending, error } = useSubmission(() => dispatch(deleteMyData(text)));

  return (
    <>
      <IdentifierField
        label={t('profile.username')}
        value={text}
        onChangeText={setText}
        helperText={t('settings.deleteData.hint', {
          username: formatUsername(username, direction),
        })}
        errorText={error && getErrorText(error)}
        enterKeyHint="done"
      />
      <DialogButtons
        label={t('settings.deleteData.confirm')}
        variant="destructive"
        disabled={normalizeUsername(text) !== username}
        isBusy={isPending}
        onPress={submit}
        onCancel={onCancel}
      />
    </>
  );
};

const DeleteDataDialog = ({ isOpen, username, onClose }) => {
  const { t } = useTranslation();

  return (
    <Dialog
      isOpen={isOpen}
      title={t('settings.deleteData.title')}
      description={t('settings.deleteData.description')}
      onClose={onClose}>
      <ConfirmationForm username={username} onCancel={onClose} />
    </Dialog>
  );
};

export default DeleteDataDialog;
