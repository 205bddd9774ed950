import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { WrapUp } from '../../protocol/agents';
import type { ErrorCode } from '../../protocol/errors';
import type { Booking } from '../../protocol/followUps';
import type { CallRecord, Outcome } from '../../protocol/records';
import { linkChanged, stateReceived } from './desk';

/** What is being typed for one call, and the version of its record that it started from. */
export type Draft = {
  outcome: Outcome | null;
  notes: string;
  baseVersion: number;
  /** What was chosen for the outcome Follow-up. */
  followUp?: Booking;
};

/** A wrap-up that was saved here and that the server does not have yet. */
export type Save = Draft & {
  outcome: Outcome;
  sessionId: string;
  partyName: string;
  /** Set once the server has refused it. It then waits for the agent. */
  refusal?: ErrorCode;
};

/** A call that ended here while the server still keeps the seat. */
export type Leaving = {
  sessionId: string;
  dropped: boolean;
  /** Set for an End that could not be sent at once. */
  leftAt?: number;
  wrapUp: WrapUp | null;
};

/** One agent's unsent work, by session. All of it is also on the device's disk. */
export type Notes = {
  drafts: Record<string, Draft>;
  outbox: Record<string, Save>;
  leaving: Leaving | null;
};

export function joinNotes(earlier: string, later: string): string {
  return [earlier, later].filter(Boolean).join('\n\n');
}

/** How many calls have notes that only this device holds. */
export function countUnsent({ drafts, outbox }: Notes): number {
  return Object.values({ ...drafts, ...outbox }).filter(
    ({ outcome, notes }) => outcome || notes.trim(),
  ).length;
}

const initialState: Notes = { drafts: {}, outbox: {}, leaving: null };

export const notesSlice = createSlice({
  name: 'notes',
  initialState,
  reducers: {
    notesRestored: (_state, { payload }: PayloadAction<Notes>) => payload,
    draftChanged(
      state,
      { payload }: PayloadAction<{ sessionId: string; draft: Draft }>,
    ) {
      state.drafts[payload.sessionId] = payload.draft;
    },
    draftDiscarded(state, { payload: sessionId }: PayloadAction<string>) {
      delete state.drafts[sessionId];
    },
    recordResumed(state, { payload: record }: PayloadAction<CallRecord>) {
      const draft = state.drafts[record.sessionId];
      // Whatever has a base of its own, or is already on its way, is left to the server to judge.
      if (!draft?.baseVersion && !state.outbox[record.sessionId]) {
        state.drafts[record.sessionId] = {
          outcome: draft?.outcome ?? null,
          followUp: draft?.followUp,
          notes: joinNotes(record.notes, draft?.notes ?? ''),
          baseVersion: record.version,
        };
      }
    },
    saveQueued(state, { payload }: PayloadAction<Save>) {
      state.outbox[payload.sessionId] = payload;
      delete state.drafts[payload.sessionId];
    },
    saveArrived(
      state,
      {
        payload: { sent, version },
      }: PayloadAction<{ sent: Save; version: number }>,
    ) {
      const { sessionId, outcome, notes } = sent;
      const queued = state.outbox[sessionId];
      if (
        queued?.outcome === outcome &&
        queued.notes === notes &&
        shallowEqual(queued.followUp, sent.followUp)
      ) {
        delete state.outbox[sessionId];
      }
      // Whatever was typed or saved meanwhile builds on the version that has just arrived.
      for (const later of [state.outbox[sessionId], state.drafts[sessionId]]) {
        if (later) {
          later.baseVersion = version;
        }
      }
    },
    saveRefused(
      state,
      { payload }: PayloadAction<{ sessionId: string; refusal: ErrorCode }>,
    ) {
      const save = state.outbox[payload.sessionId];
      if (save) {
        save.refusal = payload.refusal;
      }
    },
    saveDiscarded(state, { payload: sessionId }: PayloadAction<string>) {
      delete state.outbox[sessionId];
    },
    callLeft(state, { payload }: PayloadAction<Leaving>) {
      state.leaving = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(stateReceived, (state, { payload: event }) => {
        const sessionId = state.leaving?.sessionId;
        const released =
          (event.name === 'session.left' &&
            event.data.sessionId === sessionId) ||
          (event.name === 'snapshot' &&
            event.data.seat?.session.id !== sessionId);
        if (released) {
          state.leaving = null;
        }
      })
      .addCase(linkChanged, (state, { payload: link }) => {
        // Another device may have picked the call up, and a late End from here must not reach it.
        if (link.status === 'refused') {
          state.leaving = null;
        }
      }),
});

export const {
  notesRestored,
  draftChanged,
  draftDiscarded,
  recordResumed,
  saveQueued,
  saveArrived,
  saveRefused,
  saveDiscarded,
  callLeft,
} = notesSlice.actions;
