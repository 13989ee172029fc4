/** Resolves to the id of the new conversation. `memberIds` excludes the signed-in user. */
export const createGroup =
  ({ name, memberIds, requestId }) =>
  async (_dispatch, _getState, { callFunction }) =>
    (await callFunction('createGroup', { name, memberIds, requestId })).conversationId;

/**
 * Stops at the first refusal. The calls are serial because each is a transaction on the same
 * document.
 */
export const addMembers =
  (conversationId, userIds) =>
  async (_dispatch, _getState, { callFunction }) => {
    for (const userId of userIds) {
      await callFunction('addMember', { conversationId, userId });
    }
  };

export const removeMember =
  (conversationId, userId) =>
  (_dispatch, _getState, { callFunction }) =>
    callFunction('removeMember', { conversationId, userId });

export const renameGroup =
  (conversationId, name) =>
  (_dispatch, _getState, { callFunction }) =>
    callFunction('renameGroup', { conversationId, name });

export const leaveGroup =
  conversationId =>
  (_dispatch, _getState, { callFunction }) =>
    callFunction('leaveGroup', { conversationId });
