import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { codeOf, isTransient } from '../../client/refusals';
import type { Me } from '../../protocol/agents';
import { serverUrl, setBearer, setServerUrl } from '../api/client';
import { getAuthConfig, getMe } from '../api/desk';
import { postSignOutEverywhere } from '../api/signIn';
import { device } from '../platform/device';
import * as credentials from '../platform/signIn/credentials';
import { otherTabs } from '../platform/signIn/otherTabs';
import { SignInError } from '../platform/signIn/SignInError';
import { connectionLog } from '../utils/connectionLog';
import { storage } from '../utils/storage';
import type { AppThunk } from '.';
import { signedOut, type SignInProblem } from './actions';
import { restoreDevice } from './device';
import { restoreNotes } from './notesStorage';
import { resumeRevoking, revoke } from './revocations';

type Auth = {
  phase: 'restoring' | 'signedOut' | 'signedIn';
  /** The agent as of sign-in, which stands in until the socket has resynced. */
  profile: Me | null;
  problem: SignInProblem | null;
};

export const authSlice = createSlice({
  name: 'auth',
  initialState: { phase: 'restoring', profile: null, problem: null } as Auth,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<Me>): Auth => ({
      phase: 'signedIn',
      profile: payload,
      problem: null,
    }),
  },
  extraReducers: builder =>
    builder.addCase(signedOut, (_state, { payload }) => ({
      phase: 'signedOut',
      profile: null,
      problem: payload,
    })),
});

const { signedIn } = authSlice.actions;

function problemOf(error: unknown): SignInProblem {
  if (error instanceof SignInError) {
    return error.reason;
  }
  switch (codeOf(error)) {
    case 'not_an_agent':
      return 'notAnAgent';
    case 'deactivated':
      return 'deactivated';
    case 'unauthenticated':
      return 'expired';
    default:
      return 'unreachable';
  }
}

async function endSignIn(problem: SignInProblem | null): Promise<void> {
  const { token, wasStored } = await credentials.forgetSignIn();
  if (wasStored) {
    otherTabs.announceSignOut(problem);
  }
  if (token) {
    await revoke(token);
  }
}

/** Empties every tab at once, even offline. The agent's unsent notes stay, sealed, for them. */
export const signOut =
  (problem: SignInProblem | null = null): AppThunk<Promise<void>> =>
  async dispatch => {
    connectionLog.add('device', `signed out${problem ? `: ${problem}` : ''}`);
    setBearer(null);
    dispatch(signedOut(problem));
    await Promise.all([endSignIn(problem), storage.write('profile', null)]);
  };

/** The server no longer accepts this sign-in, or another tab has ended it. */
export const expireSignIn =
  (problem: SignInProblem | null = 'expired'): AppThunk =>
  (dispatch, getState) => {
    if (getState().auth.phase === 'signedIn') {
      void dispatch(signOut(problem));
    }
  };

/** Without a network, the last profile lets the agent in to their notes. */
async function loadProfile(): Promise<Me> {
  try {
    const me = await getMe();
    await storage.write('profile', me);
    return me;
  } catch (error) {
    const known = isTransient(error) && (await storage.read<Me>('profile'));
    if (!known) {
      throw error;
    }
    return known;
  }
}

const enter =
  (obtainToken: () => Promise<string | null>): AppThunk<Promise<void>> =>
  async dispatch => {
    try {
      const token = await obtainToken();
      if (!token) {
        dispatch(signedOut(null));
        return;
      }
      setBearer({ token, onExpired: () => dispatch(expireSignIn()) });
      const profile = await loadProfile();
      await dispatch(restoreNotes(profile.id));
      dispatch(signedIn(profile));
    } catch (error) {
      const problem = problemOf(error);
      if (problem === 'unreachable') {
        connectionLog.add('device', 'sign-in could not reach the server');
        setBearer(null);
        dispatch(signedOut(problem));
      } else {
        await dispatch(signOut(problem));
      }
    }
  };

export const restoreSignIn = (): AppThunk<Promise<void>> => dispatch =>
  dispatch(
    enter(async () => {
      setServerUrl(
        (await storage.read<string>('server')) ?? device.defaultServerUrl,
      );
      await Promise.all([dispatch(restoreDevice()), connectionLog.restore()]);
      connectionLog.add('device', `app ${device.version} started`);
      void resumeRevoking();
      return credentials.restoreSignIn();
    }),
  );

export const signIn = (origin: string): AppThunk<Promise<void>> =>
  enter(async () => {
    if (origin !== serverUrl()) {
      // The last server's tokens must never be sent to this one.
      await endSignIn(null);
      setServerUrl(origin);
      await storage.write('server', origin);
      void resumeRevoking();
    }
    await storage.write('profile', null);
    const { issuer, clientId, scopes } = await getAuthConfig();
    return credentials.signIn({ issuer, clientId, scopes });
  });

/** Needs the server, and leaves the agent signed in if it fails. */
export const signOutEverywhere =
  (): AppThunk<Promise<void>> => async dispatch => {
    await postSignOutEverywhere();
    await dispatch(signOut());
  };
