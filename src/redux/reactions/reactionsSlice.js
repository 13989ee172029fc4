import { createSlice } from '@reduxjs/toolkit';

export const reactionsSlice = createSlice({ name: 'reactions', initialState: {}, reducers: {} });
