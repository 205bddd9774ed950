// The real server, and the system's browser, in a process of their own. The server's clock stands
// still, so no deadline passes while a slow machine renders.
import { TestServer } from '../../server/testing/server';
import { SignInAttempt } from '../../server/testing/signIn';
import type { SignInRequest } from '../../src/platform/testing/tablet';

const tokensOf = (reply: any) => ({
  accessToken: reply.access_token,
  refreshToken: reply.refresh_token,
});

async function serve() {
  const server = await TestServer.start();
  await server.db
    .updateTable('organisations')
    .set({ offerSeconds: 600 })
    .execute();
  const agent = await server.addAgent('Ada');
  const password = await server.passwordFor(agent);

  // The first two make the requests that AppAuth makes.
  const commands = {
    async signInPage({
      clientId,
      redirectUrl,
      scopes,
      parameters,
    }: SignInRequest) {
      const attempt = new SignInAttempt(server.url);
      attempt.redirectUri = redirectUrl;
      await attempt.open({
        client_id: clientId,
        scope: scopes.join(' '),
        ...parameters,
      });
      await attempt.submit(agent.email, password);
      return tokensOf(await attempt.redeem());
    },
    async tokenEndpoint(request: SignInRequest, refreshToken: string) {
      const response = await fetch(`${request.issuer}/token`, {
        method: 'POST',
        body: new URLSearchParams({
          grant_type: 'refresh_token',
          refresh_token: refreshToken,
          client_id: request.clientId,
          redirect_uri: request.redirectUrl,
          scope: request.scopes.join(' '),
        }),
      });
      return tokensOf(await response.json());
    },
    advance: (ms: number) => server.advance(ms),
  };

  process.on('disconnect', () => server.stop());
  process.on('message', async ([name, ...args]) =>
    process.send!((await commands[name](...args)) ?? {}),
  );
  process.send!({
    url: server.url,
    skillId: await server.skillId('Billing'),
    token: agent.token,
  });
}

void serve();
