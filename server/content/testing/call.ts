import { startServer } from '../../testing/setup';
import { guide, upload } from './files';

/** A live call, and a supervisor who has put a PDF in the library. */
export async function callWithLibrary(
  options?: Parameters<typeof startServer>[0],
) {
  const server = await startServer(options);
  const boss = await server.addAgent('Sam', { role: 'supervisor' });
  const { body: pdf } = await upload(boss, '/content/uploads', guide);
  const { agent, customer, session } = await server.liveCall();
  return { server, boss, pdf, agent, customer, sessionId: session.id };
}
