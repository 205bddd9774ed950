import type { DeviceList } from './DeviceList';

/** Which camera to open: the usual one, or for this call the one that Switch camera went to. */
export class CameraChoice {
  private switched: MediaTrackConstraints | null = null;
  private usualId: string | undefined;

  constructor(private readonly list: DeviceList) {}

  /** Null leaves it to the list of devices. */
  get constraints(): MediaTrackConstraints | null {
    return this.switched;
  }

  reset(): void {
    this.switched = null;
  }

  /** A phone lists each of its lenses, where people expect only front and back. */
  switchFrom({ facingMode, deviceId }: MediaTrackSettings): void {
    if (facingMode && !this.switched) {
      const exact = facingMode === 'user' ? 'environment' : 'user';
      this.switched = { facingMode: { exact } };
    } else if (this.switched?.facingMode) {
      this.switched = null;
    } else {
      const ids = this.list.options('camera').map(({ id }) => id);
      const next = ids[(ids.indexOf(deviceId ?? '') + 1) % ids.length];
      this.switched = { deviceId: { exact: next } };
    }
  }

  /** A laptop's camera faces the user, and its second one faces nowhere in particular. */
  fallBack(): void {
    const other = this.list
      .options('camera')
      .find(({ id }) => id !== this.usualId);
    this.switched =
      this.switched?.facingMode && other
        ? { deviceId: { exact: other.id } }
        : null;
  }

  opened(track: MediaStreamTrack): void {
    if (!this.switched) {
      this.usualId = track.getSettings().deviceId;
    }
  }

  /** A rear camera, or on a desk a second one, is there to show things. */
  showsThings({ facingMode, deviceId }: MediaTrackSettings): boolean {
    return facingMode
      ? facingMode === 'environment'
      : !!deviceId && deviceId !== this.usualId;
  }
}
