import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  selectConversationById,
  selectConversationsCollection,
} from '../../redux/conversations/conversationsSlice';
import EmptyState from '../components/EmptyState';
import SyncedContent from '../components/SyncedContent';

/** Calls `children` with the group while the user is a member, and explains its absence otherwise. */
const GroupContent = ({ conversationId, children: renderGroup }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const collection = useSelector(selectConversationsCollection);
  const group = useSelector(state => selectConversationById(state, conversationId));

  return (
    <SyncedContent collection={collection}>
      {group ? (
        renderGroup(group)
      ) : (
        <EmptyState
          icon="account-group-outline"
          title={t('groups.unavailable.title')}
          description={t('groups.unavailable.description')}
          action={{ label: t('conversation.backToChats'), onPress: () => navigation.popToTop() }}
        />
      )}
    </SyncedContent>
  );
};

export default GroupContent;
