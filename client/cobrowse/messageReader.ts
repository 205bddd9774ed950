import type * as z from 'zod/mini';
import { mirrorLimits } from '../../protocol/cobrowse/mirrorLimits';
import { allowance } from './allowance';

const LONGEST_MESSAGE = 2 * mirrorLimits.partLength;
/** In a tenth of a second. The largest snapshot comes all at once. */
const MOST_MESSAGES = 4 * mirrorLimits.parts;

/** Returns a reader for what a page sends. Floods, and anything outside `schema`, read as null. */
export function messageReader<Message>(
  schema: z.ZodMiniType<Message>,
): (data: unknown) => Message | null {
  const mayRead = allowance(MOST_MESSAGES, 100);
  return data => {
    if (
      typeof data !== 'string' ||
      data.length > LONGEST_MESSAGE ||
      !mayRead()
    ) {
      return null;
    }
    try {
      return schema.parse(JSON.parse(data));
    } catch {
      return null;
    }
  };
}
