import { createAction } from '@reduxjs/toolkit';

/** This agent joined or left a call. A slice that holds something of one call resets on it. */
export const seatChanged = createAction('seatChanged');

/** Resets the whole store, so that nothing of one agent is left for the next. */
export const signedOut = createAction<{ expired: boolean }>('signedOut');
