import { createSlice } from '@reduxjs/toolkit';

export const purchasesSlice = createSlice({ name: 'purchases', initialState: {}, reducers: {} });
