import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ConnectionState } from '../../client/connection';
import {
  applyStateEvent,
  type DeskState,
  emptyDeskState,
  type StateEvent,
} from '../../client/deskState';

type Desk = {
  /** What the server last said. The selectors lay this device's own news over it. */
  server: DeskState;
  link: ConnectionState;
  /** An offer that was declined here, or ran out, before the server withdrew it. */
  dismissedOfferId: string | null;
  /** A call whose end, and whose wrap-up time too, passed while this device slept. */
  lostCall: { sessionId: string; partyName: string; dropped: true } | null;
};

const initialState: Desk = {
  server: emptyDeskState,
  link: { status: 'connecting' },
  dismissedOfferId: null,
  lostCall: null,
};

export const deskSlice = createSlice({
  name: 'desk',
  initialState,
  reducers: {
    stateReceived(state, { payload }: PayloadAction<StateEvent>) {
      const before = state.server.seat?.session;
      state.server = applyStateEvent(state.server, payload);
      if (state.server.seat) {
        state.lostCall = null;
      } else if (payload.name === 'snapshot' && before?.state === 'live') {
        state.lostCall = {
          sessionId: before.id,
          partyName: before.partyName,
          dropped: true,
        };
      }
      if (payload.name === 'snapshot') {
        // A server that was down gives an open offer its time back.
        state.dismissedOfferId = null;
      }
    },
    linkChanged(state, { payload }: PayloadAction<ConnectionState>) {
      state.link = payload;
      if (payload.status === 'refused') {
        // The call or the offer now belongs to another device, and so does the camera.
        state.server = { ...emptyDeskState, me: state.server.me };
      }
    },
    offerDismissed(state, { payload }: PayloadAction<string>) {
      state.dismissedOfferId = payload;
    },
  },
});

export const { stateReceived, linkChanged, offerDismissed } = deskSlice.actions;
