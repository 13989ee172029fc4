import { createAction, createSlice } from '@reduxjs/toolkit';

/** Carries the cached documents of each collection, by slice name. */
export const userCacheLoaded = createAction('sync/userCacheLoaded');

const indexById = documents => Object.fromEntries(documents.map(item => [item.id, item]));

/**
 * A slice that mirrors one Firestore query. `isLoaded` is true once it has documents from the
 * cache or the server, and `isSynced` once the server has answered in this session.
 */
export const createSyncedSlice = name =>
  createSlice({
    name,
    initialState: { list: [], byId: {}, isLoaded: false, isSynced: false, error: null },
    reducers: {
      documentsReceived: (_state, { payload: list }) => ({
        list,
        byId: indexById(list),
        isLoaded: true,
        isSynced: true,
        error: null,
      }),
      listenerFailed: (state, { payload: error }) => {
        state.error = error;
      },
    },
    extraReducers: builder =>
      builder.addCase(userCacheLoaded, (state, { payload: { [name]: list } }) =>
        list ? { ...state, list, byId: indexById(list), isLoaded: true } : state,
      ),
  });
