import { limits } from '../limits';

export const commonErrors = {
  invalid_input: [400, 'The request is not valid.'],
  invalid_cursor: [400, 'The cursor is not one that this list gave out.'],
  name_blank: [400, 'Enter a name.'],
  name_too_long: [
    400,
    `A name can have at most ${limits.nameLength} characters.`,
  ],
  text_unstorable: [400, 'The text contains a NUL character. Remove it.'],
  unauthenticated: [401, 'Sign in to continue.'],
  forbidden: [403, 'You are not allowed to do that.'],
  not_found: [404, 'That was not found. It may have been deleted.'],
  not_an_agent: [404, "Your account isn't set up as an agent"],
  too_deep: [400, 'The input is nested too deeply.'],
  too_large: [413, 'That is too large to send.'],
  rate_limited: [429, 'Too many requests. Wait a moment and try again.'],
  internal: [500, 'Something went wrong on the server. Try again.'],
  unreachable: [
    503,
    "Can't reach the server. Check the connection and try again.",
  ],
  timeout: [504, 'The server took too long to answer. Try again.'],
} as const;
