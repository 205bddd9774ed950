import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { onPoint, PHOTO_PATIENCE_MS } from '../../../client/share/pointing';
import type { Seat } from '../../../protocol/events';
import type { PhotoEvent } from '../../../protocol/pointing';
import { useConnection, useToast } from '../../hooks';
import { useLatest } from '../../hooks/useLatest';
import { errorText } from '../../i18n';
import { mediaRoom } from '../../media';
import { Banner } from '../kit';

type Asking = { ownerId: string; state: PhotoEvent['state'] | 'unanswered' };

/** Joins the stage's Point and Take photo to the call, and says what became of a photo. */
export function PictureTools({ seat }: { seat: Seat }): ReactElement | null {
  const { t } = useTranslation('share', { keyPrefix: 'photo' });
  const connection = useConnection();
  const toast = useLatest(useToast());
  const [asking, setAsking] = useState<Asking | null>(null);
  const { id: sessionId, participants } = seat.session;

  useEffect(() => {
    const fail = (error: unknown): void => toast.current(errorText(error));
    const stops = [
      onPoint(connection, seat.id, point => mediaRoom.showPoint(point)),
      connection.on('photo', setAsking),
      mediaRoom.on('point', spot =>
        connection.ask('point', { sessionId, ...spot }).catch(fail),
      ),
      mediaRoom.on('photo', ownerId =>
        connection.ask('photo.ask', { sessionId, ownerId }).catch(fail),
      ),
    ];
    return () => stops.forEach(stop => stop());
  }, [connection, sessionId, seat.id, toast]);

  useEffect(() => {
    if (asking?.state === 'asked') {
      const timer = setTimeout(
        () => setAsking({ ...asking, state: 'unanswered' }),
        PHOTO_PATIENCE_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [asking]);

  const owner = participants.find(({ id }) => id === asking?.ownerId);
  // A photo that was taken arrives as any shared file does.
  if (!asking || !owner || asking.state === 'taken') {
    return null;
  }
  return (
    <Banner
      icon="camera-outline"
      tone={
        asking.state === 'asked' || asking.state === 'agreed'
          ? 'neutral'
          : 'warning'
      }
      text={t(asking.state, { name: owner.displayName })}
      onDismiss={() => setAsking(null)}
    />
  );
}
