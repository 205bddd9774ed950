import { isTransient } from '../../client/refusals';
import { resend } from '../../client/resend';
import { periods } from '../../protocol/limits';
import type { VisitorPass } from '../../protocol/queue';
import { request } from '../http';

/** Ends a visit, trying again for as long as the server would keep its place. */
export function sayLeft(
  { id, token }: VisitorPass,
  onTried?: () => void,
): void {
  const until = Date.now() + periods.queuePlaceGrace;
  resend(async () => {
    try {
      await request('DELETE', `/requests/${id}`, { token });
      return 'done';
    } catch (error) {
      return isTransient(error) && Date.now() < until ? 'again' : 'done';
    } finally {
      onTried?.();
    }
  });
}
