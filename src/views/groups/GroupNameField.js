import { useTranslation } from 'react-i18next';

import TextField from '../components/TextField';

const GroupNameField = props => {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('groups.name.label')}
      helperText={t('groups.name.hint')}
      enterKeyHint="done"
      {...props}
    />
  );
};

export default GroupNameField;
