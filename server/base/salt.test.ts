import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder, startServer } from '../testing/setup';

const ADDRESS = '203.0.113.7';

async function oneNode() {
  const dataDir = scratchFolder();
  const server = await startServer({ dataDir, databaseUrl: null });
  return { dataDir, server, hash: () => server.app.context.salt.hash(ADDRESS) };
}

test('an address hashes the same after a restart, and differently in another installation', async () => {
  const [ours, theirs] = [await oneNode(), await oneNode()];
  const before = ours.hash();
  await ours.server.restart();
  expect(ours.hash()).toBe(before);
  expect(theirs.hash()).not.toBe(before);
});

test("the salt is in none of the database's files", async () => {
  const { dataDir } = await oneNode();
  const read = name => readFileSync(join(dataDir, name));
  expect(
    readdirSync(dataDir).filter(name => read(name).includes(read('salt'))),
  ).toEqual(['salt']);
});
