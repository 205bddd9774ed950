import type { JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import type { Connection } from '../../client/connection';
import { formatDuration } from '../../client/duration';
import { t } from '../strings';

type Props = { connection: Connection; since: number; label?: string };

export function Elapsed({
  connection,
  since,
  label = t('elapsed'),
}: Props): JSX.Element {
  const [now, setNow] = useState(connection.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(connection.now()), 500);
    return () => clearInterval(timer);
  }, [connection]);
  return (
    <span class="elapsed" role="timer" aria-label={label}>
      {formatDuration((now - since) / 1000)}
    </span>
  );
}
