import { expect, test } from 'vitest';
import { runsOf } from './runs';

test.each([
  ['See https://example.com/a?b=1#c.', ['https://example.com/a?b=1#c']],
  [
    '(HTTP://example.com), www.example.org!',
    ['HTTP://example.com', 'https://www.example.org'],
  ],
  [
    'https://example.com/wiki/Fuse_(electrical)',
    ['https://example.com/wiki/Fuse_(electrical)'],
  ],
  ['افتح https://example.com/مساعدة، شكرا', ['https://example.com/مساعدة']],
  ['https://example.com/\u202egpj.exe', ['https://example.com/']],
  ['Run javascript:alert(1) data:text/html,x file:///etc tel:1 intent://x', []],
  ['https://bank.example@evil.example/ https:// https://...', []],
])('%s', (message, urls) => {
  const runs = runsOf(message);
  expect(runs.flatMap(({ url }) => url ?? [])).toEqual(urls);
  expect(runs.map(({ text }) => text).join('')).toBe(message);
});
