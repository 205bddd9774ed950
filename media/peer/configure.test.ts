import { expect, test } from 'vitest';
import { configure } from './configure';

const relay = {
  urls: [
    'turn:relay.example:3478?transport=udp',
    'turn:relay.example:3478?transport=tcp',
    'turns:relay.example:5349?transport=tcp',
  ],
  username: 'ada',
  credential: 'secret',
};
const ice = { iceServers: [relay], iceTransportPolicy: 'relay' as const };

test('a browser gets the relay addresses as they were set', () => {
  expect(configure(ice, given => given)).toMatchObject(ice);
});

test('one that throws on ?transport= gets them without it, under the same policy', () => {
  const accepted = configure(ice, given => {
    if (JSON.stringify(given).includes('?')) {
      throw new DOMException('Invalid TURN URL query string', 'SyntaxError');
    }
    return given;
  });
  const urls = ['turn:relay.example:3478', 'turns:relay.example:5349'];
  expect(accepted).toMatchObject({ ...ice, iceServers: [{ ...relay, urls }] });
});

test('any other refusal is not hidden', () => {
  expect(() =>
    configure(ice, () => {
      throw new Error('Closed');
    }),
  ).toThrow('Closed');
});
