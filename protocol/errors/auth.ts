import { passwordLength } from '../passwordLength';

export const authErrors = {
  password_blank: [400, 'Enter your current password.'],
  password_too_short: [
    400,
    `A password needs at least ${passwordLength.min} characters.`,
  ],
  password_too_long: [
    400,
    `A password can have at most ${passwordLength.max} characters.`,
  ],
  password_wrong: [403, "That isn't your current password."],
  issuer_failed: [
    403,
    "Your organisation's sign-in service did not confirm who you are.",
  ],
  origin_refused: [403, 'Requests from that site are not accepted.'],
  email_taken: [409, 'An agent with that email address already exists.'],
  passwords_elsewhere: [
    409,
    "Passwords are kept by your organisation's sign-in service.",
  ],
  too_many_attempts: [
    429,
    'Too many wrong passwords. Wait 15 minutes, or ask a supervisor to reset yours.',
  ],
} as const;
