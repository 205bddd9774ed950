import { type ErrorBody, isErrorCode, Refusal } from '../protocol/errors';

/** The refusal in a failed reply. One without our code is a proxy's or a captive portal's own page. */
export function refusalIn(status: number | undefined, body: unknown): Refusal {
  const { code, message } = Object(body) as Partial<ErrorBody>;
  if (isErrorCode(code)) {
    return new Refusal(code, message);
  }
  return new Refusal(status === 413 ? 'too_large' : 'unreachable');
}
