import {
  type ErrorBody,
  type ErrorCode,
  isErrorCode,
  Refusal,
} from '../protocol/errors';

const TRANSIENT: readonly ErrorCode[] = [
  'unreachable',
  'timeout',
  'internal',
  'rate_limited',
  'too_many_waiting',
  'busy',
  'file_timeout',
  'disk_full',
];

/** The code of a `Refusal`, or of the body that a query keeps of one. Anything else is our fault. */
export function codeOf(error: unknown): ErrorCode {
  const { code } = Object(error) as { code?: unknown };
  return isErrorCode(code) ? code : 'internal';
}

/** Whether the same request may succeed later. */
export function isTransient(error: unknown): boolean {
  return TRANSIENT.includes(codeOf(error));
}

/** The refusal in a failed reply. One without our code is a proxy's or a captive portal's own page. */
export function refusalIn(status: number | undefined, body: unknown): Refusal {
  const { code, message } = Object(body) as Partial<ErrorBody>;
  if (isErrorCode(code)) {
    return new Refusal(code, message);
  }
  return new Refusal(status === 413 ? 'too_large' : 'unreachable');
}
