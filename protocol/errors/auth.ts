export const authErrors = {
  password_blank: 400,
  password_too_short: 400,
  password_too_long: 400,
  deactivated: 401,
  password_wrong: 403,
  issuer_failed: 403,
  origin_refused: 403,
  email_taken: 409,
  passwords_elsewhere: 409,
  too_many_attempts: 429,
} as const;
