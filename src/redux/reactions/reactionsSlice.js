import { createSlice } from '@reduxjs/toolkit';

import { historiesDiscarded, messageCacheLoaded } from '../messages/messagesSlice';
import { applyReactionChange, isSameReaction, reactionChangeQueue } from './reactionChanges';

const NO_REACTIONS = [];

const areSameReactions = (first, second) =>
  first.length === second.length &&
  first.every(reaction => second.some(other => isSameReaction(reaction, other)));

const groupByMessageId = reactions => {
  const reactionsByMessageId = {};
  reactions.forEach(reaction => (reactionsByMessageId[reaction.messageId] ??= []).push(reaction));
  return reactionsByMessageId;
};

/** Lists of `{ messageId, userId, emoji, messageCreatedAt }`, by conversation and message id. */
export const reactionsSlice = createSlice({
  name: 'reactions',
  initialState: {},
  reducers: {
    /** Replaces the reactions in `range`. A list that has not changed keeps its identity. */
    reactionsReceived: (state, { payload: { conversationId, range, reactions } }) => {
      const { startAt, endBefore = Infinity } = range;
      const stored = (state[conversationId] ??= {});
      const received = groupByMessageId(reactions);

      Object.entries(stored).forEach(([messageId, [first]]) => {
        const isInRange = first?.messageCreatedAt >= startAt && first.messageCreatedAt < endBefore;
        if (isInRange && !(messageId in received)) {
          delete stored[messageId];
        }
      });
      Object.entries(received).forEach(([messageId, list]) => {
        if (!areSameReactions(stored[messageId] ?? NO_REACTIONS, list)) {
          stored[messageId] = list;
        }
      });
    },
  },
  extraReducers: builder =>
    builder
      .addCase(reactionChangeQueue.actions.writeAccepted, (state, { payload: change }) => {
        const stored = (state[change.conversationId] ??= {});
        const { messageId } = change.reaction;
        stored[messageId] = applyReactionChange(stored[messageId] ?? NO_REACTIONS, change);
      })
      .addCase(messageCacheLoaded, (state, { payload: entries }) =>
        entries.forEach(({ conversationId, reactions }) => {
          state[conversationId] ??= groupByMessageId(reactions);
        }),
      )
      .addCase(historiesDiscarded, (state, { payload: conversationIds }) =>
        conversationIds.forEach(conversationId => delete state[conversationId]),
      ),
});

export const { reactionsReceived } = reactionsSlice.actions;

export const selectReactionsByConversationId = state => state.reactions;

export const selectStoredReactions = (state, { conversationId, id }) =>
  state.reactions[conversationId]?.[id] ?? NO_REACTIONS;
