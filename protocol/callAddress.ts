// libphonenumber-js is large, so nothing that the customer's page loads may import this file.
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as z from 'zod/mini';
import { isEmail, tidyEmail } from './email';
import type { ErrorCode } from './errors';
import { tidyLine } from './names';
import { westernDigits } from './search';

type Reading = { address: string } | { fault: ErrorCode };

const EXTENSION = /\d ?(x|ext\.?|#|,|;ext=) ?\d{1,6}$/i;

/** The digits of a number as typed, with `+` for a leading `00`; null if it is not a number. */
export function dialledDigits(text: string): string | null {
  const digits = westernDigits(text.normalize('NFKC'))
    .replace(/^\s*tel:/i, '')
    .replace(/[\s\p{Pd}\p{Cf}−()./]/gu, '')
    .replace(/^00/, '+')
    // Mexico dropped the 1 before mobile numbers in 2019, but people still write it.
    .replace(/^\+521(?=\d{10}$)/, '+52');
  return /^\+?\d+$/.test(digits) ? digits : null;
}

function readNumber(text: string): Reading {
  const digits = dialledDigits(text);
  if (!digits) {
    return {
      fault: EXTENSION.test(text) ? 'number_has_extension' : 'address_invalid',
    };
  }
  if (!digits.startsWith('+')) {
    return { fault: 'number_needs_country' };
  }
  // Length alone is checked: ranges are allocated faster than an installed server is updated.
  const number = parsePhoneNumberFromString(digits);
  return number?.isPossible()
    ? { address: number.number }
    : { fault: 'number_invalid' };
}

function readAddress(text: string): Reading {
  if (!text) {
    return { fault: 'address_blank' };
  }
  if (!text.includes('@')) {
    return readNumber(text);
  }
  const address = tidyEmail(text);
  return isEmail(address) ? { address } : { fault: 'email_invalid' };
}

/** Where a call's link is sent: an E.164 number or an email address, from either as people type it. */
export const CallAddress = z.pipe(
  z.string('address_blank'),
  z.transform((input: string, { issues }) => {
    const reading = readAddress(tidyLine(input.normalize('NFKC')));
    if ('fault' in reading) {
      issues.push({ code: 'custom', message: reading.fault, input });
      return z.NEVER;
    }
    return reading.address;
  }),
);

/** A stored address for reading, with a number in its country's groups. */
export function formatAddress(address: string): string {
  return (
    parsePhoneNumberFromString(address, {
      extract: false,
    })?.formatInternational() ?? address
  );
}
