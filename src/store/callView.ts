import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { seatChanged } from './actions';

export type PanelId =
  | 'notes'
  | 'share'
  | 'cobrowse'
  | 'chat'
  | 'addParticipant'
  | 'transfer';

export type Frame = {
  left: number;
  top: number;
  width: number;
  height: number;
};

type CallView = {
  panel: PanelId | null;
  fullscreen: boolean;
  /** Where a screen wants the camera's picture, outside a call. */
  previewFrame: Frame | null;
};

const initialState: CallView = {
  panel: null,
  fullscreen: false,
  previewFrame: null,
};

export const callViewSlice = createSlice({
  name: 'callView',
  initialState,
  reducers: {
    panelOpened: (state, { payload }: PayloadAction<PanelId>) => ({
      ...state,
      panel: payload,
      fullscreen: false,
    }),
    previewPlaced: (state, { payload }: PayloadAction<Frame | null>) => ({
      ...state,
      previewFrame: payload,
    }),
    panelClosed: state => ({ ...state, panel: null }),
    fullscreenToggled: state => ({ ...state, fullscreen: !state.fullscreen }),
  },
  extraReducers: builder =>
    builder.addCase(seatChanged, state => ({
      ...state,
      panel: null,
      fullscreen: false,
    })),
});

export const { panelOpened, panelClosed, fullscreenToggled, previewPlaced } =
  callViewSlice.actions;
