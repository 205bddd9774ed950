import { expect, test } from 'vitest';
import { assetId, relayCss, rewriteCss } from './mirrorCss';

const named = (css: string) =>
  rewriteCss(css, address => `<${address}>`, [
    'hover:none',
    'prefers-color-scheme:dark',
  ]);

test.each([
  ['a{b:url(x.png)}', 'a{b:url("<x.png>")}'],
  ["a{b:URL( 'x (1).png' )}", 'a{b:url("<x (1).png>")}'],
  ['a{b:url(x\\ y\\29.png)}', 'a{b:url("<x y).png>")}'],
  ['@import"x.css" print;', '@import"<x.css>" print;'],
  ['a{b:image-set("x" 1x, "y" 2x)}', 'a{b:image-set("<x>" 1x, "<y>" 2x)}'],
  [
    '/* url(x) */a:hover,a:focus-within{}',
    '/**/a[vd-hover],a[vd-focus-within]{}',
  ],
  [
    '@media (hover) and (prefers-color-scheme: dark){}',
    '@media (max-width:0px) and (min-width:0px){}',
  ],
])('%s is rewritten', (css, rewritten) => {
  expect(named(css)).toBe(rewritten);
});

test.each([
  'a{content:"url(x) :hover"}',
  'a{animation:hover 1s}',
  '.md\\:hover\\:red::before{fill:url(#a)}',
  `a{b:url("data:image/svg+xml,<svg fill='url(%23a)'/>")}`,
  '@namespace svg url(http://www.w3.org/2000/svg);',
])('%s is left as it is', css => {
  expect(named(css)).toBe(css);
});

test('a relayed stylesheet names its assets by id alone', () => {
  const url = 'https://site.example/fonts/a.woff2?v=1';
  const id = assetId('salt', url);
  expect(
    relayCss(
      'a{src:url(../fonts/a.woff2?v=1#x)}',
      'https://site.example/css/a.css',
      { salt: 'salt', traits: [] },
    ),
  ).toEqual({ css: `a{src:url("${id}#x")}`, assets: [{ id, url }] });
  expect(assetId('pepper', url)).not.toBe(id);
});

test.each(['url(', '/*', '"', 'url("', '( ', '@import ', ' ', 'a', '1x '])(
  'megabytes of %j neither stall nor overflow it',
  piece => {
    expect(named(`url(${piece.repeat(3_000_000)}`)).toEqual(expect.any(String));
    expect(named(`"${piece.repeat(1_000_000)}`)).toEqual(expect.any(String));
  },
);
