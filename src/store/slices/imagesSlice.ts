import { createSlice } from '@reduxjs/toolkit';

export const imagesSlice = createSlice({ name: 'images', initialState: {}, reducers: {} });
