import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { groupNameSchema } from '../../../functions/shared/schemas/fields.js';
import { renameGroup } from '../../redux/groups/groupThunks';
import Dialog from '../components/Dialog';
import DialogButtons from '../components/DialogButtons';
import FormMessage from '../components/FormMessage';
import useErrorText from '../hooks/useErrorText';
import useFormField from '../hooks/useFormField';
import useSubmission from '../hooks/useSubmission';
import GroupNameField from './GroupNameField';

const RenameForm = ({ group, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const getErrorText = useErrorText();
  const nameField = useFormField(groupNameSchema, group.name);

  const { submit, error } = useSubmission(async () => {
    if (nameField.validate()) {
      await dispatch(renameGroup(group.id, nameField.value));
      onClose();
    }
  });

  return (
    <>
      <GroupNameField autoFocus {...nameField.inputProps} />
      <FormMessage text={error && getErrorText(error)} />
      <DialogButtons label={t('common.save')} onPress={submit} onCancel={onClose} />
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
