import { createSlice } from '@reduxjs/toolkit';

const getMarkKey = ({ receiptId, fieldName }) => `${receiptId}/${fieldName}`;

/**
 * The receipt timestamps that this device has set: `{ conversationId, receiptId, fieldName,
 * markedAt }`. A mark applies at once, and is unsaved until the server has answered its write.
 */
export const receiptMarksSlice = createSlice({
  name: 'receiptMarks',
  initialState: { timesByReceiptId: {}, unsavedByKey: {} },
  reducers: {
    receiptsMarked: (state, { payload: marks }) =>
      marks.forEach(mark => {
        state.timesByReceiptId[mark.receiptId] ??= {};
        state.timesByReceiptId[mark.receiptId][mark.fieldName] = mark.markedAt;
        state.unsavedByKey[getMarkKey(mark)] = mark;
      }),
    receiptMarkSaved: (state, { payload: mark }) => {
      delete state.unsavedByKey[getMarkKey(mark)];
    },
  },
  selectors: {
    selectMarkedTimesByReceiptId: state => state.timesByReceiptId,
    selectUnsavedMarksByKey: state => state.unsavedByKey,
  },
});

export const { receiptsMarked, receiptMarkSaved } = receiptMarksSlice.actions;
export const { selectMarkedTimesByReceiptId, selectUnsavedMarksByKey } =
  receiptMarksSlice.selectors;
