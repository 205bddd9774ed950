import { generateKeyPairSync } from 'node:crypto';
import Provider, { type JWK } from 'oidc-provider';
import { appRedirects } from '../../../protocol/auth';
import { serverKey } from '../db/serverKeys';
import type { Services } from '../services';
import type { Accounts } from './accounts';
import { CredentialStore } from './credentialStore';
import { problemPage } from './page';
import { shortenSignIns } from './revoke';

export const CLIENT_ID = 'video-desk';
export const SCOPES = ['openid'];
export const ISSUER_PATH = '/oidc';
export const APP_PATH = '/agent/';
/** Marks a sign-in page that the app in this same browser opened. */
export const FROM_BROWSER = '?browser';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

function signingKey(): string {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return JSON.stringify(privateKey.export({ format: 'jwk' }));
}

/** The built-in OpenID provider, with the agent app as its one client. */
export async function createProvider(
  context: Services,
  accounts: Accounts,
): Promise<Provider> {
  const { config, clock, db, log } = context;
  const browserApp = config.publicUrl + APP_PATH;
  const redirects: string[] = [browserApp, ...appRedirects];
  // Another provider's word on who may work is asked for again each working day.
  const signInSeconds = config.issuer ? 16 * HOUR : 365 * DAY;
  if (config.issuer) {
    // Those made with a password, before the provider was set, would otherwise outlast that.
    await shortenSignIns(db, clock.now() + signInSeconds * 1000);
  }

  const provider = new Provider(config.publicUrl + ISSUER_PATH, {
    adapter: kind => new CredentialStore({ db, clock, accounts }, kind),
    clients: [
      {
        client_id: CLIENT_ID,
        token_endpoint_auth_method: 'none',
        id_token_signed_response_alg: 'ES256',
        grant_types: ['authorization_code', 'refresh_token'],
        response_modes: ['query'],
        redirect_uris: [browserApp],
      },
    ],
    jwks: {
      keys: [JSON.parse(await serverKey(db, 'signing', signingKey)) as JWK],
    },
    cookies: {
      keys: [await serverKey(db, 'cookies')],
      // Another provider returns to one fixed address, which must get the cookie too.
      ...(config.issuer && { short: { path: '/sign-in' } }),
    },
    responseTypes: ['code'],
    clientAuthMethods: ['none'],
    pkce: { required: () => true },
    features: {
      devInteractions: { enabled: false },
      dPoP: { enabled: false },
      pushedAuthorizationRequests: { enabled: false },
      resourceIndicators: { enabled: false },
      rpInitiatedLogout: { enabled: false },
      userinfo: { enabled: false },
    },
    interactions: {
      url: (_ctx, { uid, params }) =>
        `/sign-in/${uid}${
          params.redirect_uri === browserApp ? FROM_BROWSER : ''
        }`,
    },
    findAccount: (_ctx, sub) => ({ accountId: sub, claims: () => ({ sub }) }),
    issueRefreshToken: () => true,
    rotateRefreshToken: true,
    expiresWithSession: () => false,
    clientBasedCORS: (_ctx, origin) => origin === config.publicUrl,
    ttl: {
      AuthorizationCode: MINUTE,
      AccessToken: HOUR,
      IdToken: HOUR,
      Interaction: HOUR,
      Session: HOUR,
      RefreshToken: 30 * DAY,
      Grant: signInSeconds,
    },
    renderError(ctx, { error, error_description: description }) {
      ctx.type = 'html';
      ctx.body = problemPage(description ?? error);
    },
  });

  // The library would take the app's own scheme only from a client that may also use any loopback port.
  provider.Client.prototype.redirectUriAllowed = uri => redirects.includes(uri);
  provider.proxy = true;
  provider.on('server_error', (_ctx, error) =>
    log.error({ err: error }, 'sign-in failed'),
  );
  return provider;
}
