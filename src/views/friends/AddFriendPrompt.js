import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../components/EmptyState';

/** An `EmptyState` whose next action is Add Friend. */
const AddFriendPrompt = props => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      action={{
        icon: 'account-plus-outline',
        label: t('friends.addFriend'),
        onPress: () => navigation.navigate('AddFriend'),
      }}
      {...props}
    />
  );
};

export default AddFriendPrompt;
