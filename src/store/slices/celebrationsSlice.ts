import { createSlice } from '@reduxjs/toolkit';

export const celebrationsSlice = createSlice({
  name: 'celebrations',
  initialState: {},
  reducers: {},
});
