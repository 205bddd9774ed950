import { errors } from 'oidc-provider';
import { asPublicPage } from '../http/access';
import type { Api } from '../http/api';
import { HTML } from '../http/html';
import { pagePolicy } from '../http/page';
import { refusalFor } from '../http/refusals';
import { errorText, signInText as t } from '../i18n';
import type { Services } from '../services';
import type { Accounts } from './accounts';
import { serveOwnIssuer } from './ownIssuer';
import { problemPage } from './page';
import { servePasswordForm } from './passwordForm';
import {
  APP_PATH,
  createProvider,
  FROM_BROWSER,
  ISSUER_PATH,
} from './provider';

const DISCOVERY_PATH = `${ISSUER_PATH}/.well-known/`;

/** The OpenID provider and its sign-in page. */
export async function serveAuth(
  api: Api,
  services: Services,
  accounts: Accounts,
): Promise<void> {
  const provider = await createProvider(services, accounts);
  const handle = provider.callback();
  const { host, protocol } = new URL(services.config.publicUrl);

  await api.register(async (pages: Api) => {
    pages.addHook('onRoute', asPublicPage);
    pages.addHook('onRequest', async ({ raw }, reply) => {
      // The provider builds its addresses from these, so they must not be the caller's to choose.
      raw.headers['x-forwarded-host'] = host;
      raw.headers['x-forwarded-proto'] = protocol.slice(0, -1);
      reply.raw.setHeader('content-security-policy', pagePolicy);
    });
    pages.setErrorHandler((error, request, reply) => {
      const expired = error instanceof errors.SessionNotFound;
      // The browser's Back leads here once the sign-in is over.
      if (expired && request.url.endsWith(FROM_BROWSER)) {
        return reply.redirect(APP_PATH, 303);
      }
      const { status, code } = refusalFor(error, request.log);
      const problem = expired ? t('expired') : errorText(code);
      return reply.status(status).type(HTML).send(problemPage(problem));
    });

    await pages.register(async issuer => {
      // The provider reads bodies itself.
      issuer.removeAllContentTypeParsers();
      issuer.addContentTypeParser('*', (_request, _body, done) => done(null));
      issuer.route({
        method: ['GET', 'POST', 'OPTIONS'],
        url: `${ISSUER_PATH}/*`,
        handler({ raw, url, method, ip }, reply) {
          // A step of sign-in stores something, though it is a GET.
          if (method !== 'POST' && !url.startsWith(DISCOVERY_PATH)) {
            services.rates.count('anonymousWrites', ip);
          }
          reply.hijack();
          const mounted = {
            originalUrl: url,
            url: url.slice(ISSUER_PATH.length),
          };
          return handle(Object.assign(raw, mounted), reply.raw);
        },
      });
    });
    if (services.config.issuer) {
      serveOwnIssuer(
        pages,
        provider,
        services.config.issuer,
        services,
        accounts,
      );
    } else {
      await servePasswordForm(pages, provider, services, accounts);
    }
  });
}
