import { idleMediaState } from '../../../protocol/media';
import type {
  DeviceKind,
  ScreenSource,
  StageLayout,
} from '../../../protocol/media';
import { mayReceive } from '../../../protocol/places';
import type { Room } from '../../../protocol/rooms';
import type { MediaRoom } from '../MediaRoom';
import { RoomEvents } from '../RoomEvents';

/** Yields a connected tile for each peer. Tests script the rest with `update` and `emit`. */
export class FakeMediaRoom extends RoomEvents implements MediaRoom {
  room: Room | null = null;
  previewing = false;
  shownAs: StageLayout = 'tiles';
  cameraSwitches = 0;
  screenFrames: string[] = [];

  signalThrough() {}

  join(room: Room) {
    this.room = room;
    const live = room.place !== 'ringing';
    this.update({
      canSwitchCamera: true,
      withheldFrom: room.peers
        .filter(peer => !mayReceive(peer, 'live', room.place))
        .map(({ id }) => id),
      quality: live ? 'good' : 'unknown',
      tiles: (live ? room.peers : []).map(({ connected, place, ...peer }) => ({
        ...peer,
        apart: !mayReceive(room, 'live', place),
        path: connected ? 'connected' : 'reconnecting',
        muted: false,
        camera: 'on',
        sharingScreen: false,
        quality: 'good',
      })),
    });
  }

  leave() {
    this.room = null;
    this.update(idleMediaState);
  }

  preview(on: boolean) {
    this.previewing = on;
  }

  mute(muted: boolean) {
    this.update({ muted });
  }

  camera(cameraOn: boolean) {
    this.update({ cameraOn });
  }

  switchCamera() {
    this.cameraSwitches += 1;
  }

  chooseDevice(kind: DeviceKind, current: string | null) {
    const { devices } = this.state;
    this.update({
      devices: { ...devices, [kind]: { ...devices[kind], current } },
    });
  }

  async testMicrophone() {
    return this.state.microphoneFault;
  }

  layout(layout: StageLayout) {
    this.shownAs = layout;
  }

  showPoint() {}

  shareScreen(screen: ScreenSource | null) {
    this.update({ screen });
  }

  pushScreenFrame(dataUrl: string) {
    this.screenFrames.push(dataUrl);
  }
}
