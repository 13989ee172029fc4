import { selectConversationsById } from '../conversations/conversationsSlice';
import { combineStopFunctions } from '../startTasks';
import { watchState } from '../watchState';
import { loadProfile } from './profileThunks';

const getActiveMemberIds = ({ isReadOnly, memberIds }) => (isReadOnly ? [] : memberIds);

const findDepartedUserIds = (conversationsById, previousConversationsById) =>
  Object.values(conversationsById)
    .filter(({ id }) => id in previousConversationsById)
    .flatMap(conversation =>
      getActiveMemberIds(previousConversationsById[conversation.id]).filter(
        userId => !getActiveMemberIds(conversation).includes(userId),
      ),
    );

/**
 * Profiles have no listener. A deleted account leaves its groups and makes its direct chats
 * read-only, so this fetches a user's profile again after either change.
 */
export const refreshDepartedProfiles = () => dispatch => {
  const stopFunctions = [];
  const refreshProfiles = (conversationsById, previousConversationsById) =>
    findDepartedUserIds(conversationsById, previousConversationsById).forEach(userId =>
      stopFunctions.push(dispatch(loadProfile(userId, { maxAgeMs: 0 }))),
    );

  stopFunctions.push(dispatch(watchState(selectConversationsById, refreshProfiles)));
  return combineStopFunctions(stopFunctions);
};
