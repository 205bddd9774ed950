import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CallAddress, formatAddress } from './callAddress';
import { isErrorCode } from './errors';

const faultOf = (text: string) =>
  CallAddress.safeParse(text).error?.issues[0].message;

describe('a call address', () => {
  it.each([
    '+442079460958',
    ' +44 20 7946 0958 ',
    '+44 (0)20 7946-0958',
    '(+44) 020 7946 0958',
    '0044 20.7946.0958',
    '00 44 20/7946–0958',
    'tel:+44-20-7946-0958',
    '\u202a+44\u00a020\u20117946\u200e 0958\u202c',
    '＋４４ ２０ ７９４６ ０９５８',
    '+٤٤ ٢٠ ٧٩٤٦ ٠٩٥٨',
    '+४४ २० ७९४६ ०९५८',
  ])('stores %j as E.164', typed => {
    expect(CallAddress.parse(typed)).toBe('+442079460958');
  });

  it('keeps the zero that an Italian number needs', () => {
    expect(CallAddress.parse('+39 06 6982 1234')).toBe('+390669821234');
    expect(CallAddress.parse('+39 (0)6 6982 1234')).toBe('+390669821234');
  });

  it.each([
    [' Pat.Lee@Example.COM\n', 'pat.lee@example.com'],
    ['mailto:pat@example.com', 'pat@example.com'],
    ['Lee, Pat <pat@example.com>', 'pat@example.com'],
    ['pat＠example.com', 'pat@example.com'],
    ["o'brien+desk@example.co.uk", "o'brien+desk@example.co.uk"],
    ['иван@пример.рф', 'иван@пример.рф'],
  ])('stores %j as %s', (typed, stored) => {
    expect(CallAddress.parse(typed)).toBe(stored);
  });

  it.each([
    ['  ', 'address_blank'],
    ['020 7946 0958', 'number_needs_country'],
    ['(415) 555-0132', 'number_needs_country'],
    ['+44 20', 'number_invalid'],
    ['+999 1234 5678', 'number_invalid'],
    ['+44 20 7946 0958 1234', 'number_invalid'],
    ['+44 20 7946 0958 ext. 12', 'number_has_extension'],
    ['call me', 'address_invalid'],
    ['pat@example', 'email_invalid'],
    ['pat@example.com, eve@example.com', 'email_invalid'],
    ['pat@example.com\r\nBcc: eve@example.com', 'email_invalid'],
    [`${'a'.repeat(250)}@example.com`, 'email_invalid'],
  ])('refuses %j as %s', (typed, fault) => {
    expect(faultOf(typed)).toBe(fault);
  });

  it('either names a fault, or gives an address that reads back the same', () => {
    const typed = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.emailAddress(),
      fc.stringMatching(/^(\+|00)[1-9][0-9 ()-]{7,14}$/),
    );
    fc.assert(
      fc.property(typed, text => {
        const { data } = CallAddress.safeParse(text);
        return data
          ? CallAddress.parse(formatAddress(data)) === data
          : isErrorCode(faultOf(text));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
