import { createSyncedSlice } from '../sync/createSyncedSlice';

export const conversationsSlice = createSyncedSlice('conversations');

export const selectConversationsCollection = state => state.conversations;

export const selectConversations = state => state.conversations.list;

export const selectConversationsById = state => state.conversations.byId;

export const selectConversationById = (state, conversationId) =>
  state.conversations.byId[conversationId];

export const getOtherMemberId = (directConversation, userId) =>
  directConversation.id.split('_').find(memberId => memberId !== userId);
