import { fork } from 'node:child_process';
import { once } from 'node:events';
import { TestClient } from '../../server/testing/client';
import { tablet } from '../../src/platform/testing/tablet';

/** Starts serve.ts, and points the tablet's sign-in module at it. */
export async function startServer() {
  const child = fork(require.resolve('./serve'), {
    execArgv: ['--import', 'tsx'],
  });
  const [{ url, skillId, token }] = await once(child, 'message');
  const agent = new TestClient(url, '', token);
  const customers: TestClient[] = [];

  const command =
    (name: string) =>
    async (...args: unknown[]) => {
      child.send([name, ...args]);
      return (await once(child, 'message'))[0];
    };
  tablet.signInPage = command('signInPage');
  tablet.tokenEndpoint = command('tokenEndpoint');

  return {
    url,
    advance: command('advance'),
    /** What the server holds for the agent, asked without the app. */
    get: (path: string) => agent.must('GET', path),
    async caller(customerName: string) {
      const visit = await new TestClient(url).must(
        'POST',
        '/orgs/clinic/requests',
        {
          skillId,
          customerName,
          channel: 'mobile',
        },
      );
      const customer = new TestClient(url, visit.id, visit.token);
      customers.push(customer);
      return customer.connect();
    },
    async stop() {
      customers.forEach(({ socket }) => socket?.disconnect());
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
