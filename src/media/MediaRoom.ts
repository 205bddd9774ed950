import type {
  DeviceFault,
  DeviceKind,
  MediaState,
  ScreenSource,
  Signalling,
  StageLayout,
  Tile,
} from '../../protocol/media';
import type { Point, Spot } from '../../protocol/pointing';
import type { Room } from '../../protocol/rooms';

export type MediaRoomEvents = {
  change: MediaState;
  'participant.joined': Tile;
  'participant.left': Tile;
  /** The stage was tapped, or a key was pressed on it. */
  tap: undefined;
  /** The agent pointed at a spot of someone's picture. */
  point: Spot;
  /** The agent wants a photo from this participant's camera. */
  photo: string;
  /** A line for the connection log: no names, addresses or content. */
  log: string;
};

/** The app's whole view of live video. */
export interface MediaRoom {
  /** The tiles, the quality and the devices. A new object after each change. */
  readonly state: MediaState;
  signalThrough(signalling: Signalling | null): void;
  /** Joins the named room, or updates it. Opens the camera; sends nothing until it is live. */
  join(room: Room): void;
  /** Closes every connection, stops every track, and resets mute and camera. */
  leave(): void;
  /** Shows the camera and the microphone's level outside a call. */
  preview(on: boolean): void;
  mute(muted: boolean): void;
  camera(on: boolean): void;
  switchCamera(): void;
  /** Remembered on this device. Null is the system's default. */
  chooseDevice(kind: DeviceKind, id: string | null): void;
  /** Opens the microphone for a moment, and says what is wrong with it, if the stage can tell. */
  testMicrophone(): Promise<DeviceFault | null>;
  layout(layout: StageLayout): void;
  showPoint(point: Point): void;
  /** `display` must be asked for inside a press handler. Null stops sharing. */
  shareScreen(source: ScreenSource | null): void;
  /** The next picture while `frames` are shared, as an image data URL. */
  pushScreenFrame(dataUrl: string): void;
  on<Name extends keyof MediaRoomEvents>(
    name: Name,
    listener: (data: MediaRoomEvents[Name]) => void,
  ): () => void;
}
