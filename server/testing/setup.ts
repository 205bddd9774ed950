import { onTestFinished } from 'vitest';
import { TestServer } from './server';

/** A server for the running test alone. */
export async function startServer(
  options?: Parameters<typeof TestServer.start>[0],
) {
  const server = await TestServer.start(options);
  onTestFinished(() => server.stop());
  return server;
}
