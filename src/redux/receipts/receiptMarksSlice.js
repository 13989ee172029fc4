import { createSlice } from '@reduxjs/toolkit';

import { receiptMarkQueue } from './receiptMarkQueue';

/** The timestamps that this device has set, by receipt id. They apply before the server has them. */
export const receiptMarksSlice = createSlice({
  name: 'receiptMarks',
  initialState: {},
  reducers: {},
  extraReducers: builder =>
    builder.addCase(receiptMarkQueue.actions.writesQueued, (state, { payload: marks }) =>
      marks.forEach(({ receiptId, fieldName, markedAt }) => {
        state[receiptId] = { ...state[receiptId], [fieldName]: markedAt };
      }),
    ),
});

export const selectMarkedTimesByReceiptId = state => state.receiptMarks;
