import {
  type DeviceFault,
  type DeviceKind,
  idleMediaState,
  type ScreenSource,
  type Signalling,
  type StageLayout,
} from '../../protocol/media';
import type { Point } from '../../protocol/pointing';
import type { Room } from '../../protocol/rooms';
import {
  type FromStage,
  STAGE_VERSION,
  type StageWishes,
  type ToStage,
} from '../../protocol/stage';
import { storage } from '../utils/storage';
import type { MediaRoom } from './MediaRoom';
import { RoomEvents } from './RoomEvents';

export type StageGreeting = 'ready' | 'appOutdated' | 'serverOutdated';

const FRESH_DEVICES = { muted: false, cameraOn: true };

/** Kept on the device, so that an app which restarts in mid-call comes back still muted. */
type KeptDevices = { roomName: string; devices: typeof FRESH_DEVICES };
const KEPT_KEY = 'callDevices';
const TEST_PATIENCE_MS = 3000;

/** `MediaRoom` over the bridge to /stage/. It remembers what was asked, for a stage that loads late or again. */
export class StageRoom extends RoomEvents implements MediaRoom {
  private wishes: StageWishes = {
    ...FRESH_DEVICES,
    room: null,
    preview: false,
    layout: 'tiles',
    online: false,
  };
  private post: ((json: string) => void) | null = null;
  private signalling: Signalling | null = null;
  private kept: KeptDevices | null = null;
  private onTested: ((fault: DeviceFault | null) => void) | undefined;
  private stopListening: (() => void) | undefined;

  signalThrough(signalling: Signalling | null): void {
    this.stopListening?.();
    this.signalling = signalling;
    // The socket has yet to connect, so this is read before any room is joined.
    storage.read<KeptDevices>(KEPT_KEY).then(kept => {
      this.kept = kept;
    });
    this.stopListening = signalling?.listen(
      signal => this.send({ type: 'signal', signal }),
      online => this.wish({ online }),
    );
  }

  join(room: Room): void {
    if (!this.wishes.room && this.kept?.roomName === room.name) {
      this.setDevices(this.kept.devices);
    }
    this.wish({ room });
  }

  leave(): void {
    if (this.wishes.room) {
      this.wish({ ...FRESH_DEVICES, room: null });
      this.update({ ...FRESH_DEVICES, tiles: [], screen: null });
      this.keep(null);
    }
  }

  preview(on: boolean): void {
    this.wish({ preview: on });
  }

  mute(muted: boolean): void {
    this.setDevices({ muted });
  }

  camera(cameraOn: boolean): void {
    this.setDevices({ cameraOn });
  }

  switchCamera(): void {
    this.send({ type: 'switchCamera' });
  }

  chooseDevice(kind: DeviceKind, id: string | null): void {
    this.send({ type: 'chooseDevice', kind, id });
  }

  testMicrophone(): Promise<DeviceFault | null> {
    return new Promise(resolve => {
      this.onTested = resolve;
      this.send({ type: 'testMicrophone' });
      setTimeout(() => resolve(null), this.post ? TEST_PATIENCE_MS : 0);
    });
  }

  layout(layout: StageLayout): void {
    this.wish({ layout });
  }

  showPoint(point: Point): void {
    this.send({ type: 'point', point });
  }

  shareScreen(source: ScreenSource | null): void {
    this.send({ type: 'shareScreen', source });
  }

  pushScreenFrame(dataUrl: string): void {
    this.send({ type: 'screenFrame', dataUrl });
  }

  /** Takes a message from the frame, and returns the outcome if it was the page's greeting. */
  receive(json: string, reply: (json: string) => void): StageGreeting | null {
    const message = JSON.parse(json) as FromStage;
    if (message.type === 'ready') {
      return this.greet(message.version, reply);
    }
    if (this.post) {
      this.handle(message);
    }
    return null;
  }

  /** The frame is gone, and the call's media with it. */
  detach(cause: string): void {
    this.post = null;
    this.emit('log', `stage ${cause}`);
    this.update({ ...idleMediaState, ...this.deviceWishes() });
  }

  private greet(version: number, reply: (json: string) => void): StageGreeting {
    if (version !== STAGE_VERSION) {
      this.detach(`version ${version}, app version ${STAGE_VERSION}`);
      return version > STAGE_VERSION ? 'appOutdated' : 'serverOutdated';
    }
    this.post = reply;
    this.emit('log', 'stage ready');
    this.wish({});
    return 'ready';
  }

  private handle(message: FromStage): void {
    switch (message.type) {
      case 'state':
        // A report can cross a newer press of Mute on the bridge.
        return this.update({ ...message.state, ...this.deviceWishes() });
      case 'signal':
        return this.signalling?.send(message.signal);
      case 'microphoneTested':
        return this.onTested?.(message.fault);
      case 'renewIce':
        this.renewIce();
        return;
      case 'probe':
        return this.signalling?.probe();
      case 'tap':
        return this.emit('tap', undefined);
      case 'point':
        return this.emit('point', message.spot);
      case 'photo':
        return this.emit('photo', message.ownerId);
      case 'log':
        return this.emit('log', message.line);
    }
  }

  private async renewIce(): Promise<void> {
    const ice = await this.signalling?.renewIce().catch(() => null);
    this.send({ type: 'ice', ice: ice ?? null });
  }

  private setDevices(change: Partial<typeof FRESH_DEVICES>): void {
    this.wish(change);
    this.update(change);
    if (this.wishes.room) {
      this.keep({
        roomName: this.wishes.room.name,
        devices: this.deviceWishes(),
      });
    }
  }

  private keep(kept: KeptDevices | null): void {
    this.kept = kept;
    storage
      .write(KEPT_KEY, kept)
      .catch(() => this.emit('log', 'mute was not stored'));
  }

  private deviceWishes(): typeof FRESH_DEVICES {
    return { muted: this.wishes.muted, cameraOn: this.wishes.cameraOn };
  }

  private wish(change: Partial<StageWishes>): void {
    this.wishes = { ...this.wishes, ...change };
    this.send({ type: 'wishes', wishes: this.wishes });
  }

  private send(message: ToStage): void {
    this.post?.(JSON.stringify(message));
  }
}

export const stageRoom = new StageRoom();
