import { createSlice } from '@reduxjs/toolkit';

const NO_INDICATORS = [];

export const typingSlice = createSlice({
  name: 'typing',
  initialState: { indicatorsByConversationId: {}, reportedAtByConversationId: {} },
  reducers: {
    typingIndicatorsReceived: (state, { payload: { conversationId, indicators } }) => {
      state.indicatorsByConversationId[conversationId] = indicators;
    },
    typingReported: (state, { payload: { conversationId, reportedAt } }) => {
      state.reportedAtByConversationId[conversationId] = reportedAt;
    },
    typingCleared: (state, { payload: conversationId }) => {
      delete state.reportedAtByConversationId[conversationId];
    },
  },
  selectors: {
    /** Each is `{ id, updatedAt }`, where `id` is the user's. Expired ones are included. */
    selectTypingIndicators: (state, conversationId) =>
      state.indicatorsByConversationId[conversationId] ?? NO_INDICATORS,
    selectTypingReportedAt: (state, conversationId) =>
      state.reportedAtByConversationId[conversationId],
  },
});

export const { typingIndicatorsReceived, typingReported, typingCleared } = typingSlice.actions;
export const { selectTypingIndicators, selectTypingReportedAt } = typingSlice.selectors;
