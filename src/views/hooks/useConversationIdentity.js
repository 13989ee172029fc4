import { useSelector } from 'react-redux';

import { getOtherMemberId } from '../../redux/conversations/conversationsSlice';
import { selectUserId } from '../../redux/session/sessionSlice';
import { getLeadingEmoji } from '../../text/getLeadingEmoji';
import useProfile from './useProfile';

const DEFAULT_GROUP_EMOJI = '👥';

/** Returns a conversation's `name` and `avatar` props, and the other user of a direct chat. */
const useConversationIdentity = conversation => {
  const userId = useSelector(selectUserId);
  const otherUserId =
    conversation?.type === 'direct' ? getOtherMemberId(conversation, userId) : null;
  const otherProfile = useProfile(otherUserId);

  if (conversation?.type === 'group') {
    const emoji = getLeadingEmoji(conversation.name);
    return {
      name: (emoji && conversation.name.slice(emoji.length).trim()) || conversation.name,
      avatar: { emoji: emoji ?? DEFAULT_GROUP_EMOJI, colorSeed: conversation.id },
    };
  }
  return {
    name: otherProfile?.displayName ?? '',
    avatar: { emoji: otherProfile?.emoji, colorSeed: otherUserId },
    otherUserId,
    otherProfile,
  };
};

export default useConversationIdentity;
