import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { getPairId } from '../../../functions/shared/ids.js';
import { selectRelationship } from '../../redux/friends/friendshipsSlice';
import {
  acceptFriendRequest,
  cancelFriendRequest,
  declineFriendRequest,
  sendFriendRequest,
  unblockUser,
} from '../../redux/friends/friendThunks';
import { selectUserId } from '../../redux/session/sessionSlice';
import useOpenConversation from '../hooks/useOpenConversation';
import useProfile from '../hooks/useProfile';

const ACTION_NAMES_BY_RELATIONSHIP = {
  self: [],
  none: ['sendRequest'],
  outgoingRequest: ['cancelRequest'],
  incomingRequest: ['decline', 'accept'],
  friend: ['message'],
  blocked: ['unblock'],
};

/**
 * Returns the `relationship` with `userId` and its `actions`, each `{ name, icon, label,
 * accessibleLabel, variant, onPress }`. `onNavigate` is called before an action opens the chat.
 */
const useFriendActions = (userId, onNavigate) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openConversation = useOpenConversation();
  const ownUserId = useSelector(selectUserId);
  const relationship = useSelector(state => selectRelationship(state, userId));
  const displayName = useProfile(userId)?.displayName ?? '';

  const openChat = () => {
    onNavigate?.();
    openConversation(getPairId(ownUserId, userId));
  };

  const requestFriendship = async thunk => {
    const { conversationId } = await dispatch(thunk(userId));
    if (conversationId) {
      openChat();
    }
  };

  const actionsByName = {
    message: { icon: 'chat-outline', onPress: openChat },
    sendRequest: {
      icon: 'account-plus-outline',
      onPress: () => requestFriendship(sendFriendRequest),
    },
    accept: { onPress: () => requestFriendship(acceptFriendRequest) },
    decline: { variant: 'tonal', onPress: () => dispatch(declineFriendRequest(userId)) },
    cancelRequest: { variant: 'tonal', onPress: () => dispatch(cancelFriendRequest(userId)) },
    unblock: { variant: 'tonal', onPress: () => dispatch(unblockUser(userId)) },
  };

  const actions = ACTION_NAMES_BY_RELATIONSHIP[relationship].map(name => {
    const label = t(`friends.actions.${name}`);
    const accessibleLabel = t('friends.actionForUser', { action: label, name: displayName });
    return { name, label, accessibleLabel, ...actionsByName[name] };
  });
  return { relationship, actions };
};

export default useFriendActions;
