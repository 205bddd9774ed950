import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { queries } from '../api/queries';
import { signedOut } from './actions';
import { authSlice } from './auth';
import { callViewSlice } from './callView';
import { deskSlice } from './desk';
import { deviceSlice } from './device';
import { holdSlice } from './hold';
import { notesSlice } from './notes';
import { toastSlice } from './toast';

const slices = combineSlices(
  authSlice,
  deviceSlice,
  deskSlice,
  callViewSlice,
  holdSlice,
  notesSlice,
  toastSlice,
  queries,
);

export type AppState = ReturnType<typeof slices>;
export type AppDispatch = ThunkDispatch<AppState, unknown, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  AppState,
  unknown,
  UnknownAction
>;
export type AppStore = Omit<Store<AppState>, 'dispatch'> & {
  dispatch: AppDispatch;
};

function reducer(state: AppState | undefined, action: UnknownAction): AppState {
  return slices(
    state && signedOut.match(action)
      ? ({ device: state.device } as AppState)
      : state,
    action,
  );
}

export function createStore(): AppStore {
  return configureStore({
    reducer,
    // Both checks walk every loaded page of every list on each action.
    middleware: defaults =>
      defaults({ immutableCheck: false, serializableCheck: false }).concat(
        queries.middleware,
      ),
  });
}
