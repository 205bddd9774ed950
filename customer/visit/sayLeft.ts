import { periods } from '../../protocol/limits';
import type { VisitorPass } from '../../protocol/queue';
import { isPassing, request } from '../http';

const RETRY_MS = 2000;

/** Ends a visit, trying again for as long as the server would keep its place. Resolves after the first try. */
export function sayLeft(
  pass: VisitorPass,
  until = Date.now() + periods.queuePlaceGrace,
): Promise<void> {
  return request('DELETE', `/requests/${pass.id}`, { token: pass.token }).catch(
    (error: unknown) => {
      if (isPassing(error) && Date.now() < until) {
        setTimeout(() => sayLeft(pass, until), RETRY_MS);
      }
    },
  );
}
