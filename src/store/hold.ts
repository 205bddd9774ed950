import { createSlice } from '@reduxjs/toolkit';
import { placeOf } from '../../protocol/hold';
import { deleteHold } from '../api/sessions';
import { errorText } from '../i18n';
import type { AppState, AppThunk } from '.';
import { seatChanged } from './actions';
import { selectSeat } from './selectors';
import { toastShown } from './toast';

/** Hold was tapped here, and the server has yet to say that the call is held. */
export const holdSlice = createSlice({
  name: 'holdAsked',
  initialState: false,
  reducers: { holdAsked: () => true, holdSettled: () => false },
  extraReducers: builder => builder.addCase(seatChanged, () => false),
});

export const { holdAsked, holdSettled } = holdSlice.actions;

/** True from the tap on Hold. */
export function selectAside(state: AppState): boolean {
  const seat = selectSeat(state);
  return seat !== null && (state.holdAsked || placeOf(seat) === 'aside');
}

/** Never sent again by itself: by then the agent may be saying something private. */
export const resumeCall =
  (sessionId: string): AppThunk<Promise<void>> =>
  async dispatch => {
    dispatch(holdSettled());
    await deleteHold(sessionId).catch((error: unknown) =>
      dispatch(toastShown(errorText(error))),
    );
  };
