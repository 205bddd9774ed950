import { expect, test } from 'vitest';
import { resolveAddress } from './proxy';

function resolve(headers: object, { peer = '127.0.0.1', ...config } = {}) {
  const request: any = {
    headers: { host: 'localhost:3000', ...headers },
    httpVersion: '1.1',
    socket: { remoteAddress: peer },
  };
  return resolveAddress(request, {
    publicUrl: 'https://desk.example',
    trustedProxies: ['loopback', '10.0.0.0/8'],
    ...config,
  } as any);
}

test.each([
  ['203.0.113.7:51234', '203.0.113.7'],
  ['[2001:db8::1]:443', '2001:db8::1'],
  ['[2001:db8::1]', '2001:db8::1'],
  ['2001:db8::1:443', '2001:db8::1:443'],
  ['198.51.100.9, 203.0.113.7:1 , 10.0.0.2:80', '203.0.113.7'],
  ['127.0.0.1', 'unknown'],
])('X-Forwarded-For: %s is %s', (forwarded, address) => {
  expect(resolve({ 'x-forwarded-for': forwarded })).toBe(address);
});

test('only a trusted proxy is believed', () => {
  expect(
    resolve({ 'x-forwarded-for': '203.0.113.7' }, { peer: '198.51.100.9' }),
  ).toBe('198.51.100.9');
});

test.each([
  { host: 'desk.example' },
  { 'sec-fetch-site': 'none' },
  { 'x-real-ip': '203.0.113.7' },
])("a request with %o does not pass for the host's own", headers => {
  expect(() => resolve(headers)).toThrow('proxy_hides_caller');
  expect(resolve(headers, { publicUrl: 'http://localhost:3000' } as any)).toBe(
    '127.0.0.1',
  );
});
