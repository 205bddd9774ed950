/** Only `refused` ends a sign-in: after `unreachable` the tokens are still good. */
export class SignInError extends Error {
  constructor(readonly reason: 'refused' | 'unreachable', cause?: unknown) {
    super(cause instanceof Error ? cause.message : `Sign-in ${reason}`);
    this.name = 'SignInError';
  }
}

const REFUSALS = [
  'access_denied',
  'invalid_client',
  'invalid_grant',
  'invalid_request',
  'invalid_scope',
  'unauthorized_client',
  'unsupported_grant_type',
  'unsupported_response_type',
];

/** Sorts a failure by its OAuth error code, if it has one. */
export function signInFailure(code: unknown, cause: unknown): SignInError {
  const refused = REFUSALS.some(refusal => refusal === code);
  return new SignInError(refused ? 'refused' : 'unreachable', cause);
}
