import { createAction } from '@reduxjs/toolkit';

/** This agent joined or left a call. A slice that holds something of one call resets on it. */
export const seatChanged = createAction('seatChanged');

export type SignInProblem =
  | 'expired'
  | 'deactivated'
  | 'notAnAgent'
  | 'unreachable'
  | 'refused';

/** Resets all but this device's own state, so that nothing of one agent is left for the next. */
export const signedOut = createAction<SignInProblem | null>('signedOut');
