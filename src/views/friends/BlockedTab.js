import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectBlockedUserIds, selectBlocksCollection } from '../../redux/friends/blocksSlice';
import EmptyState from '../components/EmptyState';
import SyncedContent from '../components/SyncedContent';
import useSortedUserIds from '../hooks/useSortedUserIds';
import UserSections from './UserSections';

const BlockedTab = () => {
  const { t } = useTranslation();
  const collection = useSelector(selectBlocksCollection);
  const blockedIds = useSortedUserIds(useSelector(selectBlockedUserIds));

  return (
    <SyncedContent collection={collection}>
      <UserSections
        sections={[{ key: 'blocked', title: t('friends.blocked.heading'), data: blockedIds }]}
        ListEmptyComponent={
          <EmptyState
            icon="shield-check-outline"
            title={t('friends.blocked.emptyTitle')}
            description={t('friends.blocked.emptyDescription')}
          />
        }
      />
    </SyncedContent>
  );
};

export default BlockedTab;
