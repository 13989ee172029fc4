const createUserThunk =
  callableName =>
  userId =>
  (_dispatch, _getState, { callFunction }) =>
    callFunction(callableName, { userId });

/** Resolves to `{ conversationId }`, which is null unless the request crossed the other user's. */
export const sendFriendRequest = createUserThunk('sendFriendRequest');

/** Resolves to `{ conversationId }`. */
export const acceptFriendRequest = createUserThunk('acceptFriendRequest');

export const declineFriendRequest = createUserThunk('declineFriendRequest');
export const cancelFriendRequest = createUserThunk('cancelFriendRequest');
export const removeFriend = createUserThunk('removeFriend');
export const blockUser = createUserThunk('blockUser');
export const unblockUser = createUserThunk('unblockUser');

/** Resolves to the profiles whose username starts with `usernamePrefix`. */
export const searchUsers =
  usernamePrefix =>
  async (_dispatch, _getState, { callFunction }) =>
    (await callFunction('searchUsers', { usernamePrefix })).users;
