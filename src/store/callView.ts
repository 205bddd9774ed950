import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { seatChanged } from './actions';

/** What everyone can look at together. */
const WIDE_PANELS = ['share', 'cobrowse'];

export const isWide = (panelId: string): boolean =>
  WIDE_PANELS.includes(panelId);

export type Frame = {
  left: number;
  top: number;
  width: number;
  height: number;
};

type CallView = {
  /** The panel of the shared thing. */
  wide: string | null;
  /** The panel in the side pane. */
  side: string | null;
  /** Another person's screen is what everyone is looking at. */
  screenLeads: boolean;
  fullscreen: boolean;
  /** Where a screen wants the camera's picture, outside a call. */
  previewFrame: Frame | null;
};

const initialState: CallView = {
  wide: null,
  side: null,
  screenLeads: false,
  fullscreen: false,
  previewFrame: null,
};

export const callViewSlice = createSlice({
  name: 'callView',
  initialState,
  reducers: {
    panelOpened: (state, { payload }: PayloadAction<string>) => ({
      ...state,
      [isWide(payload) ? 'wide' : 'side']: payload,
      fullscreen: false,
    }),
    previewPlaced: (state, { payload }: PayloadAction<Frame | null>) => ({
      ...state,
      previewFrame: payload,
    }),
    panelClosed: (state, { payload }: PayloadAction<string>) => ({
      ...state,
      wide: state.wide === payload ? null : state.wide,
      side: state.side === payload ? null : state.side,
    }),
    screenLed: (state, { payload }: PayloadAction<boolean>) => ({
      ...state,
      screenLeads: payload,
      wide: payload ? null : state.wide,
    }),
    /** Back and Escape undo one thing at a time. */
    steppedBack: state =>
      state.fullscreen
        ? { ...state, fullscreen: false }
        : { ...state, [state.side ? 'side' : 'wide']: null },
    fullscreenToggled: state => ({ ...state, fullscreen: !state.fullscreen }),
  },
  extraReducers: builder =>
    builder.addCase(seatChanged, state => ({
      ...state,
      wide: null,
      side: null,
      screenLeads: false,
      fullscreen: false,
    })),
});

export const {
  panelOpened,
  panelClosed,
  screenLed,
  steppedBack,
  fullscreenToggled,
  previewPlaced,
} = callViewSlice.actions;

/** Fullscreen puts the open panels out of view. */
export const selectPanelInView =
  (id: string) =>
  ({ callView: { wide, side, fullscreen } }: { callView: CallView }): boolean =>
    !fullscreen && (wide === id || side === id);
