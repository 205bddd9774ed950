import { nanoid } from '@reduxjs/toolkit';
import { oauth } from './oauth';
import { SignInError } from './SignInError';
import { tokenStorage } from './tokenStorage';
import type { Grant, Issuer } from './types';

type SignIn = Grant & { id: string };

/** Another tab may since have stored another agent's sign-in, which is not ours to use. */
let ownId: string | undefined;

async function load(): Promise<SignIn | null> {
  const text = await tokenStorage.read();
  return text ? (JSON.parse(text) as SignIn) : null;
}

async function loadOwn(): Promise<SignIn | null> {
  const stored = await load();
  return stored?.id === ownId ? stored : null;
}

async function save(stored: SignIn): Promise<string> {
  await tokenStorage.write(JSON.stringify(stored));
  ownId = stored.id;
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
  const stored = await load();
  ownId = stored?.id;
  return stored?.accessToken ?? null;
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

export function forgetSignIn(): Promise<void> {
  return tokenStorage.exclusively(async () => {
    if (ownId === undefined || (await loadOwn())) {
      await tokenStorage.erase();
    }
  });
}
