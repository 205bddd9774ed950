import type { JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { PHOTO_PATIENCE_MS } from '../../client/share/pointing';
import { useRecent } from '../../media/stage/useRecent';
import type { Input } from '../../protocol/events';
import type { PhotoEvent } from '../../protocol/pointing';
import { engine } from '../engine';
import type { PanelProps } from '../panels/contract';
import { t } from '../strings';

type Props = Pick<PanelProps, 'connection' | 'token' | 'seat' | 'notify'>;

/** Each photo needs a yes, since this page alone can take it. */
export function PhotoQuestion({
  connection,
  token,
  seat,
  notify,
}: Props): JSX.Element | null {
  const [latest, setLatest] = useState<PhotoEvent | null>(null);
  const [busy, setBusy] = useState(false);
  const question = useRecent(latest, PHOTO_PATIENCE_MS);
  const sessionId = seat.session.id;

  useEffect(
    () =>
      connection.on('photo', event => {
        if (event.ownerId === seat.id && event.state === 'asked') {
          setLatest(event);
        }
      }),
    [connection, seat.id],
  );

  // An answer that is lost leaves the agent's line to time out.
  function answer(state: Input<'photo.answer'>['state']): void {
    setLatest(null);
    setBusy(state === 'agreed');
    connection.ask('photo.answer', { sessionId, state }).catch(() => {});
  }

  async function agree(): Promise<void> {
    answer('agreed');
    try {
      const { sendPhoto } = await import('../share/upload');
      await sendPhoto({ token, sessionId }, engine.scene.tracks.camera);
      answer('taken');
      notify(t('photo.sent'));
    } catch {
      answer('failed');
      notify(t('photo.failed'));
    }
  }

  if (busy) {
    return (
      <p>
        <span class="spinner" />
        {t('photo.taking')}
      </p>
    );
  }
  return (
    question && (
      <p class="with-buttons question">
        <span>
          {t('photo.question', { name: question.byName })}
          <small>{t('photo.kept')}</small>
        </span>
        <button class="button" onClick={() => answer('declined')}>
          {t('photo.decline')}
        </button>
        <button class="button primary" onClick={agree}>
          {t('photo.allow')}
        </button>
      </p>
    )
  );
}
