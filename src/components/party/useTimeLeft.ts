import { formatDuration } from '../../../client/duration';
import { useNow } from '../../hooks';

/** `mm:ss` until a deadline on the server's clock; nothing where there is none. */
export function useTimeLeft(deadline: number | null): string {
  const now = useNow();
  return deadline === null
    ? ''
    : formatDuration(Math.ceil((deadline - now) / 1000));
}
