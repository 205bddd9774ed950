import { codeOf } from '../client/refusals';
import { translator } from '../locales/i18n';
import type { ErrorCode } from '../protocol/errors';

const refusalText = translator<Record<ErrorCode, string>>('errors');

/** The page has no text for the refusals that only agents meet. */
export function errorText(code: ErrorCode): string {
  return refusalText(code, { defaultValue: refusalText('internal') });
}

/** What to tell the user of anything thrown. */
export function explain(error: unknown): string {
  return errorText(codeOf(error));
}
