import type Provider from 'oidc-provider';
import { errors } from 'oidc-provider';
import * as client from 'openid-client';
import { Refusal } from '../../../protocol/errors';
import type { Api } from '../http/api';
import type { Services } from '../services';
import type { Accounts } from './accounts';
import { isStale, linkByEmail, type Match, statesEmail } from './claims';
import { finishInteraction } from './interaction';
import { causeOf, discover, type Issuer } from './upstream';

type Asked = {
  at: number;
  checks: {
    pkceCodeVerifier: string;
    expectedState: string;
    expectedNonce: string;
  };
};

const RETURN_PATH = '/sign-in/return';
/** The account of someone whom the provider knows and this server does not. */
const STRANGER = 'stranger';

/**
 * Sign-in at the organisation's own OpenID provider. The app still gets this server's tokens,
 * so signing out ends them at once whatever that provider's tokens are like.
 */
export function serveOwnIssuer(
  pages: Api,
  provider: Provider,
  issuer: Issuer,
  { config, clock, log }: Services,
  accounts: Accounts,
): void {
  const redirectUri = config.publicUrl + RETURN_PATH;
  const refuse = (error: unknown): never => {
    log.warn(
      { cause: causeOf(error) },
      'OIDC_ISSUER did not confirm a sign-in',
    );
    throw new Refusal('issuer_failed');
  };

  /** An account is found by email once, and by the provider's subject from then on. */
  async function confirm(returnedTo: URL, asked: Asked): Promise<Match> {
    const upstream = await discover(issuer);
    const tokens = await client.authorizationCodeGrant(
      upstream,
      returnedTo,
      asked.checks,
    );
    // An expected nonce makes the ID token required.
    const claims = tokens.claims() as client.IDToken;
    if (isStale(claims, (clock.now() - asked.at) / 1000)) {
      throw new Error('auth_time shows that an earlier session was reused');
    }
    const accountId = await accounts.withIdentity({
      issuer: issuer.url,
      subject: claims.sub,
    });
    if (accountId) {
      return { accountId };
    }
    const more =
      !statesEmail(claims) &&
      upstream.serverMetadata().userinfo_endpoint &&
      (await client.fetchUserInfo(upstream, tokens.access_token, claims.sub));
    return linkByEmail(accounts, issuer, { ...claims, ...more });
  }

  pages.get('/sign-in/:uid', async (request, reply) => {
    const interaction = await provider.interactionDetails(
      request.raw,
      reply.raw,
    );
    const upstream = await discover(issuer).catch(refuse);
    const checks = {
      pkceCodeVerifier: client.randomPKCECodeVerifier(),
      expectedState: client.randomState(),
      expectedNonce: client.randomNonce(),
    };
    const asked: Asked = { at: clock.now(), checks };
    interaction.lastSubmission = { asked };
    await interaction.persist();
    const address = client.buildAuthorizationUrl(upstream, {
      redirect_uri: redirectUri,
      scope: 'openid email',
      // Devices are shared, so the last person's session there must not sign in the next.
      prompt: 'login',
      // This obliges the provider to give `auth_time`.
      max_age: '0',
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
    const asked = interaction.lastSubmission?.asked as Asked | undefined;
    if (!asked) {
      throw new errors.SessionNotFound('the provider was not asked');
    }
    const { accountId = STRANGER, cause } = await confirm(
      new URL(request.url, redirectUri),
      asked,
    ).catch(refuse);
    if (cause) {
      log.warn({ cause }, 'a sign-in at OIDC_ISSUER matches no account');
    }
    return reply.redirect(
      await finishInteraction(provider, interaction, accountId),
    );
  });
}
