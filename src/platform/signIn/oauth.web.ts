import * as openid from 'oauth4webapi';
import type { Issuer, OAuth, Tokens } from '../types';
import { signInFailure } from './SignInError';

type Attempt = { issuer: Issuer; state: string; verifier: string };

const ATTEMPT_KEY = 'video-desk.sign-in';
const redirectUri = `${location.origin}/agent/`;
const requestOptions = {
  [openid.allowInsecureRequests]: location.protocol === 'http:',
  signal: () => AbortSignal.timeout(10_000),
};

/** Discovers the issuer's endpoints, and turns any failure of the task into a `SignInError`. */
async function withIssuer<T>(
  { issuer, clientId }: Issuer,
  task: (
    server: openid.AuthorizationServer,
    client: openid.Client,
  ) => Promise<T>,
): Promise<T> {
  try {
    const url = new URL(issuer);
    const response = await openid.discoveryRequest(url, requestOptions);
    const server = await openid.processDiscoveryResponse(url, response);
    return await task(server, { client_id: clientId });
  } catch (error) {
    throw signInFailure((error as { error?: string }).error, error);
  }
}

function tokensOf(reply: openid.TokenEndpointResponse): Tokens {
  return {
    accessToken: reply.access_token,
    refreshToken: reply.refresh_token ?? null,
  };
}

export const oauth: OAuth = {
  authorize: issuer =>
    withIssuer(issuer, async server => {
      const state = openid.generateRandomState();
      const verifier = openid.generateRandomCodeVerifier();
      const attempt: Attempt = { issuer, state, verifier };
      sessionStorage.setItem(ATTEMPT_KEY, JSON.stringify(attempt));
      const page = new URL(server.authorization_endpoint ?? '');
      Object.entries({
        client_id: issuer.clientId,
        redirect_uri: redirectUri,
        response_type: 'code',
        scope: issuer.scopes.join(' '),
        prompt: 'login',
        state,
        code_challenge: await openid.calculatePKCECodeChallenge(verifier),
        code_challenge_method: 'S256',
      }).forEach(([name, value]) => page.searchParams.set(name, value));
      location.assign(page);
      // Back can bring this very page out of the browser's cache.
      return new Promise<null>(resolve =>
        addEventListener('pageshow', () => resolve(null), { once: true }),
      );
    }),

  async resume() {
    const reply = new URLSearchParams(location.search);
    const saved = sessionStorage.getItem(ATTEMPT_KEY);
    if (!reply.has('state')) {
      return null;
    }
    sessionStorage.removeItem(ATTEMPT_KEY);
    history.replaceState(null, '', redirectUri);
    if (!saved) {
      return null;
    }
    const { issuer, state, verifier } = JSON.parse(saved) as Attempt;
    return withIssuer(issuer, async (server, client) => {
      const response = await openid.authorizationCodeGrantRequest(
        server,
        client,
        openid.None(),
        openid.validateAuthResponse(server, client, reply, state),
        redirectUri,
        verifier,
        requestOptions,
      );
      const tokens = tokensOf(
        await openid.processAuthorizationCodeResponse(server, client, response),
      );
      return { ...tokens, issuer };
    });
  },

  refresh: (issuer, refreshToken) =>
    withIssuer(issuer, async (server, client) => {
      const response = await openid.refreshTokenGrantRequest(
        server,
        client,
        openid.None(),
        refreshToken,
        requestOptions,
      );
      return tokensOf(
        await openid.processRefreshTokenResponse(server, client, response),
      );
    }),
};
