import { authErrors } from './auth';
import { callErrors } from './calls';
import { cobrowseErrors } from './cobrowse';
import { commonErrors } from './common';
import { contentErrors } from './content';
import { directoryErrors } from './directory';

/** Every error code, with its HTTP status and English text. */
export const errors = {
  ...commonErrors,
  ...authErrors,
  ...callErrors,
  ...cobrowseErrors,
  ...contentErrors,
  ...directoryErrors,
};

export type ErrorCode = keyof typeof errors;
export type ErrorBody = { code: ErrorCode; message: string };

export function isErrorCode(text: unknown): text is ErrorCode {
  return typeof text === 'string' && Object.hasOwn(errors, text);
}

/** The English texts by code, which clients load as i18next's `errors` namespace. */
export const errorTexts = Object.fromEntries(
  Object.entries(errors).map(([code, [, text]]) => [code, text]),
) as Record<ErrorCode, string>;

/** A refusal that names its cause. The server throws it, and clients rebuild it from the reply. */
export class Refusal extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string = errors[code][1]) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
  }

  get status(): number {
    return errors[this.code][0];
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message };
  }
}
