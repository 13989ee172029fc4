import { createSlice } from '@reduxjs/toolkit';

export const messagesSlice = createSlice({ name: 'messages', initialState: {}, reducers: {} });
