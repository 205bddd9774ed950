import type Provider from 'oidc-provider';
import { errors } from 'oidc-provider';
import * as client from 'openid-client';
import { tidyEmail } from '../../../protocol/email';
import { Refusal } from '../../../protocol/errors';
import { periods } from '../../../protocol/limits';
import type { BaseConfig } from '../config';
import type { Db } from '../db/open';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { finishInteraction } from './interaction';

type Issuer = NonNullable<BaseConfig['issuer']>;
type Claims = { sub: string; email?: unknown; email_verified?: unknown };
type Checks = {
  pkceCodeVerifier: string;
  expectedState: string;
  expectedNonce: string;
};

const RETURN_PATH = '/sign-in/return';
/** The account of someone whom the provider knows and the roster does not. */
const STRANGER = 'stranger';

function discover({
  url,
  clientId,
  clientSecret,
}: Issuer): Promise<client.Configuration> {
  return client.discovery(
    new URL(url),
    clientId,
    clientSecret ?? undefined,
    undefined,
    {
      timeout: periods.requestTimeout / 1000,
      // The settings allow http only on this machine.
      execute: url.startsWith('http:') ? [client.allowInsecureRequests] : [],
    },
  );
}

async function confirm(
  upstream: client.Configuration,
  returnedTo: URL,
  checks: Checks,
): Promise<Claims> {
  const tokens = await client.authorizationCodeGrant(
    upstream,
    returnedTo,
    checks,
  );
  // An expected nonce makes the ID token required.
  const claims = tokens.claims() as Claims;
  return claims.email || !upstream.serverMetadata().userinfo_endpoint
    ? claims
    : client.fetchUserInfo(upstream, tokens.access_token, claims.sub);
}

/** An agent is found by email once, and by the provider's subject from then on. */
async function accountFor(
  db: Db,
  issuer: Issuer,
  { sub, email, email_verified: verified }: Claims,
): Promise<string> {
  const identity = { authIssuer: issuer.url, authSubject: sub };
  const known = await db
    .selectFrom('agents')
    .select('id')
    .where(eb => eb.and(identity))
    .executeTakeFirst();
  if (
    known ||
    typeof email !== 'string' ||
    !(verified === true || issuer.trustEmail)
  ) {
    return known?.id ?? STRANGER;
  }
  const linked = await db
    .updateTable('agents')
    .set(identity)
    .where('email', '=', tidyEmail(email))
    .where('authIssuer', '!=', issuer.url)
    .returning('id')
    .executeTakeFirst();
  return linked?.id ?? STRANGER;
}

/**
 * Sign-in at the organisation's own OpenID provider. The app still gets this server's tokens,
 * so signing out ends them at once whatever that provider's tokens are like.
 */
export function serveOwnIssuer(
  pages: Api,
  provider: Provider,
  issuer: Issuer,
  { config, db, log }: Services,
): void {
  const redirectUri = config.publicUrl + RETURN_PATH;
  const refuse = (error: unknown): never => {
    log.warn({ err: error }, 'OIDC_ISSUER did not confirm a sign-in');
    throw new Refusal('issuer_failed');
  };

  pages.get('/sign-in/:uid', async (request, reply) => {
    const interaction = await provider.interactionDetails(
      request.raw,
      reply.raw,
    );
    const upstream = await discover(issuer).catch(refuse);
    const checks: Checks = {
      pkceCodeVerifier: client.randomPKCECodeVerifier(),
      expectedState: client.randomState(),
      expectedNonce: client.randomNonce(),
    };
    interaction.lastSubmission = { checks };
    await interaction.persist();
    const address = client.buildAuthorizationUrl(upstream, {
      redirect_uri: redirectUri,
      scope: 'openid email',
      // Tablets are shared, so the last agent's session there must not sign in the next.
      prompt: 'login',
      state: checks.expectedState,
      nonce: checks.expectedNonce,
      code_challenge: await client.calculatePKCECodeChallenge(
        checks.pkceCodeVerifier,
      ),
      code_challenge_method: 'S256',
    });
    return reply.redirect(address.href);
  });

  pages.get(RETURN_PATH, async (request, reply) => {
    const interaction = await provider.interactionDetails(
      request.raw,
      reply.raw,
    );
    const checks = interaction.lastSubmission?.checks as Checks | undefined;
    if (!checks) {
      throw new errors.SessionNotFound('the provider was not asked');
    }
    const claims = await discover(issuer)
      .then(upstream =>
        confirm(upstream, new URL(request.url, redirectUri), checks),
      )
      .catch(refuse);
    const accountId = await accountFor(db, issuer, claims);
    return reply.redirect(
      await finishInteraction(provider, interaction, accountId),
    );
  });
}
