import { useCallback, useEffect, useState } from 'preact/hooks';
import type { Connection } from '../../client/connection';
import { useRecent } from '../../media/stage/useRecent';
import { t } from '../strings';

const SHOWN_MS = 6000;

/** A passing line: a panel's, or the news that a transfer is off. */
export function useNotice(
  connection: Connection,
): [string | null, (text: string) => void] {
  const [notice, setNotice] = useState<{ text: string } | null>(null);
  const notify = useCallback((text: string) => setNotice({ text }), []);

  useEffect(
    () =>
      connection.on('transfer.update', ({ state }) => {
        const off = state !== 'pending' && state !== 'accepted';
        setNotice(off ? { text: t('transferOff') } : null);
      }),
    [connection],
  );

  return [useRecent(notice, SHOWN_MS)?.text ?? null, notify];
}
