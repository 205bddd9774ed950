import { nanoid } from '@reduxjs/toolkit';
import type { NotesKey } from '../../../protocol/auth';
import type { Grant, Issuer } from '../types';
import { oauth } from './oauth';
import { SignInError } from './SignInError';
import { tokenStorage } from './tokenStorage';

type SignIn = Grant & { id: string; notesKey?: NotesKey };

/** Another tab may since have stored another agent's sign-in, which is not ours to use. */
let own: SignIn | null = null;

async function load(): Promise<SignIn | null> {
  const text = await tokenStorage.read();
  return text ? (JSON.parse(text) as SignIn) : null;
}

async function loadOwn(): Promise<SignIn | null> {
  const stored = await load();
  return stored?.id === own?.id ? stored : null;
}

async function save(stored: SignIn): Promise<string> {
  await tokenStorage.write(JSON.stringify(stored));
  own = stored;
  return stored.accessToken;
}

function begin(grant: Grant): Promise<string> {
  return tokenStorage.exclusively(() => save({ ...grant, id: nanoid() }));
}

/** Opens the organisation's sign-in page. Gives an access token, or null if the agent backs out. */
export async function signIn(issuer: Issuer): Promise<string | null> {
  const tokens = await oauth.authorize(issuer);
  return tokens && begin({ ...tokens, issuer });
}

/** At start: the access token of a sign-in that has just returned, or of the stored one. */
export async function restoreSignIn(): Promise<string | null> {
  const grant = await oauth.resume();
  if (grant) {
    return begin(grant);
  }
  own = await load();
  return own?.accessToken ?? null;
}

/**
 * Replaces an access token that the server rejected. Using a refresh token twice
 * revokes the sign-in, so callers take turns and later ones get the first one's result.
 */
export function renewAccessToken(rejected: string): Promise<string> {
  return tokenStorage.exclusively(async () => {
    const stored = await loadOwn();
    if (stored && stored.accessToken !== rejected) {
      return stored.accessToken;
    }
    if (!stored?.refreshToken) {
      throw new SignInError('refused');
    }
    const tokens = await oauth.refresh(stored.issuer, stored.refreshToken);
    return save({
      ...stored,
      accessToken: tokens.accessToken,
      refreshToken: tokens.refreshToken ?? stored.refreshToken,
    });
  });
}

export function notesKey(): NotesKey | undefined {
  return own?.notesKey;
}

/** Keeps the key for as long as the tokens, so that notes open offline. */
export function keepNotesKey(key: NotesKey): Promise<NotesKey> {
  const id = own?.id;
  return tokenStorage.exclusively(async () => {
    const stored = await loadOwn();
    if (stored && stored.id === id) {
      await save({ ...stored, notesKey: key });
    }
    return key;
  });
}

/** Erases the sign-in. Gives its last token, and whether other tabs may have been using it. */
export function forgetSignIn(): Promise<{
  token?: string;
  wasStored: boolean;
}> {
  return tokenStorage.exclusively(async () => {
    const stored = await loadOwn();
    const last = stored ?? own;
    own = null;
    if (stored) {
      await tokenStorage.erase();
    }
    return {
      token: last?.refreshToken ?? last?.accessToken,
      wasStored: stored !== null,
    };
  });
}
