import { expect, test } from 'vitest';
import { withNumbersInOrder } from './bidi';

test.each([
  'رقمي [+971 50 123 4567] شكرا',
  'رقمي [٠٥٠ ١٢٣ ٤٥٦٧]',
  '[۰۹۱۲ ۳۴۵ ۶۷۸۹]',
  'המספר [(03) 123-4567].',
  'من 5 - 10 دقائق',
  'انظر example.com/orders/123-456-789',
  'Call +44 20 7946 0958',
])('what is bracketed in %s runs left to right', marked => {
  expect(withNumbersInOrder(marked.replace(/[[\]]/g, ''))).toBe(
    marked.replace('[', '\u2066\u202d').replace(']', '\u202c\u2069'),
  );
});
