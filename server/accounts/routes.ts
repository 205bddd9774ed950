import { AuthConfig, PasswordChange, Revocation } from '../../protocol/auth';
import { Refusal } from '../../protocol/errors';
import { getAgent } from '../agents/views';
import { runAudited } from '../audit/audited';
import { attemptPassword } from '../base/auth/attempts';
import { hashPassword, storePassword } from '../base/auth/passwords';
import { CLIENT_ID, ISSUER_PATH, SCOPES } from '../base/auth/provider';
import { agentOf } from '../base/http/access';
import { networkOf } from '../base/http/address';
import type { Api } from '../base/http/api';
import { version } from '../base/version';
import type { Context } from '../context';
import { agentAccounts } from './agentAccounts';
import { notesKeyRoutes } from './notesKeys';
import { signOut, signOutEverywhere } from './signOut';

export function authRoutes(api: Api, context: Context): void {
  const { config, db, desk } = context;
  notesKeyRoutes(api, context);

  api.get(
    '/auth/config',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getAuthConfig',
        summary: 'How to sign in',
        response: { 200: AuthConfig },
      },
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
    {
      config: { access: 'agent' },
      schema: { operationId: 'signOut', summary: 'End this sign-in' },
    },
    async (request, reply) => {
      const agent = agentOf(request);
      await desk.run(agent.orgId, change => signOut(change, agent));
      return reply.status(204).send();
    },
  );

  api.post(
    '/auth/sign-out-everywhere',
    {
      config: { access: 'agent' },
      schema: {
        operationId: 'signOutEverywhere',
        summary: 'End all your sign-ins, on every device',
      },
    },
    async (request, reply) => {
      const { id, orgId } = agentOf(request);
      await desk.run(orgId, change => signOutEverywhere(change, id));
      return reply.status(204).send();
    },
  );

  api.post(
    '/auth/revoke',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'revokeSignIn',
        summary: 'End a sign-in whose tokens the device has already erased',
        body: Revocation,
      },
    },
    async (request, reply) => {
      const hash = Buffer.from(request.body.tokenHash, 'hex');
      const found = await db
        .selectFrom('credentials')
        .innerJoin('agents', 'agents.id', 'accountId')
        .select(['id', 'orgId', 'signInId'])
        .where('idHash', '=', hash.toString('base64url'))
        .$narrowType<{ signInId: string }>()
        .executeTakeFirst();
      if (found) {
        await desk.run(found.orgId, change => signOut(change, found));
      }
      return reply.status(204).send();
    },
  );

  api.put(
    '/agents/me/password',
    {
      config: { access: 'agent', audit: 'agent.password' },
      schema: {
        operationId: 'changePassword',
        summary: 'Change your password, and end your other sign-ins',
        body: PasswordChange,
      },
    },
    async (request, reply) => {
      if (config.issuer) {
        throw new Refusal('passwords_elsewhere');
      }
      const { id, signInId } = agentOf(request);
      const { currentPassword, newPassword } = request.body;
      const isRight = await attemptPassword(context, agentAccounts(db), {
        email: (await getAgent(db, id)).email,
        password: currentPassword,
        address: networkOf(request.ip),
      });
      if (!isRight) {
        throw new Refusal('password_wrong');
      }
      const hash = await hashPassword(newPassword);
      await runAudited(desk, request, async change => {
        await storePassword(change.tx, id, hash);
        await signOutEverywhere(change, id, signInId);
      });
      return reply.status(204).send();
    },
  );
}
