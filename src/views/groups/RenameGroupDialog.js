import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { renameGroup } from '../../redux/groups/groupThunks';
import Dialog from '../components/Dialog';
import DialogButtons from '../components/DialogButtons';
import TextField from '../components/TextField';
import useGroupNameField from './useGroupNameField';

const RenameForm = ({ group, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { fieldProps, validateName } = useGroupNameField(group.name);

  const save = async () => {
    const name = validateName();
    if (name) {
      await dispatch(renameGroup(group.id, name));
      onClose();
    }
  };

  return (
    <>
      <TextField autoFocus {...fieldProps} />
      <DialogButtons label={t('common.save')} onPress={save} onCancel={onClose} />
    </>
  );
};

const RenameGroupDialog = ({ group, isOpen, onClose }) => {
  const { t } = useTranslation();

  return (
    <Dialog isOpen={isOpen} title={t('groups.rename')} onClose={onClose}>
      <RenameForm group={group} onClose={onClose} />
    </Dialog>
  );
};

export default RenameGroupDialog;
