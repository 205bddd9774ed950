import formBody from '@fastify/formbody';
import type Provider from 'oidc-provider';
import * as z from 'zod/mini';
import { Email } from '../../../protocol/email';
import { Refusal } from '../../../protocol/errors';
import { networkOf } from '../http/address';
import type { Api } from '../http/api';
import { HTML } from '../http/html';
import { errorText, signInText as t } from '../i18n';
import type { Services } from '../services';
import type { Accounts } from './accounts';
import { attemptPassword } from './attempts';
import { finishInteraction } from './interaction';
import { signInPage } from './page';

const Form = z.object({ email: z.string(), password: z.string() });

/** Sign-in with a password that this server keeps. */
export async function servePasswordForm(
  pages: Api,
  provider: Provider,
  services: Services,
  accounts: Accounts,
): Promise<void> {
  await pages.register(formBody);

  pages.get('/sign-in/:uid', async (request, reply) => {
    await provider.interactionDetails(request.raw, reply.raw);
    return reply.type(HTML).send(signInPage());
  });

  pages.post(
    '/sign-in/:uid',
    { schema: { body: Form } },
    async (request, reply) => {
      const interaction = await provider.interactionDetails(
        request.raw,
        reply.raw,
      );
      const { email, password } = request.body;
      const askAgain = (status: number, problem: string): unknown =>
        reply.status(status).type(HTML).send(signInPage(email, problem));
      try {
        const accountId = await attemptPassword(services, accounts, {
          email: Email.safeParse(email).data ?? '',
          password,
          address: networkOf(request.ip),
        });
        return accountId
          ? reply.redirect(
              await finishInteraction(provider, interaction, accountId),
              303,
            )
          : askAgain(400, t('wrong'));
      } catch (error) {
        if (error instanceof Refusal) {
          return askAgain(error.status, errorText(error.code));
        }
        throw error;
      }
    },
  );
}
