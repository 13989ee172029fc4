import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectFriendIds, selectFriendshipsCollection } from '../../redux/friends/friendshipsSlice';
import IconButton from '../components/IconButton';
import SyncedContent from '../components/SyncedContent';
import useSortedUserIds from '../hooks/useSortedUserIds';
import AddFriendPrompt from './AddFriendPrompt';
import useFriendActions from './useFriendActions';
import UserSections from './UserSections';

const MessageButton = ({ userId }) => {
  const action = useFriendActions(userId).actions.find(({ name }) => name === 'message');
  return (
    action && (
      <IconButton
        icon={action.icon}
        label={action.accessibleLabel}
        color="primary"
        onPress={action.onPress}
      />
    )
  );
};

const FriendListTab = () => {
  const { t } = useTranslation();
  const collection = useSelector(selectFriendshipsCollection);
  const friendIds = useSortedUserIds(useSelector(selectFriendIds));
  const title = t('friends.list.count', { count: friendIds.length });

  return (
    <SyncedContent collection={collection}>
      <UserSections
        sections={[{ key: 'friends', title, data: friendIds }]}
        renderActions={userId => <MessageButton userId={userId} />}
        ListEmptyComponent={
          <AddFriendPrompt
            icon="account-multiple-outline"
            title={t('friends.list.emptyTitle')}
            description={t('friends.list.emptyDescription')}
          />
        }
      />
    </SyncedContent>
  );
};

export default FriendListTab;
