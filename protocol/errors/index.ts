import { authErrors } from './auth';
import { callErrors } from './calls';
import { cobrowseErrors } from './cobrowse';
import { commonErrors } from './common';
import { contentErrors } from './content';
import { directoryErrors } from './directory';
import { linkErrors } from './links';

/** Every error code, with its HTTP status. The texts are in `locales/`. */
const statuses = {
  ...commonErrors,
  ...authErrors,
  ...callErrors,
  ...cobrowseErrors,
  ...contentErrors,
  ...directoryErrors,
  ...linkErrors,
};

export type ErrorCode = keyof typeof statuses;
export type ErrorBody = { code: ErrorCode; message: string };

export function isErrorCode(text: unknown): text is ErrorCode {
  return typeof text === 'string' && Object.hasOwn(statuses, text);
}

/** A refusal that names its cause. The server throws it, and clients rebuild it from the reply. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  /** Says more than the code's own text. */
  readonly detail: string | undefined;

  constructor(code: ErrorCode, detail?: string) {
    super(detail ?? code);
    this.name = 'Refusal';
    this.code = code;
    this.detail = detail;
  }

  get status(): number {
    return statuses[this.code];
  }
}
