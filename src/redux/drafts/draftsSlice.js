import { createSlice } from '@reduxjs/toolkit';

import { MAX_MESSAGE_TEXT_LENGTH } from '../../../functions/shared/limits.js';
import { countCodePoints, hasVisibleCharacters } from '../../../functions/shared/normalize.js';

const DEFAULT_LOCK_DURATION_SEC = 3600;

/**
 * `attachment` is `{ kind, path, contentType, sizeBytes, metadata }`, where `metadata` is
 * `{ width, height }` or `{ durationSec, waveform }`. `unlockAt` overrides `lockDurationSec` for
 * one send, and `lockDurationSec` remains as the conversation's default.
 */
const EMPTY_DRAFT = Object.freeze({
  text: '',
  replyToId: null,
  attachment: null,
  lockDurationSec: DEFAULT_LOCK_DURATION_SEC,
  unlockAt: null,
});

const updateDraft = (state, conversationId, changes) => {
  state[conversationId] = { ...EMPTY_DRAFT, ...state[conversationId], ...changes };
};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftsLoaded: (state, { payload: storedDrafts }) => ({ ...storedDrafts, ...state }),
    draftChanged: (state, { payload: { conversationId, ...changes } }) =>
      updateDraft(state, conversationId, changes),
    replyChosen: (state, { payload: { conversationId, messageId } }) =>
      updateDraft(state, conversationId, { replyToId: messageId }),
    unlockTimeChosen: (state, { payload: { conversationId, unlockAt } }) =>
      updateDraft(state, conversationId, { unlockAt }),
    /** `lock` is `{ lockDurationSec }` or `{ unlockAt }`. */
    lockChosen: (state, { payload: { conversationId, lock } }) =>
      updateDraft(state, conversationId, { unlockAt: null, ...lock }),
    draftCleared: (state, { payload: conversationId }) => {
      const { lockDurationSec } = state[conversationId];
      state[conversationId] = { ...EMPTY_DRAFT, lockDurationSec };
    },
  },
  selectors: {
    selectDrafts: state => state,
    selectDraft: (state, conversationId) => state[conversationId],
    selectDraftOrEmpty: (state, conversationId) => state[conversationId] ?? EMPTY_DRAFT,
  },
});

export const getDraftLock = ({ lockDurationSec, unlockAt }) =>
  unlockAt === null ? { lockDurationSec } : { unlockAt };

/** Returns by how many code points `text` is over the limit; not positive if it fits. */
export const getExcessLength = text => countCodePoints(text.trim()) - MAX_MESSAGE_TEXT_LENGTH;

export const hasDraftContent = ({ text, attachment }) =>
  attachment !== null || hasVisibleCharacters(text);

export const {
  draftsLoaded,
  draftChanged,
  replyChosen,
  unlockTimeChosen,
  lockChosen,
  draftCleared,
} = draftsSlice.actions;
export const { selectDrafts, selectDraft, selectDraftOrEmpty } = draftsSlice.selectors;
