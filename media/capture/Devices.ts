import type {
  CameraState,
  DeviceFault,
  DeviceKind,
  MediaState,
} from '../../protocol/media';
import { CameraChoice } from './CameraChoice';
import { DeviceList } from './DeviceList';
import { faultOf } from './faults';

type Kind = 'audio' | 'video';
type ByKind<Value> = Record<Kind, Value>;

const KINDS: Kind[] = ['audio', 'video'];
const NAMES = { audio: 'microphone', video: 'camera' } as const;
const FORMATS: ByKind<MediaTrackConstraints> = {
  audio: { echoCancellation: true, noiseSuppression: true },
  video: { width: 1280, height: 720, frameRate: 30 },
};
const DEFAULTS: ByKind<MediaTrackConstraints> = {
  audio: {},
  video: { facingMode: 'user' },
};

const isSame = (one: object, other: object): boolean =>
  JSON.stringify(one) === JSON.stringify(other);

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
  private active = false;
  private readonly list = new DeviceList();
  private readonly cameras = new CameraChoice(this.list);
  /** What each open track was asked for by. */
  private readonly sources = { ...DEFAULTS };
  /** Chosen devices that would not open, for which the default stands in. */
  private readonly broken = new Set<string>();

  constructor(
    private readonly onChange: () => void,
    private readonly log: (line: string) => void,
  ) {
    navigator.mediaDevices?.addEventListener('devicechange', () =>
      this.followPlugging(),
    );
    void this.followDevices();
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

  get showsThings(): boolean {
    return this.cameras.showsThings(this.tracks.video?.getSettings() ?? {});
  }

  get menus(): MediaState['devices'] {
    const { list, tracks } = this;
    const camera = tracks.video?.getSettings().deviceId;
    return {
      microphone: list.menu('microphone', this.idFor('audio')),
      speaker: list.menu('speaker', list.wanted('speaker')),
      camera: list.menu('camera', camera ?? this.idFor('video')),
    };
  }

  setActive(active: boolean): void {
    if (active !== this.active) {
      this.active = active;
      this.cameras.reset();
      this.broken.clear();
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
      this.cameras.switchFrom(this.tracks.video.getSettings());
      this.reopen(kind => kind === 'video');
    }
  }

  choose(kind: DeviceKind, id: string | null): void {
    this.list.choose(kind, id);
    this.broken.delete(id ?? '');
    if (kind === 'camera') {
      this.cameras.reset();
    }
    this.reopenMisplaced();
    this.retry();
  }

  /** The default is tried, since it stands in for any other that fails. */
  async testMicrophone(): Promise<DeviceFault | null> {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      stream.getTracks().forEach(track => track.stop());
      return null;
    } catch (error) {
      return faultOf(error as Error);
    }
  }

  /** Tries again whatever failed to open. */
  retry(): void {
    this.reopen(kind => this.faults[kind] !== null);
  }

  private idFor(kind: Kind): string | null {
    const id = this.list.wanted(NAMES[kind]);
    return id && !this.broken.has(id) ? id : null;
  }

  private sourceOf(kind: Kind): MediaTrackConstraints {
    const exact = this.idFor(kind);
    const usual = exact ? { deviceId: { exact } } : DEFAULTS[kind];
    return (kind === 'video' && this.cameras.constraints) || usual;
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
    const asked = {
      audio: this.sourceOf('audio'),
      video: this.sourceOf('video'),
    };
    // Another device may have been chosen, or the call have ended, while this one was opening.
    const stillWanted = (kind: Kind): boolean =>
      this.wants(kind) && isSame(asked[kind], this.sourceOf(kind));
    try {
      const stream = await navigator.mediaDevices.getUserMedia(
        Object.fromEntries(
          kinds.map(kind => [kind, { ...FORMATS[kind], ...asked[kind] }]),
        ),
      );
      for (const track of stream.getTracks()) {
        const kind = track.kind as Kind;
        if (stillWanted(kind)) {
          this.adopt(track, asked[kind]);
        } else {
          track.stop();
        }
      }
      // A browser may name its devices only while one is open.
      void this.followDevices();
    } catch (error) {
      for (const kind of kinds) {
        if (stillWanted(kind) && kinds.length === 1) {
          this.fail(kind, error as Error);
        } else if (stillWanted(kind)) {
          await this.open([kind]);
        }
      }
    }
  }

  private adopt(track: MediaStreamTrack, source: MediaTrackConstraints): void {
    const kind = track.kind as Kind;
    this.tracks[kind] = track;
    this.sources[kind] = source;
    track.enabled = kind === 'video' || !this.muted;
    track.onmute = track.onunmute = () => {
      this.log(`${kind} capture ${track.muted ? 'paused' : 'resumed'}`);
      this.onChange();
    };
    track.onended = () => {
      this.log(`${kind} capture ended`);
      this.reopen(each => this.tracks[each] === track);
    };
    if (kind === 'video') {
      this.cameras.opened(track);
    }
  }

  private fail(kind: Kind, error: Error): void {
    this.log(`${kind} capture failed: ${error.name}`);
    const id = this.idFor(kind);
    if (kind === 'video' && this.cameras.constraints) {
      this.cameras.fallBack();
    } else if (id && faultOf(error) !== 'denied') {
      this.broken.add(id);
    } else {
      this.faults[kind] = faultOf(error);
    }
  }

  /** Reopens whatever is no longer the device that it should be. */
  private reopenMisplaced(): void {
    this.reopen(
      kind =>
        this.tracks[kind] !== null &&
        !isSame(this.sources[kind], this.sourceOf(kind)),
    );
  }

  private async followDevices(): Promise<void> {
    await this.list.refresh();
    this.reopenMisplaced();
  }

  private async followPlugging(): Promise<void> {
    const { list } = this;
    const defaultBefore = list.defaultGroup('microphone');
    this.broken.clear();
    await this.followDevices();
    // An open microphone stays where it is when the system moves its default.
    const moved =
      !this.idFor('audio') && list.defaultGroup('microphone') !== defaultBefore;
    this.reopen(kind => {
      const track = this.tracks[kind];
      // Not every browser ends the track of a device that is unplugged.
      return track
        ? !list.hasGroup(track.getSettings().groupId) ||
            (kind === 'audio' && moved)
        : this.faults[kind] !== 'denied';
    });
  }
}
