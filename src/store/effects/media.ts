import { createSelector } from '@reduxjs/toolkit';
import { roomOf } from '../../../client/deskState';
import { signallingOver } from '../../../client/signalling';
import type { Room } from '../../../protocol/rooms';
import { mediaRoom } from '../../media';
import { connectionLog } from '../../utils/connectionLog';
import type { AppState } from '..';
import { deviceChanged } from '../device';
import { selectOffer, selectSeat } from '../selectors';
import type { Scope } from './Scope';

/** The room as a hold will leave it, so that sending stops on the tap. */
const withAgentsAside = (room: Room): Room => ({
  ...room,
  place: 'aside',
  peers: room.peers.map(peer =>
    peer.kind === 'agent' && peer.place === 'main'
      ? { ...peer, place: 'aside' }
      : peer,
  ),
});

const selectRoom = createSelector(
  selectSeat,
  selectOffer,
  (state: AppState) => state.holdAsked,
  (seat, offer, holdAsked) => {
    const room = roomOf({ seat, offer, me: null, visit: null });
    return room && seat && holdAsked ? withAgentsAside(room) : room;
  },
);

/** Keeps the camera and the peers in step with the store, ahead of any render. */
export function driveMedia(scope: Scope): void {
  mediaRoom.signalThrough(signallingOver(scope.connection));
  scope.onClose(mediaRoom.on('log', line => connectionLog.add('video', line)));
  scope.onClose(
    mediaRoom.on('change', ({ devices: { microphone } }) => {
      if (microphone.missing !== scope.state.device.microphoneMissing) {
        scope.dispatch(
          deviceChanged({ microphoneMissing: microphone.missing }),
        );
      }
    }),
  );
  scope.watch(selectRoom, room =>
    room ? mediaRoom.join(room) : mediaRoom.leave(),
  );
  scope.watch(
    state => state.callView.previewFrame !== null && !selectSeat(state),
    wanted => mediaRoom.preview(wanted),
  );
  scope.watch(
    state => state.callView.fullscreen,
    fullscreen => mediaRoom.layout(fullscreen ? 'fullscreen' : 'tiles'),
  );
  scope.onClose(() => {
    mediaRoom.preview(false);
    mediaRoom.leave();
    mediaRoom.signalThrough(null);
  });
}
