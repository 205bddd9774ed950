import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { namesOf } from '../../../client/names';
import { CallSpotlight } from '../../../client/spotlight';
import type { Seat } from '../../../protocol/events';
import { useAppDispatch } from '../../hooks';
import { callStoreHook } from '../../hooks/callStoreHook';
import { mediaRoom, useMediaState } from '../../media';
import { screenLed } from '../../store/callView';
import { Banner } from '../kit';

const useSpotlight = callStoreHook(
  (connection, seat) => new CallSpotlight(connection, seat, 'screen'),
);

/** Makes room for another person's screen, and says so for as long as this one's is shared. */
export function ScreenSign({ seat }: { seat: Seat }): ReactElement | null {
  const { t } = useTranslation('share', { keyPrefix: 'screen' });
  const dispatch = useAppDispatch();
  const spotlight = useSpotlight(seat);
  const { presenterId } = spotlight.state;
  const { tiles, screen } = useMediaState(mediaRoom);
  const watching = spotlight.isWatching(tiles);

  useEffect(() => spotlight.start(), [spotlight]);
  useEffect(() => spotlight.setSharingScreen(!!screen), [spotlight, screen]);
  useEffect(() => spotlight.setSeen(watching), [spotlight, watching]);
  useEffect(() => {
    dispatch(screenLed(watching));
  }, [dispatch, watching]);

  if (!screen) {
    return null;
  }
  const away =
    presenterId === seat.id
      ? spotlight.lookingAway(seat.session.participants)
      : [];
  const lines = [
    t(screen === 'frames' ? 'sharingPanel' : 'sharing'),
    away.length > 0 && t('notSeenBy', { names: namesOf(away) }),
  ];
  return (
    <Banner
      tone="warning"
      icon="desktop-outline"
      text={lines.filter(Boolean).join(' ')}
      actions={[
        { label: t('stopShort'), onPress: () => mediaRoom.shareScreen(null) },
      ]}
    />
  );
}
