import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from '../sessionActions';

const initialState: Record<string, unknown> = {};

export const localValuesSlice = createSlice({
  name: 'localValues',
  initialState,
  reducers: {
    localValueChanged(state, { payload }: PayloadAction<{ name: string; value: unknown }>) {
      state[payload.name] = payload.value;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => payload.localValues)
      .addCase(sessionEnded, () => initialState),
});

export const { localValueChanged } = localValuesSlice.actions;
