import type { IceConfig, IncomingSignal, OutgoingSignal } from './rooms';
import type { ParticipantKind } from './sessions';

export type Quality = 'unknown' | 'good' | 'fair' | 'poor';

/** Why a camera or microphone did not open. `unsupported` is a page without https. */
export type DeviceFault = 'denied' | 'missing' | 'busy' | 'unsupported';

export type DeviceKind = 'microphone' | 'speaker' | 'camera';
export type DeviceOption = { id: string; label: string };

export type DeviceMenu = {
  /** Empty until access is allowed, and where the platform offers no choice. */
  options: DeviceOption[];
  /** The one in use. Null is the system's default. */
  current: string | null;
  /** The machine is known to have none. */
  missing: boolean;
};

/** `paused` is the system's doing, and `off` the person's. */
export type CameraState = 'on' | 'off' | 'paused' | 'unavailable';

export type PathState = 'connecting' | 'connected' | 'reconnecting' | 'failed';

/** One of the other people in the call. */
export type Tile = {
  id: string;
  displayName: string;
  kind: ParticipantKind;
  path: PathState;
  muted: boolean;
  camera: CameraState;
  sharingScreen: boolean;
  quality: Quality;
  /** A hold keeps the two from seeing and hearing each other. */
  apart: boolean;
};

/** `display` is the browser's own capture; `frames` are pictures that the host pushes. */
export type ScreenSource = 'display' | 'frames';

export type MediaState = {
  /** Empty until the call is live. The self-view is not among them. */
  tiles: Tile[];
  /** Those to whom this device has been checked to send no sound or picture. */
  withheldFrom: string[];
  muted: boolean;
  cameraOn: boolean;
  /** The camera and microphone are being opened, perhaps behind a permission prompt. */
  opening: boolean;
  cameraFault: DeviceFault | null;
  microphoneFault: DeviceFault | null;
  devices: Record<DeviceKind, DeviceMenu>;
  canSwitchCamera: boolean;
  canShareDisplay: boolean;
  screen: ScreenSource | null;
  /** The app itself may be in the shared screen, or is about to be. */
  appOnShow: boolean;
  /** The last try to share the screen was refused, cancelled or failed. */
  screenFailed: boolean;
  /** This person's own link. The others' are on their tiles. */
  quality: Quality;
};

const NO_MENU: DeviceMenu = { options: [], current: null, missing: false };

export const idleMediaState: MediaState = {
  tiles: [],
  withheldFrom: [],
  muted: false,
  cameraOn: true,
  opening: false,
  cameraFault: null,
  microphoneFault: null,
  devices: { microphone: NO_MENU, speaker: NO_MENU, camera: NO_MENU },
  canSwitchCamera: false,
  canShareDisplay: false,
  screen: null,
  appOnShow: false,
  screenFailed: false,
  quality: 'unknown',
};

/** `fullscreen` draws the speaker alone, edge to edge. */
export type StageLayout = 'tiles' | 'fullscreen';

/** The engine's way to the server. Whatever is sent while offline is lost. */
export type Signalling = {
  send(signal: OutgoingSignal): void;
  renewIce(): Promise<IceConfig>;
  /** Media has stalled, so the socket may be dead too. */
  probe(): void;
  /** `onOnline` is also called at once, with the present state. */
  listen(
    onSignal: (signal: IncomingSignal) => void,
    onOnline: (online: boolean) => void,
  ): () => void;
};
