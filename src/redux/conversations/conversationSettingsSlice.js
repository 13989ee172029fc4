import { createSyncedSlice } from '../sync/createSyncedSlice';

export const conversationSettingsSlice = createSyncedSlice('conversationSettings');

export const selectConversationSettingsById = state => state.conversationSettings.byId;

export const selectIsConversationMuted = (state, conversationId) =>
  selectConversationSettingsById(state)[conversationId]?.isMuted === true;
