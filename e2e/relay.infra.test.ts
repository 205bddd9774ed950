import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { DeskProcess } from '../server/testing/process';
import type { Namespace } from './support/namespace';
import { CORE, Network } from './support/network';

const SENT = 5;
const secret = randomUUID();

let network: Network;
let caller: Namespace;

beforeEach(async () => {
  network = await Network.create();
  caller = (await network.addMachine()).namespace;
});
afterEach(() => network.close());

/** The deployment's own script, on the core. Only root exists in that namespace. */
function startRelay(...settings: string[]) {
  const relay = network.core.spawn(
    ...['env', 'RELAY_USER=root', 'DESK_DOMAIN=desk.example'],
    ...[`HOST_IP=${CORE}`, `TURN_SECRET=${secret}`, ...settings],
    ...['sh', join(__dirname, '../deploy/relay/start.sh')],
  );
  network.waitForRelay();
  return relay;
}

async function atCaller(words: string[], env = {}) {
  const [command, ...args] = [...caller.enter, ...words];
  const { stdout } = await promisify(execFile)(command, args, {
    env: { ...process.env, ...env },
  }).catch(failure => failure);
  return stdout as string;
}

/** How many of the packets that a caller sends through the relay come back. */
async function echoed(...flags: string[]) {
  const printed = await atCaller([
    ...['turnutils_uclient', '-c', '-W', secret, '-n', `${SENT}`],
    ...[...flags, CORE],
  ]);
  return Number([...printed.matchAll(/tot_recv_msgs=(\d+)/g)].at(-1)?.[1]);
}

test("relayed callers reach each other, and none of the host's own UDP services, even after a firewall reload", async () => {
  const relay = startRelay();
  // The last is among the relay's own ports, and shows that these services would answer.
  const ports = ['5353', '51820', '65000'];
  for (const port of ports) {
    network.core.spawn('turnutils_peer', '-L', CORE, '-p', port);
  }
  const hasRule = () => network.core.run('nft list ruleset | grep -q drop');
  hasRule();
  network.core.run('nft flush ruleset');
  await vi.waitFor(hasRule, { timeout: 30_000, interval: 200 });

  expect(
    await Promise.all([
      echoed('-y'),
      ...ports.map(port => echoed('-e', CORE, '-r', port)),
    ]),
  ).toEqual([2 * SENT, 0, 0, SENT]);
  expect(readFileSync(`/proc/${relay.pid}/cmdline`, 'utf8')).toMatch(
    /^turnserver\0-c\0[^\0]+\0$/,
  );
});

test('relayed callers reach each other where a router maps a public address to the host', async () => {
  startRelay('PUBLIC_IP=203.0.113.7');
  expect(await echoed('-y')).toBe(2 * SENT);
});

test('the check is given an address over UDP and TCP, and names a wrong secret', async () => {
  startRelay();
  const desk = new DeskProcess();
  const urls = ['udp', 'tcp'].map(to => `turn:${CORE}:3478?transport=${to}`);
  const verdicts = async (TURN_SECRET: string) =>
    (
      await atCaller(
        [process.execPath, desk.bin, 'check', '--data', desk.data],
        {
          TURN_URLS: urls.join(),
          TURN_SECRET,
        },
      )
    ).match(/^\w+ +turn:.*/gm);
  expect(await verdicts(secret)).toEqual(
    urls.map(url => `ok      ${url}: it takes our credentials`),
  );
  expect(await verdicts(randomUUID())).toEqual(
    urls.map(() => expect.stringMatching(/^FAILED.*TURN_SECRET/)),
  );
  await desk.stop();
});
