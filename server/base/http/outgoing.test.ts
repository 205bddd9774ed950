import { Agent } from 'node:https';
import type { LookupFunction } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { failureOf, guardedAgent } from './outgoing';

/** Whether the guard lets a name with this address through. Nothing connects: the layer below is a spy. */
async function verdictOn(address: string, intranet: string[] = []) {
  const connect = vi
    .spyOn(Agent.prototype, 'createConnection')
    .mockReturnValue(undefined);
  onTestFinished(() => connect.mockRestore());
  const resolve: LookupFunction = (_name, _options, answer) =>
    answer(null, address, address.includes(':') ? 6 : 4);
  guardedAgent({ intranet, ca: null }).createConnection({
    host: 'site.example',
    lookup: resolve,
  });
  const { lookup } = connect.mock.lastCall![0];
  const error = await new Promise(answer =>
    lookup!('site.example', {}, answer),
  );
  return error ? failureOf(error) : 'allowed';
}

test.each([
  '10.1.2.3',
  '172.16.0.9',
  '192.168.1.1',
  '100.64.0.1',
  '127.8.8.8',
  '169.254.10.10',
  '0.0.0.0',
  '::1',
  'fe80::1',
  'fd12::1',
  '::ffff:10.1.2.3',
])('a name that resolves to %s is refused at connect time', async address => {
  expect(await verdictOn(address)).toBe('private_address');
});

test('a public address passes, and so does the operator’s intranet and no more', async () => {
  expect(await verdictOn('93.184.215.14')).toBe('allowed');
  expect(await verdictOn('10.1.2.3', ['10.1.0.0/16'])).toBe('allowed');
  expect(await verdictOn('10.2.2.3', ['10.1.0.0/16'])).toBe('private_address');
});
