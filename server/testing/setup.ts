import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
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

/** An empty folder for the running test alone. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'video-desk-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}
