import { expect, test } from 'vitest';
import { initialsOf } from './initials';

test.each([
  ['ada lovelace king', 'AL'],
  ['e\u0301lise Ọ̀ṣun', 'E\u0301Ọ̀'],
  ['किरण शाह', 'किशा'],
  ['👩🏽‍⚕️ 🇲🇽', '👩🏽‍⚕️🇲🇽'],
  ['\u3164 \u200eAda', 'A'],
])('the initials of %s are %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
