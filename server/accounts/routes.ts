import { AuthConfig, PasswordChange } from '../../protocol/auth';
import { Refusal } from '../../protocol/errors';
import { getAgent } from '../agents/views';
import { attemptPassword } from '../base/auth/attempts';
import { hashPassword, storePassword } from '../base/auth/passwords';
import { CLIENT_ID, ISSUER_PATH, SCOPES } from '../base/auth/provider';
import { agentOf } from '../base/http/access';
import { networkOf } from '../base/http/address';
import type { Api } from '../base/http/api';
import { version } from '../base/version';
import type { Context } from '../context';
import { signOut, signOutEverywhere } from './signOut';

export function authRoutes(api: Api, context: Context): void {
  const { config, db, desk } = context;

  api.get(
    '/auth/config',
    {
      config: { access: 'public' },
      schema: { summary: 'How to sign in', response: { 200: AuthConfig } },
    },
    () => ({
      issuer: config.publicUrl + ISSUER_PATH,
      clientId: CLIENT_ID,
      scopes: SCOPES,
      version,
      passwords: !config.issuer,
    }),
  );

  api.post(
    '/auth/sign-out',
    { config: { access: 'agent' }, schema: { summary: 'End this sign-in' } },
    async (request, reply) => {
      const agent = agentOf(request);
      await desk.run(agent.orgId, change => signOut(change, agent));
      return reply.status(204).send();
    },
  );

  api.put(
    '/agents/me/password',
    {
      config: { access: 'agent' },
      schema: {
        summary: 'Change your password, and end your other sign-ins',
        body: PasswordChange,
      },
    },
    async (request, reply) => {
      if (config.issuer) {
        throw new Refusal('passwords_elsewhere');
      }
      const { id, orgId, signInId } = agentOf(request);
      const { currentPassword, newPassword } = request.body;
      const isRight = await attemptPassword(context, {
        email: (await getAgent(db, id)).email,
        password: currentPassword,
        address: networkOf(request.ip),
      });
      if (!isRight) {
        throw new Refusal('password_wrong');
      }
      const hash = await hashPassword(newPassword);
      await desk.run(orgId, async change => {
        await storePassword(change.tx, id, hash);
        await signOutEverywhere(change, id, signInId);
      });
      return reply.status(204).send();
    },
  );
}
