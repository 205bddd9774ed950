import type { CameraState, DeviceFault } from '../../protocol/media';

type Kind = 'audio' | 'video';
type ByKind<Value> = Record<Kind, Value>;

const KINDS: Kind[] = ['audio', 'video'];
const MICROPHONE: MediaTrackConstraints = {
  echoCancellation: true,
  noiseSuppression: true,
};
const CAMERA: MediaTrackConstraints = {
  width: 1280,
  height: 720,
  frameRate: 30,
};
const FRONT_CAMERA: MediaTrackConstraints = { facingMode: 'user' };

const FAULTS: Record<string, DeviceFault> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'missing',
  OverconstrainedError: 'missing',
  // Without https there is no `mediaDevices` at all.
  TypeError: 'unsupported',
};

/** Owns the camera and microphone: opens what is wanted, replaces what is lost, and stops the rest. */
export class Devices {
  readonly tracks: ByKind<MediaStreamTrack | null> = {
    audio: null,
    video: null,
  };
  readonly faults: ByKind<DeviceFault | null> = { audio: null, video: null };
  muted = false;
  cameraOn = true;
  opening = false;
  cameraIds: string[] = [];
  private active = false;
  private chosenCamera = FRONT_CAMERA;
  private defaultCameraId: string | undefined;

  constructor(
    private readonly onChange: () => void,
    private readonly log: (line: string) => void,
  ) {
    navigator.mediaDevices?.addEventListener('devicechange', () =>
      this.followDevices(),
    );
    document.addEventListener('visibilitychange', () => {
      if (!document.hidden) {
        this.reopen(
          kind => this.tracks[kind]?.muted ?? this.faults[kind] === 'busy',
        );
      }
    });
  }

  get camera(): CameraState {
    if (!this.cameraOn) {
      return 'off';
    }
    if (this.faults.video) {
      return 'unavailable';
    }
    return this.tracks.video?.muted ? 'paused' : 'on';
  }

  /** A rear camera, or on a desk a second one, is there to show things. */
  get showsThings(): boolean {
    const { facingMode, deviceId } = this.tracks.video?.getSettings() ?? {};
    return facingMode
      ? facingMode === 'environment'
      : !!deviceId && deviceId !== this.defaultCameraId;
  }

  setActive(active: boolean): void {
    if (active !== this.active) {
      this.active = active;
      this.chosenCamera = FRONT_CAMERA;
      this.retry();
    }
  }

  mute(muted: boolean): void {
    this.muted = muted;
    this.reconcile();
  }

  setCamera(on: boolean): void {
    if (on !== this.cameraOn) {
      this.cameraOn = on;
      this.reopen(kind => kind === 'video');
    }
  }

  switchCamera(): void {
    if (this.tracks.video) {
      this.chosenCamera = this.cameraAfter(this.tracks.video.getSettings());
      this.reopen(kind => kind === 'video');
    }
  }

  /** Tries again whatever failed to open. */
  retry(): void {
    this.reopen(kind => this.faults[kind] !== null);
  }

  /** A phone lists each of its lenses, where people expect only front and back. */
  private cameraAfter({
    facingMode,
    deviceId = '',
  }: MediaTrackSettings): MediaTrackConstraints {
    if (facingMode && this.chosenCamera === FRONT_CAMERA) {
      return {
        facingMode: { exact: facingMode === 'user' ? 'environment' : 'user' },
      };
    }
    if (facingMode && this.chosenCamera.facingMode) {
      return FRONT_CAMERA;
    }
    const next = (this.cameraIds.indexOf(deviceId) + 1) % this.cameraIds.length;
    return { deviceId: { exact: this.cameraIds[next] } };
  }

  private wants(kind: Kind): boolean {
    return this.active && (kind === 'audio' || this.cameraOn);
  }

  /** The old track stops first, since a phone opens one camera at a time. */
  private reopen(which: (kind: Kind) => boolean): void {
    for (const kind of KINDS.filter(which)) {
      this.stop(kind);
      this.faults[kind] = null;
    }
    this.reconcile();
  }

  private stop(kind: Kind): void {
    this.tracks[kind]?.stop();
    this.tracks[kind] = null;
  }

  private reconcile(): void {
    KINDS.filter(kind => !this.wants(kind)).forEach(kind => this.stop(kind));
    if (this.tracks.audio) {
      this.tracks.audio.enabled = !this.muted;
    }
    const lacking = KINDS.filter(
      kind => this.wants(kind) && !this.tracks[kind] && !this.faults[kind],
    );
    if (lacking.length > 0 && !this.opening) {
      this.opening = true;
      this.open(lacking).then(() => {
        this.opening = false;
        this.reconcile();
      });
    }
    this.onChange();
  }

  /** Asks for both at once, for a single prompt, and then apart, so that one can fail alone. */
  private async open(kinds: Kind[]): Promise<void> {
    const constraints = {
      audio: MICROPHONE,
      video: { ...CAMERA, ...this.chosenCamera },
    };
    try {
      const stream = await navigator.mediaDevices.getUserMedia(
        Object.fromEntries(kinds.map(kind => [kind, constraints[kind]])),
      );
      stream.getTracks().forEach(track => this.adopt(track));
      this.listDevices();
    } catch (error) {
      for (const kind of kinds) {
        if (kinds.length === 1) {
          this.fail(kind, error as Error);
        } else if (this.wants(kind)) {
          await this.open([kind]);
        }
      }
    }
  }

  private adopt(track: MediaStreamTrack): void {
    const kind = track.kind as Kind;
    // The call may have ended while the device was opening.
    if (!this.wants(kind)) {
      track.stop();
      return;
    }
    this.tracks[kind] = track;
    track.enabled = kind === 'video' || !this.muted;
    track.onmute = track.onunmute = () => {
      this.log(`${kind} capture ${track.muted ? 'paused' : 'resumed'}`);
      this.onChange();
    };
    track.onended = () => {
      this.log(`${kind} capture ended`);
      this.reopen(each => this.tracks[each] === track);
    };
    if (kind === 'video' && this.chosenCamera === FRONT_CAMERA) {
      this.defaultCameraId = track.getSettings().deviceId;
    }
  }

  private fail(kind: Kind, { name }: Error): void {
    this.log(`${kind} capture failed: ${name}`);
    if (kind === 'video' && this.chosenCamera !== FRONT_CAMERA) {
      // A laptop's camera faces the user, and its second one faces nowhere in particular.
      const other = this.cameraIds.find(id => id !== this.defaultCameraId);
      this.chosenCamera =
        this.chosenCamera.facingMode && other
          ? { deviceId: { exact: other } }
          : FRONT_CAMERA;
    } else if (this.wants(kind)) {
      this.faults[kind] = FAULTS[name] ?? 'busy';
    }
  }

  private async listDevices(): Promise<MediaDeviceInfo[]> {
    const devices = await navigator.mediaDevices.enumerateDevices();
    this.cameraIds = devices
      .filter(({ kind }) => kind === 'videoinput')
      .map(({ deviceId }) => deviceId);
    this.onChange();
    return devices;
  }

  /** Not every browser ends the track of a device that is unplugged. */
  private async followDevices(): Promise<void> {
    const devices = await this.listDevices();
    this.reopen(kind => {
      const track = this.tracks[kind];
      return track
        ? !devices.some(
            ({ groupId }) => groupId === track.getSettings().groupId,
          )
        : this.faults[kind] !== 'denied';
    });
  }
}
