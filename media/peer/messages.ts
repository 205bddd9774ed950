import type { CameraState, Quality } from '../../protocol/media';

/** How large a receiver draws a track. */
export type Size = 'large' | 'thumbnail' | 'hidden';
export type VideoSource = 'camera' | 'screen';

/** How much is lost of what one side receives, which decides how speech is sent to it. */
export type LossGrade = 'clean' | 'lossy' | 'bad';

/** One side's whole part in the handshake so far, so any signal may be lost or repeated. */
export type HandshakeSignal = {
  /** The sender's instance, which changes when their page reloads. */
  by: string;
  /** The offerer's connection; null until the answerer has seen an offer. */
  connection: string | null;
  /** Counts that connection's offers, so that a stale answer is dropped. */
  round: number;
  sdp?: string;
  candidates: RTCIceCandidateInit[];
  /** The answerer asks for an ICE restart. */
  restart?: boolean;
  /** The answerer asks for a new connection. */
  afresh?: boolean;
};

/** Sent peer to peer on each change and each tick, so it works while the server is down. */
export type Status = {
  muted: boolean;
  camera: CameraState;
  sharingScreen: boolean;
  wants: Record<VideoSource, Size>;
  /** The path between the two, as the sender measures it. */
  quality: Quality;
  line: LossGrade;
  /** The sender's round trip to the server, measured while a path is bad. */
  echoMs: number | null;
  /** The others whom the sender cannot reach. */
  cutOffFrom: string[];
};

const MAX_CANDIDATES = 100;
const MAX_STATUS_LENGTH = 1000;

// The other side is a stranger's browser. These checks stand in for zod, to keep the page small.

export function readSignal(
  data: Record<string, unknown>,
): HandshakeSignal | null {
  const { by, connection, round, sdp = '', candidates } = data;
  const valid =
    typeof by === 'string' &&
    (connection === null || typeof connection === 'string') &&
    Number.isInteger(round) &&
    typeof sdp === 'string' &&
    Array.isArray(candidates) &&
    candidates.length <= MAX_CANDIDATES &&
    candidates.every(each => typeof each?.candidate === 'string');
  return valid ? (data as HandshakeSignal) : null;
}

const oneOf = <Value>(
  value: unknown,
  fallback: Value,
  ...others: Value[]
): Value => others.find(other => other === value) ?? fallback;

const readSize = (value: unknown): Size =>
  oneOf<Size>(value, 'large', 'thumbnail', 'hidden');

export function readStatus(json: unknown): Status | null {
  if (typeof json !== 'string' || json.length > MAX_STATUS_LENGTH) {
    return null;
  }
  try {
    const data = JSON.parse(json);
    return {
      muted: data.muted === true,
      camera: oneOf<CameraState>(
        data.camera,
        'on',
        'off',
        'paused',
        'unavailable',
      ),
      sharingScreen: data.sharingScreen === true,
      wants: {
        camera: readSize(data.wants.camera),
        screen: readSize(data.wants.screen),
      },
      quality: oneOf<Quality>(data.quality, 'unknown', 'good', 'fair', 'poor'),
      line: oneOf<LossGrade>(data.line, 'clean', 'lossy', 'bad'),
      echoMs: Number.isFinite(data.echoMs) ? data.echoMs : null,
      cutOffFrom: Array.isArray(data.cutOffFrom) ? data.cutOffFrom : [],
    };
  } catch {
    return null;
  }
}
