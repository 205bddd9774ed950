import { expect, test } from 'vitest';
import { CallAddress } from './callAddress';
import { Title } from './content';
import { Name } from './fields';

test.each([
  '\u3164',
  '\u115f\u1160',
  '\uffa0 \uffa0',
  '\u2800',
  '\u{1d159}',
  '\u200d\u2060\u00ad\ufe0f',
  '\u0301',
])('%j is neither a name nor a title', text => {
  expect(Name.safeParse(text).error?.issues[0].message).toBe('name_blank');
  expect(Title.safeParse(text).error?.issues[0].message).toBe('title_blank');
});

test.each(['김민준', 'می\u200cنا', '👩🏽‍⚕️', '⠁⠙⠁', '7'])('%s is a name', name => {
  expect(Name.parse(name)).toBe(name);
});

test.each([
  '+52 1 55 1234 5678',
  '0052 1 (55) 1234-5678',
  '+52 55 1234 5678',
  '\u2066\u202d+52 1 55 1234 5678\u202c\u2069',
])('%s is one Mexican number', typed => {
  expect(CallAddress.parse(typed)).toBe('+525512345678');
});
