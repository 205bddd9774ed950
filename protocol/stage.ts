import type {
  DeviceFault,
  DeviceKind,
  MediaState,
  ScreenSource,
  StageLayout,
} from './media';
import type { Point, Spot } from './pointing';
import type { IceConfig, IncomingSignal, OutgoingSignal, Room } from './rooms';

/**
 * The JSON bridge between the agent app and /stage/. An installed app may be older or newer
 * than its server, so raise this with any change that the other side could not follow.
 */
export const STAGE_VERSION = 2;

/** All that the app wants of the stage. It is sent whole, so a reloaded stage can rejoin. */
export type StageWishes = {
  room: Room | null;
  preview: boolean;
  muted: boolean;
  cameraOn: boolean;
  layout: StageLayout;
  online: boolean;
};

export type ToStage =
  | { type: 'wishes'; wishes: StageWishes }
  | { type: 'signal'; signal: IncomingSignal }
  | { type: 'ice'; ice: IceConfig | null }
  | { type: 'switchCamera' }
  | { type: 'chooseDevice'; kind: DeviceKind; id: string | null }
  | { type: 'testMicrophone' }
  | { type: 'point'; point: Point }
  | { type: 'shareScreen'; source: ScreenSource | null }
  | { type: 'screenFrame'; dataUrl: string };

export type FromStage =
  /** The one message that no version may change. */
  | { type: 'ready'; version: number }
  | { type: 'state'; state: MediaState }
  | { type: 'signal'; signal: OutgoingSignal }
  | { type: 'microphoneTested'; fault: DeviceFault | null }
  | { type: 'renewIce' }
  | { type: 'probe' }
  | { type: 'tap' }
  | { type: 'point'; spot: Spot }
  | { type: 'photo'; ownerId: string }
  | { type: 'log'; line: string };
