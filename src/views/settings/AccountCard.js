import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../components/Card';
import Icon from '../components/Icon';
import MenuRow from '../components/MenuRow';
import DeleteDataDialog from './DeleteDataDialog';
import SignOutDialog from './SignOutDialog';

const AccountCard = ({ username }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openDialogName, setOpenDialogName] = useState(null);
  const closeDialog = () => setOpenDialogName(null);

  return (
    <Card>
      <MenuRow
        icon="shield-lock-outline"
        label={t('settings.privacy.title')}
        accessory={<Icon name="chevron-right" />}
        onPress={() => navigation.navigate('Privacy')}
      />
      <MenuRow
        icon="logout"
        label={t('settings.signOut.label')}
        onPress={() => setOpenDialogName('signOut')}
      />
      <MenuRow
        icon="delete-outline"
        label={t('settings.deleteData.label')}
        isDestructive
        onPress={() => setOpenDialogName('deleteData')}
      />
      <SignOutDialog isOpen={openDialogName === 'signOut'} onClose={closeDialog} />
      <DeleteDataDialog
        isOpen={openDialogName === 'deleteData'}
        username={username}
        onClose={closeDialog}
      />
    </Card>
  );
};

export default AccountCard;
