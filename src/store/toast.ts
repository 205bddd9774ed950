import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** An object, so that the same text twice is two toasts. */
type Toast = { text: string } | null;

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast,
  reducers: {
    toastShown: (_state, { payload }: PayloadAction<string>): Toast => ({
      text: payload,
    }),
    toastHidden: () => null,
  },
});

export const { toastShown, toastHidden } = toastSlice.actions;
