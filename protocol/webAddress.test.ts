import { expect, test } from 'vitest';
import { WebAddress } from './webAddress';

test.each([
  'https://example.com/Guide',
  ' example.com/Guide\n',
  'HTTPS://EXAMPLE.COM:443/Guide',
  'example.com:443/Guide',
  'ｈｔｔｐｓ：／／ｅｘａｍｐｌｅ．ｃｏｍ／Guide',
  '\u202ahttps://example.com/Guide\u202c',
])('%j is the clean address', typed => {
  expect(WebAddress.parse(typed)).toBe('https://example.com/Guide');
});

test.each([
  ['', 'url_invalid'],
  ['prices', 'url_invalid'],
  ['price list.pdf', 'url_invalid'],
  ['http://example.com', 'url_not_https'],
  ['ｈｔｔｐ：／／example.com', 'url_not_https'],
  ['data:text/html,hello', 'url_not_https'],
  ['https://bank.example@other.example', 'url_credentials'],
  [`example.com/${'x'.repeat(2000)}`, 'url_too_long'],
])('%j is refused as %s', (typed, code) => {
  expect(WebAddress.safeParse(typed).error?.issues[0]?.message).toBe(code);
});
