import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { seatChanged } from './actions';

export type PanelId =
  | 'notes'
  | 'share'
  | 'cobrowse'
  | 'chat'
  | 'addParticipant'
  | 'transfer';

type CallView = { panel: PanelId | null; fullscreen: boolean };

const initialState: CallView = { panel: null, fullscreen: false };

export const callViewSlice = createSlice({
  name: 'callView',
  initialState,
  reducers: {
    panelOpened: (_state, { payload }: PayloadAction<PanelId>) => ({
      panel: payload,
      fullscreen: false,
    }),
    panelClosed: state => ({ ...state, panel: null }),
    fullscreenToggled: state => ({ ...state, fullscreen: !state.fullscreen }),
  },
  extraReducers: builder => builder.addCase(seatChanged, () => initialState),
});

export const { panelOpened, panelClosed, fullscreenToggled } =
  callViewSlice.actions;
