import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  selectFriendshipsCollection,
  selectIncomingRequestUserIds,
  selectOutgoingRequestUserIds,
} from '../../redux/friends/friendshipsSlice';
import SyncedContent from '../components/SyncedContent';
import useSortedUserIds from '../hooks/useSortedUserIds';
import AddFriendPrompt from './AddFriendPrompt';
import UserSections from './UserSections';

const RequestsTab = () => {
  const { t } = useTranslation();
  const collection = useSelector(selectFriendshipsCollection);
  const incomingIds = useSortedUserIds(useSelector(selectIncomingRequestUserIds));
  const outgoingIds = useSortedUserIds(useSelector(selectOutgoingRequestUserIds));

  return (
    <SyncedContent collection={collection}>
      <UserSections
        sections={[
          { key: 'incoming', title: t('friends.requests.incoming'), data: incomingIds },
          { key: 'outgoing', title: t('friends.requests.outgoing'), data: outgoingIds },
        ]}
        ListEmptyComponent={
          <AddFriendPrompt
            icon="account-clock-outline"
            title={t('friends.requests.emptyTitle')}
            description={t('friends.requests.emptyDescription')}
          />
        }
      />
    </SyncedContent>
  );
};

export default RequestsTab;
