import type {
  DeviceFault,
  DeviceKind,
  MediaState,
  ScreenSource,
  Signalling,
} from '../protocol/media';
import type { Place } from '../protocol/places';
import type { Room } from '../protocol/rooms';
import { Devices } from './capture/Devices';
import {
  type MicrophoneHint,
  MicrophoneWatch,
} from './capture/MicrophoneWatch';
import { ScreenCapture } from './capture/ScreenCapture';
import { Mesh, type MeshOptions, type MeshView } from './Mesh';
import type { Size, VideoSource } from './peer/messages';

/** All that the stage draws. A new object after each change. */
export type Scene = MeshView &
  ReturnType<MeshOptions['capture']> & {
    state: MediaState;
    microphoneHint: MicrophoneHint | null;
    /** The camera shows a thing rather than a face, so the self-view is not mirrored. */
    showsThings: boolean;
    mode: 'idle' | 'preview' | 'ringing' | 'live';
  };

const NO_MESH: MeshView = {
  people: [],
  withheldFrom: [],
  speakerId: null,
  talkingIds: [],
  quality: 'unknown',
};

const fingerprint = (scene: Scene): string =>
  JSON.stringify(scene, (_key, value) =>
    value instanceof MediaStreamTrack ? value.id : value,
  );

/** A page's camera, microphone and call. The devices are open only during a preview or in a room. */
export class MediaEngine {
  scene: Scene;
  private readonly devices: Devices;
  private readonly screen: ScreenCapture;
  private readonly microphone = new MicrophoneWatch(() => this.publish());
  private readonly listeners = new Set<() => void>();
  private mesh: Mesh | null = null;
  private place: Place = 'ringing';
  private previewing = false;
  private signalling: Signalling | null = null;
  private stopListening: (() => void) | undefined;

  /** `log` gets a line for each event worth knowing after a dropped call: no names, addresses or content. */
  constructor(private readonly log: (line: string) => void = () => {}) {
    const onCapture = (): void => {
      this.mesh?.update();
      this.microphone.follow(this.devices.tracks.audio, this.devices.muted);
      this.publish();
    };
    this.devices = new Devices(onCapture, log);
    this.screen = new ScreenCapture(onCapture, log);
    this.scene = this.compose();
  }

  get state(): MediaState {
    return this.scene.state;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  signalThrough(signalling: Signalling | null): void {
    this.stopListening?.();
    this.signalling = null;
    this.stopListening = signalling?.listen(
      signal => this.mesh?.receive(signal),
      online => {
        this.signalling = online ? signalling : null;
        if (online) {
          this.mesh?.resume();
        }
      },
    );
  }

  setRoom(room: Room | null): void {
    if (this.mesh && !(room && this.mesh.isFor(room))) {
      this.mesh.close();
      this.mesh = null;
      this.place = 'ringing';
      this.screen.share(null);
      this.log('left the room');
    }
    if (room) {
      if (room.place !== 'ringing' && !this.live) {
        this.log(
          `live, ${
            room.ice.iceServers.length > 0 ? 'with' : 'without'
          } a relay`,
        );
      }
      // A screen was shared with those in one place, and must not follow to the other.
      if (room.place !== this.place) {
        this.screen.share(null);
      }
      this.place = room.place;
      this.mesh ??= new Mesh(room, {
        signalling: () => this.signalling,
        capture: () => this.capture(),
        log: this.log,
        onChange: () => this.publish(),
      });
      this.mesh.setRoom(room);
    }
    this.openOrCloseDevices();
  }

  setPreview(on: boolean): void {
    this.previewing = on;
    this.openOrCloseDevices();
  }

  mute(muted: boolean): void {
    this.devices.mute(muted);
  }

  camera(on: boolean): void {
    this.devices.setCamera(on);
  }

  switchCamera(): void {
    this.devices.switchCamera();
  }

  chooseDevice(kind: DeviceKind, id: string | null): void {
    this.devices.choose(kind, id);
  }

  testMicrophone(): Promise<DeviceFault | null> {
    return this.devices.testMicrophone();
  }

  retryDevices(): void {
    this.devices.retry();
  }

  shareScreen(source: ScreenSource | null): void {
    this.screen.share(this.live ? source : null);
  }

  pushScreenFrame(dataUrl: string): void {
    this.screen.pushFrame(dataUrl);
  }

  /** Tells a sender how large its picture is drawn here. */
  want(peerId: string, source: VideoSource, size: Size): void {
    this.mesh?.want(peerId, source, size);
  }

  private get live(): boolean {
    return this.place !== 'ringing';
  }

  private openOrCloseDevices(): void {
    this.devices.setActive(this.previewing || this.mesh !== null);
    this.publish();
  }

  private capture(): ReturnType<MeshOptions['capture']> {
    const { tracks, muted, faults, camera } = this.devices;
    return {
      tracks: {
        microphone: tracks.audio,
        camera: tracks.video,
        screen: this.screen.track,
      },
      status: {
        muted: muted || faults.audio !== null,
        camera,
        sharingScreen: this.screen.track !== null,
      },
    };
  }

  private mode(): Scene['mode'] {
    if (this.live) {
      return 'live';
    }
    if (this.previewing) {
      return 'preview';
    }
    return this.mesh ? 'ringing' : 'idle';
  }

  private compose(): Scene {
    const view = this.mesh?.view ?? NO_MESH;
    const { muted, cameraOn, opening, faults, menus } = this.devices;
    return {
      ...view,
      ...this.capture(),
      mode: this.mode(),
      showsThings: this.devices.showsThings,
      microphoneHint: this.microphone.hint,
      state: {
        tiles: view.people.map(({ tile }) => tile),
        withheldFrom: view.withheldFrom,
        quality: view.quality,
        muted,
        cameraOn,
        opening,
        cameraFault: faults.video,
        microphoneFault: faults.audio,
        devices: menus,
        canSwitchCamera: !faults.video && menus.camera.options.length > 1,
        canShareDisplay: this.screen.canShareDisplay,
        screen: this.screen.source,
        appOnShow: this.screen.mayShowPage,
        screenFailed: this.screen.failed,
      },
    };
  }

  private publish(): void {
    const scene = this.compose();
    if (fingerprint(scene) === fingerprint(this.scene)) {
      return;
    }
    if (scene.quality !== this.scene.quality) {
      this.log(`own link ${scene.quality}`);
    }
    this.scene = scene;
    this.listeners.forEach(listener => listener());
  }
}
