import { useCallback, useSyncExternalStore } from 'react';
import type { MediaState } from '../../protocol/media';
import type { MediaRoom } from './MediaRoom';

export function useMediaState(room: MediaRoom): MediaState {
  const subscribe = useCallback(
    (onChange: () => void) => room.on('change', onChange),
    [room],
  );
  return useSyncExternalStore(subscribe, () => room.state);
}
