import pLimit from 'p-limit';
import { codeOf, isTransient } from '../../client/refusals';
import { postLeave } from '../api/desk';
import { wentStale } from '../api/queries';
import { putRecord } from '../api/records';
import type { AppThunk } from '.';
import { type Save, saveArrived, saveQueued, saveRefused } from './notes';
import { selectOnline } from './selectors';

/** Stops at the first request that may work later. */
const sendAll = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { auth, notes } = getState();
  const sameAgent = (): boolean => getState().auth.profile === auth.profile;
  const mayWorkLater = (error: unknown): boolean =>
    isTransient(error) || codeOf(error) === 'unauthenticated';

  // First, since a wrap-up that arrived before its call had ended would not end the wrap-up.
  if (notes.leaving) {
    const { sessionId, dropped, leftAt } = notes.leaving;
    try {
      await postLeave(sessionId, {
        reason: dropped ? 'connection_lost' : undefined,
        leftAt,
      });
    } catch (error) {
      if (mayWorkLater(error)) {
        return;
      }
    }
  }
  for (const sessionId of Object.keys(notes.outbox)) {
    const sent = sameAgent() && getState().notes.outbox[sessionId];
    if (!sent || sent.refusal) {
      continue;
    }
    try {
      const { outcome, baseVersion, followUp } = sent;
      const { version } = await putRecord(sessionId, {
        outcome,
        notes: sent.notes,
        baseVersion,
        followUp,
      });
      if (sameAgent()) {
        dispatch(saveArrived({ sent, version }));
        dispatch(wentStale('Calls'));
      }
    } catch (error) {
      if (mayWorkLater(error) || !sameAgent()) {
        return;
      }
      dispatch(saveRefused({ sessionId, refusal: codeOf(error) }));
    }
  }
};

const inTurn = pLimit(1);

/** Sends what the server is owed, one round at a time. The server ignores a repeat. */
export const flushOutbox = (): AppThunk<Promise<void>> => dispatch =>
  inTurn(() => dispatch(sendAll()));

export type SaveResult = 'saved' | 'queued' | 'refused';

/** Every save goes through the outbox, so one that is cut off is never lost. */
export const saveRecord =
  (save: Save): AppThunk<Promise<SaveResult>> =>
  async (dispatch, getState) => {
    dispatch(saveQueued(save));
    if (selectOnline(getState())) {
      await dispatch(flushOutbox());
    }
    const { auth, notes } = getState();
    const left = notes.outbox[save.sessionId];
    if (left?.refusal) {
      return 'refused';
    }
    return left || !auth.profile ? 'queued' : 'saved';
  };
